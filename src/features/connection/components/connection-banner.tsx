import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useConnectionStatus } from '../hooks/use-connection-status';

/** Shown in Settings for the failures that only the owner can fix. `onPress` opens the Connection section. */
export function ConnectionBanner({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status !== 'authFailed' && status !== 'secretMissing')
    return null;
  return <Banner tone="danger" icon="alert-circle" title={t(`connection.banner.${status}.title`)} description={t(`connection.banner.${status}.description`)} onPress={onPress} />;
}
