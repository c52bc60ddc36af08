import { useTranslation } from 'react-i18next';
import { useFormatTimeOfDay } from '@/components/use-format-time';
import { formatPercent } from '@/lib/format-percent';
import { useSettings } from '@/stores/app-context';

export function useDimmingSummary(): string {
  const { t } = useTranslation();
  const formatTimeOfDay = useFormatTimeOfDay();
  const { enabled, dimLevel, defaultBrightness, startTime, endTime } = useSettings(settings => settings.dimming);
  return enabled
    ? t('dimming.summary.scheduled', { level: formatPercent(dimLevel), start: formatTimeOfDay(startTime), end: formatTimeOfDay(endTime) })
    : t('dimming.summary.unscheduled', { level: formatPercent(defaultBrightness) });
}
