import type { BrightnessState } from '../resolve-brightness';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, useTextScale } from '@/components/ui';
import { useFormatTime } from '@/components/use-format-time';
import { useNow } from '@/components/use-now';
import { formatPercent } from '@/lib/format-percent';
import { useRuntime, useSettings } from '@/stores/app-context';
import { listDayLevels } from '../day-levels';
import { useDimmingSummary } from '../hooks/use-dimming-summary';
import { createLocalClock } from '../local-clock';
import { resolveBrightness } from '../resolve-brightness';
import { DayChart } from './day-chart';

const REFRESH_INTERVAL_MS = 5000;
const MIN_SOURCE_WIDTH = 112;

function useNextChangeText({ source, value, nextChange }: BrightnessState): string {
  const { t } = useTranslation();
  const formatTime = useFormatTime();
  if (!nextChange)
    return t(source === 'server' ? 'dimming.next.serverOnly' : 'dimming.next.none');
  const key = nextChange.value < value ? 'dimming.next.dims' : 'dimming.next.brightens';
  return t(nextChange.value === value ? 'dimming.next.stays' : key, { level: formatPercent(nextChange.value), time: formatTime(nextChange.at) });
}

/** The present level, its source, the next change and a chart of the day. */
export function BrightnessCard() {
  const { t } = useTranslation();
  const schedule = useSettings(settings => settings.dimming);
  const serverBrightness = useRuntime(runtime => runtime.serverBrightness);
  const inputs = { schedule, serverBrightness, clock: createLocalClock(useNow(REFRESH_INTERVAL_MS)) };
  const brightness = resolveBrightness(inputs);
  const nextChangeText = useNextChangeText(brightness);
  const summary = useDimmingSummary();
  const flexBasis = MIN_SOURCE_WIDTH * useTextScale();

  return (
    <Card className="gap-3 p-5">
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <View>
          <Text variant="help" tone="muted">{t('dimming.now')}</Text>
          <Text testID="brightness-now" variant="headline" className="tabular-nums">{formatPercent(brightness.value)}</Text>
        </View>
        <View className="shrink grow" style={{ flexBasis }}>
          <Text variant="strong" className="text-right">{t(`dimming.source.${brightness.source}`)}</Text>
          <Text variant="help" tone="muted" className="text-right">{nextChangeText}</Text>
        </View>
      </View>
      <DayChart levels={listDayLevels(inputs)} label={t('dimming.chart.label', { summary })} />
    </Card>
  );
}
