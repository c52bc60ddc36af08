import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { IconButton } from './button';
import { FieldError } from './row';
import { Text } from './text';
import { MAX_TEXT_SCALE } from './use-text-scale';

export const INPUT_DEFAULTS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  disableFullscreenUI: true,
  maxFontSizeMultiplier: MAX_TEXT_SCALE,
  placeholderTextColorClassName: 'accent-muted',
  cursorColorClassName: 'accent-accent-text',
} satisfies TextInputProps;

const frameStyles = tv({
  base: 'min-h-15 flex-row items-center rounded-2xl border bg-card pr-1 pl-4',
  variants: {
    state: { idle: 'border-border', focused: 'border-accent-text', invalid: 'border-offline' },
  },
});

export type TextFieldProps = Omit<TextInputProps, 'style' | 'className'> & {
  label: string;
  error?: string;
  /** Marks the field as the cause of an error that is shown elsewhere. */
  isInvalid?: boolean;
  help?: string;
  /** A button at the end of the field. */
  trailing?: ReactNode;
};

export function TextField({ label, error, isInvalid = false, help, trailing, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusState = isFocused ? 'focused' : 'idle';
  return (
    <View className="gap-1.5">
      <View className={frameStyles({ state: error || isInvalid ? 'invalid' : focusState })}>
        <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()} className="flex-1 py-2 pr-3">
          <Text aria-hidden variant="caption" tone="muted">{label}</Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            {...INPUT_DEFAULTS}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            className="min-h-6 w-full p-0 font-inter text-[16px] text-foreground outline-0"
          />
        </Pressable>
        {trailing}
      </View>
      <FieldError message={error} className="px-4" />
      {!error && help !== undefined && <Text variant="help" tone="muted" className="px-4">{help}</Text>}
    </View>
  );
}

/** A masked field. Only text that is being typed can be revealed: never pass a saved secret as `value`. */
export function SecretField(props: Omit<TextFieldProps, 'trailing' | 'secureTextEntry'>) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'common.hideText' : 'common.showText')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return <TextField {...props} secureTextEntry={!isRevealed} trailing={props.value ? revealButton : null} />;
}
