import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, IconTile, PressableRow, Row, showToast, Text } from '@/components/ui';
import { useAppContext, useSession } from '@/stores/app-context';
import { useEventFormatters } from '../hooks/use-event-formatters';
import { shareLog } from '../share-log';
import { EventTimeline } from './event-timeline';

export function DiagnosticsSection({ connectionBadge }: { connectionBadge: ReactNode }) {
  const { t } = useTranslation();
  const context = useAppContext();
  const formatters = useEventFormatters();
  const connectionState = useSession(session => session.connectionState);

  async function openShareSheet(): Promise<void> {
    if (!await shareLog(context, formatters))
      showToast(t('diagnostics.share.failed'), 'error');
  }

  return (
    <>
      <Group hasIconInset>
        <Row leading={<IconTile name="server-network" tint="green" />} title={t('diagnostics.server')} description={t(`diagnostics.connection.${connectionState}`)}>
          {connectionBadge}
        </Row>
        <Row leading={<IconTile name="information-outline" tint="gray" />} title={t('diagnostics.appVersion')}>
          <Text tone="muted">{context.platform.appVersion}</Text>
        </Row>
        <PressableRow
          leading={<IconTile name="export-variant" tint="teal" />}
          title={t('diagnostics.share.action')}
          description={t('diagnostics.share.description')}
          onPress={openShareSheet}
        />
      </Group>
      <EventTimeline />
    </>
  );
}
