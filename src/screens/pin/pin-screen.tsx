import type { PinStatus } from '@/features/security';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Screen, ScrollPane, useBackButton } from '@/components/ui';
import { useIdleTimeout } from '@/components/use-idle-timeout';
import { PinPrompt, PinRecoveryForm, UnreadablePin, useLockoutSeconds } from '@/features/security';

const PROMPT_TIMEOUT_MS = 30_000;
/** Long enough to look up a key on another device. */
const RECOVERY_TIMEOUT_MS = 5 * 60_000;

type PinScreenProps = {
  status: 'loading' | Exclude<PinStatus, 'notSet'>;
  onUnreadable: () => void;
  onRetry: () => void;
  onUnlock: () => void;
  onClose: () => void;
};

/** The PIN prompt, and the recovery form that it leads to. */
export function PinScreen({ status, onUnreadable, onRetry, onUnlock, onClose }: PinScreenProps) {
  const { t } = useTranslation();
  const [isRecovering, setIsRecovering] = useState(false);
  const lockoutSeconds = useLockoutSeconds();
  const openRecovery = () => setIsRecovering(true);
  const goBack = isRecovering ? () => setIsRecovering(false) : onClose;
  const promptTimeoutMs = lockoutSeconds > 0 ? null : PROMPT_TIMEOUT_MS;

  useIdleTimeout(isRecovering ? RECOVERY_TIMEOUT_MS : promptTimeoutMs, onClose);
  useBackButton(goBack);

  return (
    <Screen>
      <ScrollPane className="justify-center p-4">
        <View className="absolute top-4 left-4 z-10">
          <IconButton icon={isRecovering ? 'arrow-left' : 'close'} label={t(isRecovering ? 'common.back' : 'common.close')} onPress={goBack} hasBackground />
        </View>
        {isRecovering && <PinRecoveryForm lockoutSeconds={lockoutSeconds} onRecover={onUnlock} />}
        {!isRecovering && status === 'set' && (
          <PinPrompt lockoutSeconds={lockoutSeconds} onUnlock={onUnlock} onUnreadable={onUnreadable} onForgotPin={openRecovery} />
        )}
        {!isRecovering && status === 'unreadable' && <UnreadablePin onRetry={onRetry} onResetPin={openRecovery} />}
      </ScrollPane>
    </Screen>
  );
}
