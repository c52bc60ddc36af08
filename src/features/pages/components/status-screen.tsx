import type { PageStatus } from '../hooks/use-page-status';
import type { IconName } from '@/components/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KioskMessage } from '@/components/kiosk-message';
import { Text } from '@/components/ui';
import { useGetPageName } from '@/components/use-get-page-name';
import { useNow } from '@/components/use-now';
import { useSettings } from '@/stores/app-context';

type StatusKind = Exclude<PageStatus['kind'], 'loading'>;

const STATUS_STYLES: Record<StatusKind, { icon: IconName; needsOwner: boolean }> = {
  unavailable: { icon: 'server-network', needsOwner: false },
  serverError: { icon: 'server-network', needsOwner: false },
  crashed: { icon: 'restart', needsOwner: false },
  notFound: { icon: 'file-question-outline', needsOwner: true },
  defaultPageMissing: { icon: 'view-dashboard-edit-outline', needsOwner: true },
  secretMissing: { icon: 'key-alert-outline', needsOwner: true },
};

function Countdown({ retryAt }: { retryAt: number }) {
  const { t } = useTranslation();
  const seconds = Math.max(1, Math.round((retryAt - useNow(1000)) / 1000));
  return t('pages.status.retryingIn', { seconds });
}

export function StatusScreen({ kind, retryAt }: { kind: StatusKind; retryAt: PageStatus['retryAt'] }) {
  const { t } = useTranslation();
  const getPageName = useGetPageName();
  const { defaultPageId, authType } = useSettings(settings => settings.server);
  const values = { page: defaultPageId === null ? '' : getPageName(defaultPageId), secret: t(`pages.status.secretNames.${authType}`) };
  const { icon, needsOwner } = STATUS_STYLES[kind];

  return (
    <KioskMessage
      icon={icon}
      tone={needsOwner ? 'warning' : 'accent'}
      title={t(`pages.status.${kind}.title`, values)}
      description={t(`pages.status.${kind}.description`, values)}
    >
      {retryAt !== undefined && (
        <View className="rounded-xl bg-control px-3.5 py-2">
          <Text variant="row" tone="muted" className="text-center tabular-nums">
            {retryAt === null ? t('pages.status.retryingNow') : <Countdown key={retryAt} retryAt={retryAt} />}
          </Text>
        </View>
      )}
      {needsOwner && <Text variant="help" tone="muted" className="text-center">{t('pages.status.settingsHint')}</Text>}
    </KioskMessage>
  );
}
