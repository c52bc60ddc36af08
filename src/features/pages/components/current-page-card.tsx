import type { PagesController } from '../pages-controller';
import type { SessionState } from '@/stores/session-state';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge, Button, Card, showToast, Text, useTextScale } from '@/components/ui';
import { useGetPageName } from '@/components/use-get-page-name';
import { useServerAccess, useSession, useSettings } from '@/stores/app-context';
import { usePageStatus } from '../hooks/use-page-status';
import { findViewByStatus } from '../views/reduce-page-views';

const MIN_DETAILS_WIDTH = 224;

function PageDetails({ pageId, detectedSize }: NonNullable<SessionState['visiblePage']>) {
  const { t } = useTranslation();
  const getPageName = useGetPageName();
  const role = useSettings(({ server, pages }) => {
    if (pageId === server.defaultPageId)
      return 'default';
    return pages.allowedPageIds.includes(pageId) ? 'allowed' : 'pushed';
  });
  return (
    <>
      <Text variant="title" numberOfLines={2}>{getPageName(pageId)}</Text>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pt-1">
        <Badge label={t(`pages.current.${role}`)} kind={role === 'pushed' ? 'warning' : 'success'} />
        <Text variant="help" tone="muted" className="shrink">
          {t('pages.current.details', { id: pageId, width: Math.round(detectedSize.width), height: Math.round(detectedSize.height) })}
        </Text>
      </View>
    </>
  );
}

/** Settings covers the page, so the button shows the reload's progress and confirms its end. */
function ReloadButton({ controller }: { controller: PagesController }) {
  const { t } = useTranslation();
  const access = useServerAccess();
  const isReloading = useStore(controller.pageViews.store, ({ views }) => findViewByStatus(views, 'loading')?.load.scriptOptions.revalidateImages ?? false);
  const wasReloadingRef = useRef(false);

  useEffect(() => {
    if (wasReloadingRef.current && !isReloading && controller.pageViews.getVisibleView()?.isStale === false)
      showToast(t('pages.current.reloaded'));
    wasReloadingRef.current = isReloading;
  }, [controller, isReloading, t]);

  return (
    <Button label={t('pages.current.reload')} icon="refresh" variant="secondary" size="small" isDisabled={!access} isLoading={isReloading} onPress={controller.reloadPage} />
  );
}

export function CurrentPageCard({ controller }: { controller: PagesController }) {
  const { t } = useTranslation();
  const visiblePage = useSession(session => session.visiblePage);
  const { kind, retryAt } = usePageStatus(controller.loader);
  const flexBasis = MIN_DETAILS_WIDTH * useTextScale();

  return (
    <Card className="gap-3 p-5">
      <View className="flex-row flex-wrap items-center gap-4">
        <View className="shrink grow-[100] gap-0.5" style={{ flexBasis }}>
          <Text variant="help" tone="muted">{t('pages.current.label')}</Text>
          {visiblePage ? <PageDetails {...visiblePage} /> : <Text variant="title">{t(`pages.status.${kind}.title`)}</Text>}
        </View>
        <View className="shrink grow"><ReloadButton controller={controller} /></View>
      </View>
      {visiblePage && retryAt !== undefined && <Text role="alert" variant="help" tone="danger">{t('pages.current.loadFailed')}</Text>}
    </Card>
  );
}
