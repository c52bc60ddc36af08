import type { RowLabelProps } from './row';
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';
import { Row } from './row';
import { Text } from './text';
import { useThemeColor } from './use-theme-color';

type SliderRowProps = RowLabelProps & {
  value: number;
  range: { min: number; max: number };
  step: number;
  formatValue: (value: number) => string;
  /** Called with each value while the thumb is dragged. */
  onDrag?: (value: number) => void;
  /** Called when the thumb is released. */
  onCommit: (value: number) => void;
};

/** Native sliders report single-precision values, such as 0.30000001 for 0.3. */
function roundSliderValue(value: number): number {
  return Number(value.toFixed(4));
}

export function SliderRow({ value, range, step, formatValue, onDrag, onCommit, ...labelProps }: SliderRowProps) {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const shownValue = draggedValue ?? value;

  function commitValue(sliderValue: number): void {
    setIsDragging(false);
    setDraggedValue(null);
    onCommit(roundSliderValue(sliderValue));
  }

  function handleValueChange(sliderValue: number): void {
    // A screen reader changes the value without starting or completing a drag.
    if (!isDragging)
      return commitValue(sliderValue);
    setDraggedValue(roundSliderValue(sliderValue));
    onDrag?.(roundSliderValue(sliderValue));
  }

  return (
    <Row {...labelProps}>
      <View className="grow basis-60 flex-row items-center gap-2 lg:max-w-76">
        <Slider
          accessibilityLabel={labelProps.title}
          aria-valuenow={Math.round(((shownValue - range.min) / (range.max - range.min)) * 100)}
          aria-valuetext={formatValue(shownValue)}
          style={{ flex: 1, height: 44 }}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          thumbSize={26}
          minimumTrackTintColor={useThemeColor('accent')}
          maximumTrackTintColor={useThemeColor('track')}
          thumbTintColor={useThemeColor('thumb')}
          onSlidingStart={() => setIsDragging(true)}
          onValueChange={handleValueChange}
          onSlidingComplete={commitValue}
        />
        <Text tone="muted" className="min-w-12 text-right tabular-nums">{formatValue(shownValue)}</Text>
      </View>
    </Row>
  );
}
