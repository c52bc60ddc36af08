import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RootRoutes } from '../routes';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback } from 'react';
import { View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { useBackButton } from '@/components/ui';
import { ConnectionDot } from '@/features/connection';
import { DimmingOverlay } from '@/features/dimming';
import { PageLayer } from '@/features/pages';
import { PressOverlay } from '@/features/press-feedback';
import { useServices } from '../services-context';
import { CornerGesture } from './corner-gesture';

function ignoreBackButton(): void {}

export function KioskScreen({ navigation }: NativeStackScreenProps<RootRoutes, 'Kiosk'>) {
  const { pages, pressFeedback, dimming } = useServices();
  const isFocused = useIsFocused();
  const openOverlay = useCallback(() => navigation.navigate('Overlay'), [navigation]);
  useBackButton(ignoreBackButton, isFocused);

  return (
    <ScopedTheme theme="dark">
      <View testID="kiosk" aria-hidden={!isFocused} className="flex-1 overflow-hidden bg-black">
        <StatusBar hidden />
        <CornerGesture onComplete={openOverlay}>
          {/* The wrapper keeps the web views' stacking order below the other layers. */}
          <View collapsable={false} className="flex-1">
            <PageLayer controller={pages} />
          </View>
          <PressOverlay controller={pressFeedback} />
          <ConnectionDot />
          <DimmingOverlay controller={dimming} />
        </CornerGesture>
      </View>
    </ScopedTheme>
  );
}
