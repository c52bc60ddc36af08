import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { PinHeading } from './pin-heading';

/** Replaces the prompt when secure storage fails or has lost the PIN. */
export function UnreadablePin({ onRetry, onResetPin }: { onRetry: () => void; onResetPin: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="w-full max-w-110 gap-6 self-center">
      <PinHeading icon="shield-alert-outline" tint="amber" title={t('security.unreadable.title')}>
        <Text variant="help" tone="muted" className="text-center">{t('security.unreadable.description')}</Text>
      </PinHeading>
      <View className="gap-3">
        <Button label={t('security.unreadable.resetPin')} onPress={onResetPin} />
        <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
      </View>
    </View>
  );
}
