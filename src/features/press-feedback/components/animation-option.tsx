import type { PressEffectHandle } from './press-effect-view';
import type { PressAnimation } from '@/lib/page-bridge/press-feedback';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { ScopedTheme } from 'uniwind';
import { Icon, Text } from '@/components/ui';
import { getCenter } from '@/lib/page-bridge/geometry';
import { PRESS_KEYFRAMES } from '@/lib/page-bridge/press-feedback';
import { useKeyframeAnimation } from '../hooks/use-keyframe-animation';
import { createPressEffect } from '../press-effect';
import { ANIMATION_ICONS } from './animation-icons';
import { PressEffectView } from './press-effect-view';

const REPLAY_INTERVAL_MS = 2000;

type AnimationOptionProps = {
  animation: PressAnimation;
  /** The edge length of the sample button. */
  sampleSize: number;
  isChecked: boolean;
  onSelect: () => void;
};

/** A radio button with a sample that plays `animation` at an interval and when it is pressed. */
export function AnimationOption({ animation, sampleSize, isChecked, onSelect }: AnimationOptionProps) {
  const { t } = useTranslation();
  const effectRef = useRef<PressEffectHandle>(null);
  const isMotionReduced = useReducedMotion();
  const { animatedStyle, playKeyframes } = useKeyframeAnimation();
  const label = t(`pressFeedback.animations.${animation}`);
  const cornerRadius = sampleSize / 4;

  const playSample = useCallback(() => {
    if (animation === 'none' || isMotionReduced)
      return;
    const rectangle = { x: 0, y: 0, width: sampleSize, height: sampleSize };
    const effect = createPressEffect(animation, { rectangle, cornerRadius, point: getCenter(rectangle) });
    if (effect)
      effectRef.current?.playEffect(effect);
    else
      playKeyframes(PRESS_KEYFRAMES[animation]);
  }, [animation, isMotionReduced, sampleSize, cornerRadius, playKeyframes]);

  useEffect(() => {
    const timer = setInterval(playSample, REPLAY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [playSample]);

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPressIn={playSample}
      onPress={() => onSelect()}
      className={`grow items-center gap-2 rounded-2xl border-2 pt-3 pb-2 ${isChecked ? 'border-accent bg-selected' : 'border-transparent active:bg-control'}`}
    >
      <Animated.View testID={`sample-${animation}`} style={animatedStyle}>
        <ScopedTheme theme="dark">
          <View style={{ width: sampleSize, height: sampleSize, borderRadius: cornerRadius }} className="items-center justify-center bg-raised">
            <Icon name={ANIMATION_ICONS[animation]} size={sampleSize * 0.45} tone={isChecked ? 'accent' : 'default'} />
            <PressEffectView ref={effectRef} testID={`sample-${animation}-effect`} />
          </View>
        </ScopedTheme>
      </Animated.View>
      <Text variant="caption" tone={isChecked ? 'accent' : 'muted'}>{label}</Text>
    </Pressable>
  );
}
