import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { PIN_LENGTH } from '../pin';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 55;

type PinDotsProps = {
  digitCount: number;
  /** The dots shake whenever it increases. */
  errorCount: number;
};

/** One dot for each typed digit. The empty ones show the minimum length, never the length of the stored PIN. */
export function PinDots({ digitCount, errorCount }: PinDotsProps) {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (errorCount > 0)
      offset.set(withSequence(...SHAKE_OFFSETS.map(value => withTiming(value, { duration: SHAKE_STEP_MS }))));
  }, [errorCount, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <View accessible role="img" aria-label={t('security.keypad.digitCount', { count: digitCount })} className="h-4 flex-row gap-3.5">
        {Array.from({ length: Math.max(digitCount, PIN_LENGTH.min) }, (_, index) => (
          <View key={index} className={`size-4 rounded-full ${index < digitCount ? 'bg-accent-text' : 'border-[1.5px] border-muted'}`} />
        ))}
      </View>
    </Animated.View>
  );
}
