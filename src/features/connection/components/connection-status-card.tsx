import { useTranslation } from 'react-i18next';
import { Button, Card, StatusHeader } from '@/components/ui';
import { useConnectionStatus } from '../hooks/use-connection-status';
import { useServerLabel } from '../hooks/use-server-label';
import { STATUS_STYLES } from './status-styles';

export function ConnectionStatusCard({ onReconnect }: { onReconnect: () => void }) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const serverLabel = useServerLabel();
  const { icon, tint } = STATUS_STYLES[status];
  return (
    <Card>
      <StatusHeader
        icon={icon}
        tint={tint}
        title={t(`connection.states.${status}.label`)}
        description={t(`connection.states.${status}.description`, { server: serverLabel })}
      >
        {status !== 'secretMissing' && <Button label={t('connection.reconnect')} icon="refresh" variant="secondary" size="small" onPress={onReconnect} />}
      </StatusHeader>
    </Card>
  );
}
