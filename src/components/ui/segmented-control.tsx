import { Pressable, View } from 'react-native';
import { Text } from './text';

type SegmentedControlProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
};

export function SegmentedControl<Value extends string>({ label, options, value, onChange, className = '' }: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className={`max-w-full flex-row flex-wrap rounded-[14px] bg-control ${className}`}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow p-[3px] active:opacity-70"
          >
            <View className={`grow items-center justify-center rounded-[11px] px-3.5 py-1 ${isChecked ? 'bg-raised shadow-sm' : ''}`}>
              <Text variant="row" tone={isChecked ? 'default' : 'muted'} className="text-center">{option.label}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
