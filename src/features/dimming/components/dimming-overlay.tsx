import type { GestureResponderEvent } from 'react-native';
import type { DimmingController } from '../dimming-controller';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

/** Kiosk layer: the black overlay, which also takes the waking touch. */
export function DimmingOverlay({ controller }: { controller: DimmingController }) {
  const opacity = useStore(controller.outputStore, output => output.overlayOpacity);
  const blocksTouches = useStore(controller.outputStore, output => output.blocksTouches);
  // The screen wakes on touch-down, but the rest of that touch must not reach the page either.
  const [isTouchHeld, setIsTouchHeld] = useState(false);

  function endTouch(event: GestureResponderEvent): void {
    event.preventDefault();
    setIsTouchHeld(false);
  }

  // The outer view stays mounted and opaque: iOS skips a view with an opacity below 0.01 when it finds a touch's target.
  return (
    <View
      testID="dimming-overlay"
      collapsable={false}
      className="absolute inset-0"
      style={{ pointerEvents: blocksTouches || isTouchHeld ? 'auto' : 'none' }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setIsTouchHeld(true)}
      onResponderRelease={endTouch}
      onResponderTerminate={() => setIsTouchHeld(false)}
    >
      {opacity > 0 && <View testID="dimming-shade" className="flex-1 bg-black" style={{ opacity, pointerEvents: 'none' }} />}
    </View>
  );
}
