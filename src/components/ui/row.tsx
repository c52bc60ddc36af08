import type { ReactNode } from 'react';
import type { Tone } from './text';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useTextScale } from './use-text-scale';

/** A `Row` moves its controls below a label that would get less. */
const MIN_LABEL_WIDTHS = { narrow: 96, wide: 200 };

export const ROW_CLASS_NAME = 'min-h-15 flex-row items-center gap-3 px-4 py-2.5';

export type RowLabelProps = {
  title: string;
  titleTone?: Tone;
  description?: string;
  descriptionTone?: Tone;
  /** Truncates `description` to one line, or to two with enlarged text. */
  isDescriptionTruncated?: boolean;
  /** Use `wide` beside a control that can fill a line of its own, such as a slider. */
  labelWidth?: keyof typeof MIN_LABEL_WIDTHS;
};

export function RowLabel({ title, titleTone, description, descriptionTone = 'muted', isDescriptionTruncated = false, labelWidth = 'narrow' }: RowLabelProps) {
  const textScale = useTextScale();
  const descriptionLineCount = isDescriptionTruncated ? Math.ceil(textScale) : undefined;
  return (
    <View className="shrink grow" style={{ flexBasis: MIN_LABEL_WIDTHS[labelWidth] * textScale }}>
      <Text variant="row" tone={titleTone}>{title}</Text>
      {description !== undefined && <Text variant="help" tone={descriptionTone} numberOfLines={descriptionLineCount}>{description}</Text>}
    </View>
  );
}

export function FieldError({ message, className }: { message: string | undefined; className?: string }) {
  return message ? <Text role="alert" variant="help" tone="danger" className={className}>{message}</Text> : null;
}

type RowProps = RowLabelProps & {
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** Controls. They move below the label when the row is too narrow. */
  children?: ReactNode;
  error?: string;
};

/** A row that is not pressable itself and may hold controls. */
export function Row({ leading, children, error, ...labelProps }: RowProps) {
  return (
    <View>
      <View className={ROW_CLASS_NAME}>
        {leading}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
          <RowLabel {...labelProps} />
          {children}
        </View>
      </View>
      <FieldError message={error} className="px-4 pb-3" />
    </View>
  );
}

type PressableRowProps = RowLabelProps & {
  leading?: ReactNode;
  /** The current value, shown before the accessory. */
  value?: string;
  accessory?: 'chevron' | 'check' | 'none';
  isSelected?: boolean;
  onPress: () => void;
};

/** A row that is one button, named by its title. */
export function PressableRow({ leading, value, accessory = 'chevron', isSelected = false, onPress, ...labelProps }: PressableRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={labelProps.title}
      accessibilityHint={[value, labelProps.description].filter(Boolean).join('. ')}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} ${isSelected ? 'bg-selected' : 'active:bg-control'}`}
    >
      {leading}
      <RowLabel {...labelProps} />
      {value !== undefined && <View className="max-w-[35%]"><Text tone="muted" numberOfLines={1}>{value}</Text></View>}
      {accessory === 'chevron' && <Icon name="chevron-right" tone="muted" />}
      {accessory === 'check' && <Icon name="check" tone="accent" />}
    </Pressable>
  );
}
