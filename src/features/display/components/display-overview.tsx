import type { PageLayout, PageTransform } from '@/lib/page-bridge/page-transform';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { usePageCapture } from '@/components/page-capture';
import { Button, Card, Text, useTextScale } from '@/components/ui';
import { useGetPageName } from '@/components/use-get-page-name';
import { formatPercent } from '@/lib/format-percent';
import { useSession } from '@/stores/app-context';
import { usePageTransform } from '../hooks/use-page-transform';
import { getPageRectangle, getVisiblePercent } from '../page-coverage';
import { AdjustLayer } from './adjust-layer';
import { ScreenMiniature } from './screen-miniature';

const MIN_STATUS_WIDTH = 144;

function PageStatus({ pageId, transform }: { pageId: number; transform: PageTransform }) {
  const { t } = useTranslation();
  const getPageName = useGetPageName();
  const visiblePercent = getVisiblePercent(getPageRectangle(transform), useWindowDimensions());
  const visibleState = visiblePercent === 100 ? 'whole' : 'cropped';
  const state = visiblePercent === 0 ? 'offScreen' : visibleState;
  return (
    <>
      <Text variant="help" tone="muted" numberOfLines={2}>{t('display.overview.caption', { page: getPageName(pageId) })}</Text>
      <Text variant="headline" className="tabular-nums">{formatPercent(transform.scale)}</Text>
      <Text variant="help" tone={state === 'offScreen' ? 'danger' : 'muted'}>
        {t(`display.overview.${state}`, { percent: formatPercent(visiblePercent / 100) })}
      </Text>
    </>
  );
}

function NoPageStatus() {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="heading">{t('display.overview.noPageTitle')}</Text>
      <Text variant="help" tone="muted">{t('display.overview.noPageDescription')}</Text>
    </>
  );
}

export function DisplayOverview({ layout }: { layout: PageLayout }) {
  const { t } = useTranslation();
  const { openCaptureLayer } = usePageCapture();
  const pageId = useSession(session => session.visiblePage?.pageId);
  const transform = usePageTransform(layout);
  const flexBasis = MIN_STATUS_WIDTH * useTextScale();

  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-4 p-5">
      <ScreenMiniature pageRectangle={transform && getPageRectangle(transform)} />
      <View className="shrink grow gap-1" style={{ flexBasis }}>
        {pageId !== undefined && transform ? <PageStatus pageId={pageId} transform={transform} /> : <NoPageStatus />}
        <Button
          label={t('display.adjust.open')}
          variant="secondary"
          size="small"
          isDisabled={!transform}
          onPress={() => openCaptureLayer(<AdjustLayer />)}
          className="mt-2 sm:self-start"
        />
      </View>
    </Card>
  );
}
