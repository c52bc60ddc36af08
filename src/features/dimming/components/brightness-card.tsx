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
/** With larger text than this, the source moves below the level. */
const MAX_SIDE_BY_SIDE_TEXT_SCALE = 1.2;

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
  const isStacked = useTextScale() > MAX_SIDE_BY_SIDE_TEXT_SCALE;
  const alignmentClassName = isStacked ? '' : 'text-right';

  return (
    <Card className="gap-3 p-5">
      <View className={isStacked ? 'gap-1' : 'flex-row items-center gap-4'}>
        <View>
          <Text variant="help" tone="muted">{t('dimming.now')}</Text>
          <Text testID="brightness-now" variant="headline" className="tabular-nums">{formatPercent(brightness.value)}</Text>
        </View>
        <View className={isStacked ? '' : 'flex-1'}>
          <Text variant="strong" className={alignmentClassName}>{t(`dimming.source.${brightness.source}`)}</Text>
          <Text variant="help" tone="muted" className={alignmentClassName}>{nextChangeText}</Text>
        </View>
      </View>
      <DayChart levels={listDayLevels(inputs)} label={t('dimming.chart.label', { summary })} />
    </Card>
  );
}
