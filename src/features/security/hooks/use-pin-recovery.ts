import type { RecoveryResult } from '../pin-recovery';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '@/components/ui';
import { parseSecret } from '@/lib/indigo/parse-secret';
import { useAppContext } from '@/stores/app-context';
import { recoverAccess } from '../pin-recovery';

/** Holds the typed secret and the result of its last check. */
export function usePinRecovery(onRecover: () => void) {
  const { t } = useTranslation();
  const context = useAppContext();
  const [text, setText] = useState('');
  const [inputError, setInputError] = useState<'empty' | 'invalidCharacters' | null>(null);
  const recovery = useMutation({ mutationFn: (secret: string) => recoverAccess(context, secret), onSuccess: handleResult });

  function handleResult(result: RecoveryResult): void {
    if (!result.isAccepted)
      return context.platform.haptics.playError();
    if (result.isPinCleared)
      showToast(t('security.recovery.done'));
    else
      showToast(t('security.removal.failed'), 'error');
    onRecover();
  }

  function changeText(typedText: string): void {
    setText(typedText);
    setInputError(null);
    // Touches on the system keyboard do not reach the app's touch observer.
    context.stores.session.setState({ lastTouchAt: Date.now() });
  }

  function submitSecret(): void {
    // On a phone the keyboard would cover the result.
    Keyboard.dismiss();
    const secret = parseSecret(text);
    if (secret === null)
      setInputError(text.trim() === '' ? 'empty' : 'invalidCharacters');
    else if (!recovery.isPending)
      recovery.mutate(secret);
  }

  const failureReason = recovery.data?.isAccepted === false ? recovery.data.reason : null;
  return { text, inputError, failureReason, isChecking: recovery.isPending, changeText, submitSecret };
}
