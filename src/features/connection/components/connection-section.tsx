import type { ConnectionController } from '../connection-controller';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showToast, Text } from '@/components/ui';
import { ConnectionForm } from './connection-form';
import { ConnectionStatusCard } from './connection-status-card';

export function ConnectionSection({ controller }: { controller: ConnectionController }) {
  const { t } = useTranslation();
  return (
    <>
      <ConnectionStatusCard onReconnect={controller.reconnect} />
      <View className="gap-2">
        <Text role="heading" variant="group" tone="muted" className="px-4">{t('connection.serverGroup')}</Text>
        <ConnectionForm saveLabel={t('common.save')} onSaved={() => showToast(t('connection.save.done'))}>
          <Text variant="help" tone="muted" className="px-4">{t('connection.save.hint')}</Text>
        </ConnectionForm>
      </View>
    </>
  );
}
