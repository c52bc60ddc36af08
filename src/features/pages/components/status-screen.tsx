import type { PageStatus } from '../hooks/use-page-status';
import type { IconName } from '@/components/ui';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, Screen, Text } from '@/components/ui';
import { useGetPageName } from '@/components/use-get-page-name';
import { useNow } from '@/components/use-now';
import { useSettings } from '@/stores/app-context';

type StatusKind = Exclude<PageStatus['kind'], 'loading'>;

/** A window lower than this, such as a phone in landscape, gets a smaller emblem. */
const COMPACT_HEIGHT = 600;

const STATUS_STYLES: Record<StatusKind, { icon: IconName; needsOwner: boolean }> = {
  unavailable: { icon: 'server-network', needsOwner: false },
  serverError: { icon: 'server-network', needsOwner: false },
  crashed: { icon: 'restart', needsOwner: false },
  notFound: { icon: 'file-question-outline', needsOwner: true },
  defaultPageMissing: { icon: 'view-dashboard-edit-outline', needsOwner: true },
  secretMissing: { icon: 'key-alert-outline', needsOwner: true },
};

function Emblem({ kind }: { kind: StatusKind }) {
  const { icon, needsOwner } = STATUS_STYLES[kind];
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const ringClassName = `rounded-full ${isCompact ? 'p-3' : 'p-6.5'} ${needsOwner ? 'bg-tint-amber/7' : 'bg-accent/7'}`;
  return (
    <View className={ringClassName}>
      <View className={ringClassName}>
        <View className={ringClassName}>
          <Icon name={icon} size={40} tone={needsOwner ? 'warning' : 'accent'} />
        </View>
      </View>
    </View>
  );
}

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

  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow items-center justify-center gap-6 p-6">
        <Emblem kind={kind} />
        <View role="status" className="items-center gap-2">
          <Text role="heading" variant="title" className="text-center">{t(`pages.status.${kind}.title`, values)}</Text>
          <Text tone="muted" className="max-w-76 text-center">{t(`pages.status.${kind}.description`, values)}</Text>
        </View>
        {retryAt !== undefined && (
          <View className="rounded-xl bg-control px-3.5 py-2">
            <Text variant="row" tone="muted" className="tabular-nums">
              {retryAt === null ? t('pages.status.retryingNow') : <Countdown key={retryAt} retryAt={retryAt} />}
            </Text>
          </View>
        )}
        {STATUS_STYLES[kind].needsOwner && (
          <Text variant="help" tone="muted" className="max-w-90 text-center">{t('pages.status.settingsHint')}</Text>
        )}
      </ScrollView>
    </Screen>
  );
}
