import type { PressAnimation } from '@/lib/page-bridge/press-feedback';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { PRESS_ANIMATIONS } from '@/lib/page-bridge/press-feedback';
import { AnimationOption } from './animation-option';

const MIN_SAMPLE_SIZE = 38;
const MAX_SAMPLE_SIZE = 72;
/** The share of an option's width that its sample takes. The rest leaves room for a pulse. */
const SAMPLE_WIDTH_RATIO = 0.64;

type AnimationPickerProps = {
  label: string;
  value: PressAnimation;
  onChange: (animation: PressAnimation) => void;
};

export function AnimationPicker({ label, value, onChange }: AnimationPickerProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const sampleSize = clamp(Math.floor(width / PRESS_ANIMATIONS.length * SAMPLE_WIDTH_RATIO), MIN_SAMPLE_SIZE, MAX_SAMPLE_SIZE);

  return (
    <View className="gap-3 py-3">
      <View className="px-4">
        <Text variant="row">{label}</Text>
        <Text variant="help" tone={isMotionReduced ? 'warning' : 'muted'}>
          {t(isMotionReduced ? 'pressFeedback.reducedMotion' : `pressFeedback.animationHelp.${value}`)}
        </Text>
      </View>
      <View role="radiogroup" aria-label={label} onLayout={event => setWidth(event.nativeEvent.layout.width)} className="flex-row flex-wrap px-3">
        {PRESS_ANIMATIONS.map(animation => (
          <AnimationOption key={animation} animation={animation} sampleSize={sampleSize} isChecked={animation === value} onSelect={() => onChange(animation)} />
        ))}
      </View>
    </View>
  );
}
