import type { MessageComponentProps } from 'react-native-flash-message';
import { View } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { Text } from './text';

const TOAST_DURATION_MS = 3500;

export function showToast(message: string, kind: 'success' | 'error' = 'success'): void {
  showMessage({ message, type: kind === 'error' ? 'danger' : 'success' });
}

function Toast({ message }: MessageComponentProps) {
  const isError = message.type === 'danger';
  return (
    <View className="items-center px-4" style={{ paddingTop: useSafeAreaInsets().top + 12 }}>
      <View role="alert" className="min-h-14 w-full max-w-110 flex-row items-center gap-3 rounded-2xl border border-border bg-raised px-4 py-2 shadow-lg">
        <Icon name={isError ? 'alert-circle' : 'check-circle'} tone={isError ? 'danger' : 'accent'} />
        <Text variant="row" className="shrink">{message.message}</Text>
      </View>
    </View>
  );
}

/** A toast takes no touches, since on a phone it covers the back button. */
export function ToastHost() {
  return (
    <View className="pointer-events-none absolute inset-0">
      <FlashMessage position="top" duration={TOAST_DURATION_MS} hideOnPress={false} MessageComponent={Toast} />
    </View>
  );
}
