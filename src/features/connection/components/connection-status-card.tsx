import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconTile, Text } from '@/components/ui';
import { useConnectionStatus } from '../hooks/use-connection-status';
import { useServerLabel } from '../hooks/use-server-label';
import { STATUS_STYLES } from './status-styles';

export function ConnectionStatusCard({ onReconnect }: { onReconnect: () => void }) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const serverLabel = useServerLabel();
  const { icon, tint } = STATUS_STYLES[status];
  return (
    <Card className="flex-row flex-wrap items-center gap-4 p-4">
      <View role="status" aria-live="polite" className="shrink grow-[100] basis-64 flex-row items-center gap-4">
        <IconTile name={icon} tint={tint} isLarge />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{t(`connection.states.${status}.label`)}</Text>
          <Text variant="help" tone="muted">{t(`connection.states.${status}.description`, { server: serverLabel })}</Text>
        </View>
      </View>
      {status !== 'secretMissing' && (
        <Button label={t('connection.reconnect')} icon="refresh" variant="secondary" size="small" onPress={onReconnect} className="grow" />
      )}
    </Card>
  );
}
