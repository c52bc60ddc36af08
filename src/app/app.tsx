import type { PlatformServices } from '@/platform/platform-services';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Uniwind } from 'uniwind';
import { i18n } from '@/lib/i18n';
import { ServicesContext } from '@/screens/services-context';
import { AppContext } from '@/stores/app-context';
import { createStores } from '@/stores/stores';
import { createServices } from './create-services';
import { RecoveryBoundary } from './recovery-boundary';
import { RootNavigator } from './root-navigator';
import '../global.css';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

// The server is on the local network, so requests never wait for internet access, and a failure is shown at once.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false, gcTime: 0 },
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

export function App({ platform }: { platform: PlatformServices }) {
  const [context] = useState(() => ({ platform, stores: createStores(platform.storage) }));
  const [services] = useState(() => createServices(context));
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => services.start(), [services]);

  useEffect(() => context.stores.settings.subscribe(
    settings => settings.general.appearance,
    appearance => Uniwind.setTheme(appearance),
    { fireImmediately: true },
  ), [context]);

  useEffect(() => {
    if (isReady)
      platform.splashScreen.hide();
  }, [isReady, platform]);

  return (
    <AppContext value={context}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <StatusBar style="auto" />
                  <RecoveryBoundary>{isReady && <RootNavigator />}</RecoveryBoundary>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </I18nextProvider>
      </ServicesContext>
    </AppContext>
  );
}
