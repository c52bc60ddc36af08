import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useRuntime } from '@/stores/app-context';

/** One row above the section list, while there is no PIN. */
export function PinSuggestion({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const hasPin = useRuntime(runtime => runtime.hasPin);
  if (hasPin)
    return null;
  return <Banner tone="warning" icon="lock-open-variant-outline" title={t('security.suggestion')} onPress={onPress} />;
}
