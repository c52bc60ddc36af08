import type { Ref } from 'react';
import type { PressEffect } from '../press-effect';
import { useImperativeHandle } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useThemeColor } from '@/components/ui';
import { useKeyframeAnimation } from '../hooks/use-keyframe-animation';

export type PressEffectHandle = { playEffect: (effect: PressEffect) => void };

const EMPTY_BOX: PressEffect['clip'] = { rectangle: { x: 0, y: 0, width: 0, height: 0 }, cornerRadius: 0 };
const RIM_WIDTH = 1.5;

function useBoxStyle() {
  const box = useSharedValue(EMPTY_BOX);
  const style = useAnimatedStyle(() => {
    const { rectangle: { x, y, width, height }, cornerRadius } = box.get();
    return { left: x, top: y, width, height, borderRadius: cornerRadius };
  });
  return [style, box] as const;
}

/** Draws one flash or ripple at a time in its parent's coordinates. Playing one causes no React render. */
export function PressEffectView({ ref, testID }: { ref: Ref<PressEffectHandle>; testID?: string }) {
  const [clipStyle, clip] = useBoxStyle();
  const [shapeStyle, shape] = useBoxStyle();
  const { animatedStyle, playKeyframes } = useKeyframeAnimation();
  // The rim keeps the white shape visible on a white page.
  const paint = { backgroundColor: 'white', borderWidth: RIM_WIDTH, borderColor: useThemeColor('tint-gray') };

  useImperativeHandle(ref, () => ({
    playEffect: (effect) => {
      clip.set(effect.clip);
      shape.set(effect.shape);
      playKeyframes(effect.keyframes);
    },
  }), [clip, shape, playKeyframes]);

  return (
    <Animated.View testID={testID && `${testID}-clip`} style={[{ position: 'absolute', overflow: 'hidden' }, clipStyle]}>
      <Animated.View testID={testID} style={[{ position: 'absolute' }, paint, shapeStyle, animatedStyle]} />
    </Animated.View>
  );
}
