import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Leaves room for the focused field's error message above the keyboard. */
const KEYBOARD_CLEARANCE = 64;

/** A scroll view that keeps the focused field above the keyboard. `className` lays out the content, which is at least as high as the pane. */
export function ScrollPane({ children, className = '' }: { children: ReactNode; className?: string }) {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <View className={`grow ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
