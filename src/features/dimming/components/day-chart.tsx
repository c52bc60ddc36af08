import type { DayLevel } from '../day-levels';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 4;

/** Each inner label is centered on its hour. */
const TICK_LAYOUTS = {
  start: 'w-1/6',
  morning: 'w-1/6 text-center',
  noon: 'w-1/3 text-center',
  evening: 'w-1/6 text-center',
  end: 'w-1/6 text-right',
};
const AXIS_TICKS = Object.keys(TICK_LAYOUTS) as (keyof typeof TICK_LAYOUTS)[];

const BAR_COLORS = { default: 'bg-accent', schedule: 'bg-tint-amber', server: 'bg-tint-sky', current: 'bg-foreground' };
const LEGEND_KEYS = Object.keys(BAR_COLORS) as (keyof typeof BAR_COLORS)[];

const getColorKey = (level: DayLevel) => level.isCurrent ? 'current' : level.source;

export function DayChart({ levels, label }: { levels: DayLevel[]; label: string }) {
  const { t } = useTranslation();
  const axisFormat = useAppContext().platform.clock.uses24HourFormat() ? 'axis24' : 'axis12';

  return (
    <View accessible role="img" aria-label={label} className="gap-2">
      <View className="flex-row items-end gap-0.5 lg:gap-1" style={{ height: MAX_BAR_HEIGHT }}>
        {levels.map((level, slotIndex) => (
          <View
            key={slotIndex}
            className={`flex-1 rounded-sm ${BAR_COLORS[getColorKey(level)]}`}
            style={{ height: MIN_BAR_HEIGHT + level.value * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) }}
          />
        ))}
      </View>
      <View className="flex-row">
        {AXIS_TICKS.map(tick => (
          <Text key={tick} variant="help" tone="muted" maxFontSizeMultiplier={1} className={TICK_LAYOUTS[tick]}>
            {t(`dimming.chart.${axisFormat}.${tick}`)}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-1">
        {LEGEND_KEYS.filter(key => levels.some(level => getColorKey(level) === key)).map(key => (
          <View key={key} className="flex-row items-center gap-1.5">
            <View className={`size-2 rounded-full ${BAR_COLORS[key]}`} />
            <Text variant="help" tone="muted">{t(`dimming.chart.legend.${key}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
