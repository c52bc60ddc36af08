import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '@/components/ui';

/** The line above the dots: `error` when there is one, otherwise `hint`. */
export function PinMessage({ hint, error }: { hint: string; error: string | undefined }) {
  // The screen reader's focus stays on the keypad, and iOS has no live regions.
  useEffect(() => {
    if (error !== undefined)
      AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return <Text variant="help" tone={error === undefined ? 'muted' : 'danger'} className="text-center">{error ?? hint}</Text>;
}
