import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, SecretField, Text } from '@/components/ui';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { useRuntime, useSettings } from '@/stores/app-context';
import { usePinRecovery } from '../hooks/use-pin-recovery';
import { MAX_ATTEMPT_COUNT } from '../lockout';
import { PinHeading } from './pin-heading';

export function PinRecoveryForm({ lockoutSeconds, onRecover }: { lockoutSeconds: number; onRecover: () => void }) {
  const { t } = useTranslation();
  const server = useSettings(settings => settings.server);
  const remainingAttemptCount = useRuntime(runtime => MAX_ATTEMPT_COUNT - runtime.failedAttempts);
  const { text, inputError, failureReason, isChecking, changeText, submitSecret } = usePinRecovery(onRecover);
  const isLockedOut = lockoutSeconds > 0;

  return (
    <View className="w-full max-w-110 gap-4 self-center">
      <PinHeading icon="key-variant" tint="accent" title={t('security.recovery.title')}>
        <Text variant="help" tone="muted" className="text-center">{t('security.recovery.description')}</Text>
      </PinHeading>
      <SecretField
        label={t('security.recovery.secretLabel')}
        value={text}
        error={inputError ? t(`security.recovery.${inputError}`) : undefined}
        isInvalid={failureReason === 'authRefused'}
        help={t(`security.recovery.help.${server.authType}`)}
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={submitSecret}
      />
      {isLockedOut && (
        <Notice kind="warning" icon="timer-lock-outline" title={t('security.lockout.title')} description={t('security.lockout.countdown', { count: lockoutSeconds })} />
      )}
      {!isLockedOut && failureReason !== null && failureReason !== 'lockedOut' && (
        <Notice
          kind="error"
          title={t(`security.recovery.failures.${failureReason}.title`)}
          description={t(`security.recovery.failures.${failureReason}.description`, {
            server: getServerOrigin(server),
            remainingAttempts: t('security.lockout.remainingAttempts', { count: remainingAttemptCount }),
          })}
        />
      )}
      <Button label={t('security.recovery.submit')} isLoading={isChecking} isDisabled={isLockedOut} onPress={submitSecret} />
    </View>
  );
}
