import type { ReactNode } from 'react';
import type { RowLabelProps } from './row';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAppContext } from '@/stores/app-context';
import { ROW_CLASS_NAME, RowLabel } from './row';

const THUMB_TRAVEL = 20;

type SwitchRowProps = RowLabelProps & {
  leading?: ReactNode;
  /** Replaces `title` as the accessible name, where several switches share a title. */
  accessibilityLabel?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so the touch target is the row. */
export function SwitchRow({ leading, accessibilityLabel, value, onChange, ...labelProps }: SwitchRowProps) {
  const { haptics } = useAppContext().platform;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function toggleValue(): void {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel ?? labelProps.title}
      aria-checked={value}
      accessibilityHint={labelProps.description}
      onPress={toggleValue}
      className={`${ROW_CLASS_NAME} active:opacity-70`}
    >
      {leading}
      <RowLabel {...labelProps} />
      <View className={`h-[31px] w-[51px] rounded-full p-0.5 ${value ? 'bg-accent' : 'bg-track'}`}>
        <Animated.View style={thumbStyle}>
          <View className="size-[27px] rounded-full bg-white shadow-sm" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
