import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native';
import { INPUT_DEFAULTS } from './text-field';
import { useTextScale } from './use-text-scale';

type CompactInputProps = Omit<TextInputProps, 'style' | 'className'> & {
  label: string;
  isInvalid?: boolean;
  /** The width at the default font size. */
  width?: number;
};

/** A short input for the end of a `Row`, which shows its error. */
export function CompactInput({ label, isInvalid = false, width = 76, ...inputProps }: CompactInputProps) {
  const textScale = useTextScale();
  return (
    <TextInput
      aria-label={label}
      selectTextOnFocus
      returnKeyType="done"
      {...INPUT_DEFAULTS}
      {...inputProps}
      style={{ width: width * textScale }}
      className={`min-h-11 rounded-xl border bg-control px-2 py-0 text-center font-inter-semibold text-[15px] text-foreground outline-0 ${isInvalid ? 'border-offline' : 'border-transparent focus:border-accent-text'}`}
    />
  );
}
