import type { ImageURISource } from 'react-native';
import type { RowLabelProps } from './row';
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';
import thumbImage from '../../../assets/images/slider-thumb.png';
import { Row } from './row';
import { Text } from './text';
import { useTextScale } from './use-text-scale';
import { useThemeColor } from './use-theme-color';

const MIN_CONTROL_WIDTH = 240;
/** Fits "100%", so that the track keeps its length during a drag. */
const MIN_VALUE_WIDTH = 48;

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
  const textScale = useTextScale();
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
    <Row labelWidth="wide" {...labelProps}>
      <View className="shrink grow flex-row items-center gap-2 lg:max-w-88" style={{ flexBasis: MIN_CONTROL_WIDTH * textScale }}>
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
          // The library documents any image source, but its type omits bundled images.
          thumbImage={thumbImage as ImageURISource}
          thumbSize={26}
          minimumTrackTintColor={useThemeColor('accent')}
          maximumTrackTintColor={useThemeColor('track')}
          onSlidingStart={() => setIsDragging(true)}
          onValueChange={handleValueChange}
          onSlidingComplete={commitValue}
        />
        <Text tone="muted" className="text-right tabular-nums" style={{ minWidth: MIN_VALUE_WIDTH * textScale }}>{formatValue(shownValue)}</Text>
      </View>
    </Row>
  );
}
