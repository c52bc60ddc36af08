import type { ReactNode } from 'react';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppContext } from '@/stores/app-context';
import { computeKeypadLayout } from '../keypad-layout';
import { isValidPin, PIN_LENGTH } from '../pin';
import { Keypad } from './keypad';
import { PinDots } from './pin-dots';

type PinEntryProps = {
  header: ReactNode;
  footer?: ReactNode;
  /** Replaces the dots and disables the keypad. */
  lockoutIndicator?: ReactNode;
  submitLabel: string;
  /** The heights that the keypad cannot use: the surrounding screen's or sheet's, and that of `header`, the dots and `footer`. */
  reservedHeights: { frame: number; content: number };
  /** Resolves with false to signal an error to the user. */
  onSubmit: (pin: string) => Promise<boolean>;
};

/** Collects a PIN on a keypad that fits the window in either orientation. */
export function PinEntry({ header, footer, lockoutIndicator, submitLabel, reservedHeights, onSubmit }: PinEntryProps) {
  const { haptics } = useAppContext().platform;
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = computeKeypadLayout({ width, height: height - insets.top - insets.bottom - reservedHeights.frame }, reservedHeights.content);
  const [digits, setDigits] = useState('');
  const [errorCount, setErrorCount] = useState(0);

  function appendDigit(digit: string): void {
    if (digits.length === PIN_LENGTH.max)
      return haptics.playError();
    haptics.playSelection();
    setDigits(previous => previous + digit);
  }

  function deleteDigit(): void {
    haptics.playSelection();
    setDigits(previous => previous.slice(0, -1));
  }

  async function submitDigits(): Promise<void> {
    setDigits('');
    if (await onSubmit(digits))
      return haptics.playSelection();
    haptics.playError();
    setErrorCount(count => count + 1);
  }

  return (
    <View className={`items-center justify-center ${layout.isSideBySide ? 'flex-row gap-8' : ''}`} style={{ rowGap: layout.rowGap }}>
      <View className={`items-center ${layout.isSideBySide ? 'w-72 shrink' : 'self-stretch'}`} style={{ rowGap: layout.rowGap, marginBottom: layout.rowGap }}>
        {header}
        {lockoutIndicator ?? <PinDots digitCount={digits.length} errorCount={errorCount} />}
        {layout.isSideBySide && footer}
      </View>
      <Keypad
        layout={layout}
        submitLabel={submitLabel}
        isDisabled={lockoutIndicator !== undefined}
        canDelete={digits !== ''}
        canSubmit={isValidPin(digits)}
        onDigit={appendDigit}
        onDelete={deleteDigit}
        onSubmit={submitDigits}
      />
      {!layout.isSideBySide && footer}
    </View>
  );
}
