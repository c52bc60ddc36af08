import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import { useConnectionStatus } from '../hooks/use-connection-status';
import { STATUS_STYLES } from './status-styles';

export function ConnectionBadge() {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  return <Badge label={t(`connection.states.${status}.label`)} kind={STATUS_STYLES[status].badgeKind} hasDot />;
}
