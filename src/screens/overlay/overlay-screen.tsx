import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RootRoutes } from '../routes';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PageCaptureHost } from '@/components/page-capture';
import { TouchObserver } from '@/components/touch-observer';
import { SheetHost } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';
import { PinGate } from '../pin/pin-gate';
import { SettingsScreen } from '../settings/settings-screen';

/** The PIN prompt and Settings. The route is transparent, because native-stack would detach the web views beneath an opaque one. */
export function OverlayScreen({ navigation }: NativeStackScreenProps<RootRoutes, 'Overlay'>) {
  const { session } = useAppContext().stores;
  const returnToKiosk = () => navigation.popTo('Kiosk');

  useEffect(() => {
    session.setState({ isOverlayOpen: true });
    return () => session.setState({ isOverlayOpen: false });
  }, [session]);

  return (
    <GestureHandlerRootView>
      <TouchObserver testID="overlay-touches">
        <PageCaptureHost>
          <SheetHost>
            <PinGate onClose={returnToKiosk}>
              <SettingsScreen onClose={returnToKiosk} />
            </PinGate>
          </SheetHost>
        </PageCaptureHost>
      </TouchObserver>
    </GestureHandlerRootView>
  );
}
