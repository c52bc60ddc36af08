import type { PressKeyframes } from '@/lib/page-bridge/press-feedback';
import { useCallback } from 'react';
import { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * Plays keyframes on the UI thread, without a React render. `animatedStyle` rests at the last keyframe.
 * With the system's reduced motion setting, `withTiming` jumps there at once.
 */
export function useKeyframeAnimation() {
  const activeKeyframes = useSharedValue<PressKeyframes | null>(null);
  const progress = useSharedValue(1);

  const animatedStyle = useAnimatedStyle(() => {
    const keyframes = activeKeyframes.get();
    if (!keyframes)
      return { opacity: 1, transform: [{ scale: 1 }] };
    return {
      opacity: interpolate(progress.get(), keyframes.offsets, keyframes.opacities),
      transform: [{ scale: interpolate(progress.get(), keyframes.offsets, keyframes.scales) }],
    };
  });

  const playKeyframes = useCallback((keyframes: PressKeyframes) => {
    activeKeyframes.set(keyframes);
    progress.set(0);
    progress.set(withTiming(1, { duration: keyframes.durationMs, easing: Easing.linear }));
  }, [activeKeyframes, progress]);

  return { animatedStyle, playKeyframes };
}
