import type { ReactNode } from 'react';
import type { KeypadLayout } from '../keypad-layout';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { Icon, Text } from '@/components/ui';

const DIGIT_ROWS = [['1', '2', '3'], ['4', '5', '6'], ['7', '8', '9']];

const keyStyles = tv({
  base: 'items-center justify-center rounded-full',
  variants: {
    variant: { filled: 'border border-border bg-card active:bg-track', plain: 'active:bg-control', accent: 'bg-accent active:opacity-70' },
    isDisabled: { true: 'opacity-40' },
  },
});

type KeyProps = {
  label: string;
  size: number;
  variant: 'filled' | 'plain' | 'accent';
  isDisabled: boolean;
  onPress: () => void;
  children: ReactNode;
};

function Key({ label, size, variant, isDisabled, onPress, children }: KeyProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={keyStyles({ variant, isDisabled })}
      style={{ width: size, height: size }}
    >
      {children}
    </Pressable>
  );
}

type KeypadProps = {
  layout: KeypadLayout;
  submitLabel: string;
  isDisabled: boolean;
  canDelete: boolean;
  canSubmit: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
};

export function Keypad({ layout, submitLabel, isDisabled, canDelete, canSubmit, onDigit, onDelete, onSubmit }: KeypadProps) {
  const { t } = useTranslation();
  const { keySize, rowGap, columnGap } = layout;

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Key key={digit} label={digit} size={keySize} variant="filled" isDisabled={isDisabled} onPress={() => onDigit(digit)}>
        <Text variant="key" maxFontSizeMultiplier={1.25}>{digit}</Text>
      </Key>
    );
  }

  return (
    <View style={{ rowGap }}>
      {DIGIT_ROWS.map(digits => <View key={digits[0]} className="flex-row" style={{ columnGap }}>{digits.map(renderDigitKey)}</View>)}
      <View className="flex-row" style={{ columnGap }}>
        <Key label={t('security.keypad.deleteDigit')} size={keySize} variant="plain" isDisabled={!canDelete} onPress={onDelete}>
          <Icon name="backspace-outline" size={28} />
        </Key>
        {renderDigitKey('0')}
        <Key label={submitLabel} size={keySize} variant={canSubmit ? 'accent' : 'filled'} isDisabled={!canSubmit} onPress={onSubmit}>
          <Icon name="arrow-right" size={28} tone={canSubmit ? 'onAccent' : 'default'} />
        </Key>
      </View>
    </View>
  );
}
