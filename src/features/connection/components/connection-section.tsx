import type { ConnectionController } from '../connection-controller';
import { useTranslation } from 'react-i18next';
import { Captioned, showToast } from '@/components/ui';
import { ConnectionForm } from './connection-form';
import { ConnectionStatusCard } from './connection-status-card';

export function ConnectionSection({ controller }: { controller: ConnectionController }) {
  const { t } = useTranslation();
  return (
    <>
      <ConnectionStatusCard onReconnect={controller.reconnect} />
      <Captioned label={t('connection.serverGroup')} footer={t('connection.save.hint')}>
        <ConnectionForm saveLabel={t('common.save')} onSaved={() => showToast(t('connection.save.done'))} />
      </Captioned>
    </>
  );
}
