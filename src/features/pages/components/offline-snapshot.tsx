import type { ReactNode } from 'react';
import type { Snapshot } from '../snapshot/snapshot-storage';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@/components/ui';
import { useFormatTime } from '@/components/use-format-time';
import { useNow } from '@/components/use-now';
import { formatShortDate, isSameDay } from '@/lib/dates';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { applySnapshotTransform } from '@/lib/page-bridge/page-styles';
import { computePageTransform } from '@/lib/page-bridge/page-transform';
import { useAppContext, useRuntime, useSettings } from '@/stores/app-context';
import { isPagePermitted } from '../page-policy';
import { readSnapshot } from '../snapshot/snapshot-storage';
import { KIOSK_WEB_VIEW_PROPS } from './web-view-props';

const BANNER_MARGIN = 32;

function SnapshotWebView({ snapshot, onFailure }: { snapshot: Snapshot; onFailure: () => void }) {
  const { WebView, operatingSystem } = useAppContext().platform;
  const display = useSettings(settings => settings.display);
  const { width, height } = useSafeAreaFrame();
  const source = useMemo(
    () => ({ html: applySnapshotTransform(snapshot.html, computePageTransform(display, snapshot.detectedSize, { width, height })) }),
    [snapshot, display, width, height],
  );

  return (
    <View testID="page-snapshot" aria-hidden collapsable={false} className="flex-1" style={{ pointerEvents: 'none' }}>
      <WebView
        {...KIOSK_WEB_VIEW_PROPS[operatingSystem]}
        source={source}
        javaScriptEnabled={false}
        // iOS loads an HTML source as about:blank.
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onError={onFailure}
        onContentProcessDidTerminate={onFailure}
        onRenderProcessGone={onFailure}
      />
    </View>
  );
}

function OfflineBanner({ savedAt }: { savedAt: number }) {
  const { t } = useTranslation();
  const time = useFormatTime()(savedAt);
  const isToday = isSameDay(savedAt, useNow(60_000));
  const date = formatShortDate(savedAt);

  return (
    <View className="absolute inset-x-4 items-center" style={{ top: useSafeAreaInsets().top + BANNER_MARGIN }}>
      <View role="status" className="max-w-full flex-row items-center gap-3 rounded-2xl border border-tint-amber/50 bg-card py-3 pr-5 pl-4">
        <Icon name="cloud-off-outline" size={24} tone="warning" />
        <View className="shrink">
          <Text variant="strong" tone="warning">{isToday ? t('pages.snapshot.savedToday', { time }) : t('pages.snapshot.savedOnDate', { date, time })}</Text>
          <Text variant="help" tone="muted">{t('pages.snapshot.description')}</Text>
        </View>
      </View>
    </View>
  );
}

/** Shows the saved copy of the last page, or `fallback` when there is none that may be shown. */
export function OfflineSnapshot({ fallback }: { fallback: ReactNode }) {
  const { storage } = useAppContext().platform;
  const settings = useSettings(state => state);
  const origin = getServerOrigin(settings.server);
  const snapshot = useMemo(() => readSnapshot(storage, origin), [storage, origin]);
  const isPermitted = useRuntime(runtime => snapshot !== null && isPagePermitted(snapshot.pageId, settings, runtime));
  const [hasFailed, setHasFailed] = useState(false);

  if (!snapshot || !isPermitted || hasFailed)
    return fallback;
  return (
    <>
      <SnapshotWebView snapshot={snapshot} onFailure={() => setHasFailed(true)} />
      <View collapsable={false} className="absolute inset-0 bg-black/35" />
      <OfflineBanner savedAt={snapshot.savedAt} />
    </>
  );
}
