import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useRuntime } from '@/stores/app-context';

/** One row above the section list, while there is no PIN. */
export function PinSuggestion({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const hasPin = useRuntime(runtime => runtime.hasPin);
  if (hasPin)
    return null;
  return (
    <Pressable role="button" onPress={() => onPress()} className="min-h-11 flex-row items-center gap-2.5 rounded-2xl bg-warning-surface px-4 py-1.5 active:opacity-70">
      <Icon name="lock-open-variant-outline" tone="warning" />
      <Text variant="row" tone="warning" className="flex-1">{t('security.suggestion')}</Text>
      <Icon name="chevron-right" tone="warning" />
    </Pressable>
  );
}
