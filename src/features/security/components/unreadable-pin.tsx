import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components/ui';

/** Replaces the prompt when secure storage fails or has lost the PIN. */
export function UnreadablePin({ onRetry, onResetPin }: { onRetry: () => void; onResetPin: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="shield-alert-outline" tint="amber" title={t('security.unreadable.title')} description={t('security.unreadable.description')}>
      <View className="mt-2 w-full max-w-90 gap-3">
        <Button label={t('security.unreadable.resetPin')} onPress={onResetPin} />
        <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
      </View>
    </EmptyState>
  );
}
