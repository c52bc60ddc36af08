import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useAppContext, useRuntime } from '@/stores/app-context';
import { LOCKOUT_DURATION_MS, MAX_ATTEMPT_COUNT } from '../lockout';
import { verifyPin } from '../pin';
import { PinEntry } from './pin-entry';
import { PinHeading } from './pin-heading';
import { PinMessage } from './pin-message';

const RESERVED_HEIGHTS = { frame: 48, content: 230 };

function LockoutBar({ remainingSeconds }: { remainingSeconds: number }) {
  return (
    <View aria-hidden className="h-4 w-44 justify-center">
      <View className="h-1.5 overflow-hidden rounded-full bg-track">
        <View className="h-full rounded-full bg-danger" style={{ width: `${100 * remainingSeconds * 1000 / LOCKOUT_DURATION_MS}%` }} />
      </View>
    </View>
  );
}

type PinPromptProps = {
  lockoutSeconds: number;
  onUnlock: () => void;
  onUnreadable: () => void;
  onForgotPin: () => void;
};

export function PinPrompt({ lockoutSeconds, onUnlock, onUnreadable, onForgotPin }: PinPromptProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const failedAttempts = useRuntime(runtime => runtime.failedAttempts);
  const [isLastPinWrong, setIsLastPinWrong] = useState(false);
  const isLockedOut = lockoutSeconds > 0;

  async function submitPin(pin: string): Promise<boolean> {
    const result = await verifyPin(context, pin);
    setIsLastPinWrong(result === 'refused');
    if (result === 'accepted')
      onUnlock();
    if (result === 'unreadable')
      onUnreadable();
    return result === 'accepted';
  }

  const remainingAttempts = t('security.lockout.remainingAttempts', { count: MAX_ATTEMPT_COUNT - failedAttempts });
  // The count persists, so a prompt that was just opened mentions it without claiming that a PIN was wrong.
  const attemptMessage = isLastPinWrong ? t('security.prompt.wrongPin', { remainingAttempts }) : remainingAttempts;
  const header = (
    <PinHeading
      icon={isLockedOut ? 'timer-lock-outline' : 'shield-lock-outline'}
      tint={isLockedOut ? 'red' : 'accent'}
      title={t(isLockedOut ? 'security.lockout.title' : 'security.prompt.title')}
    >
      {isLockedOut
        ? <Text role="timer" variant="help" tone="danger" className="text-center tabular-nums">{t('security.lockout.countdown', { count: lockoutSeconds })}</Text>
        : <PinMessage hint={t('security.prompt.hint')} error={failedAttempts > 0 ? attemptMessage : undefined} />}
    </PinHeading>
  );

  return (
    <PinEntry
      header={header}
      footer={<Button label={t('security.prompt.forgotPin')} variant="link" size="small" onPress={onForgotPin} />}
      lockoutIndicator={isLockedOut ? <LockoutBar remainingSeconds={lockoutSeconds} /> : undefined}
      submitLabel={t('security.prompt.unlock')}
      reservedHeights={RESERVED_HEIGHTS}
      onSubmit={submitPin}
    />
  );
}
