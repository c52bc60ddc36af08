import type { PressFeedbackController } from '../press-feedback-controller';
import type { PressEffectHandle } from './press-effect-view';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PressEffectView } from './press-effect-view';

/** The number of effects that can overlap in time. A further press replaces the oldest. */
const POOL_SIZE = 3;

/** The kiosk layer that draws flashes and ripples. Its views are reused, so that a press waits for no render. */
export function PressOverlay({ controller }: { controller: PressFeedbackController }) {
  const poolRef = useRef<(PressEffectHandle | null)[]>([]);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced)
      return;
    let nextIndex = 0;
    return controller.onPressEffect((effect) => {
      poolRef.current[nextIndex]?.playEffect(effect);
      nextIndex = (nextIndex + 1) % POOL_SIZE;
    });
  }, [controller, isMotionReduced]);

  return (
    <View testID="press-overlay" aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      {Array.from({ length: POOL_SIZE }, (_, index) => (
        <PressEffectView key={index} testID="press-effect" ref={handle => void (poolRef.current[index] = handle)} />
      ))}
    </View>
  );
}
