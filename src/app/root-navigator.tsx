import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { RootRoutes } from '@/screens/routes';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { KioskScreen } from '@/screens/kiosk/kiosk-screen';
import { OverlayScreen } from '@/screens/overlay/overlay-screen';
import { SetupScreen } from '@/screens/setup/setup-screen';
import { SplashScreen } from '@/screens/splash/splash-screen';
import { useAppContext, useRuntime } from '@/stores/app-context';

const Stack = createNativeStackNavigator<RootRoutes>();

// Every screen draws its own background.
const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } };

// The overlay hides the system bars too, so that opening it does not resize the page beneath it.
const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = { navigationBarHidden: true, autoHideHomeIndicator: true, gestureEnabled: false };

export function RootNavigator() {
  const { appVersion } = useAppContext().platform;
  const isSplashDue = useRuntime(runtime => runtime.lastSplashVersion !== appVersion);
  const isConfigured = useRuntime(runtime => runtime.configured);

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        {isSplashDue && <Stack.Screen name="Splash" component={SplashScreen} />}
        {!isSplashDue && !isConfigured && <Stack.Screen name="Setup" component={SetupScreen} />}
        {!isSplashDue && isConfigured && (
          <Stack.Group screenOptions={FULL_SCREEN_OPTIONS}>
            <Stack.Screen name="Kiosk" component={KioskScreen} />
            <Stack.Screen name="Overlay" component={OverlayScreen} options={{ presentation: 'transparentModal' }} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
