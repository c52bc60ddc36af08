import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/lib/format-percent';
import { useSettings } from '@/stores/app-context';
import { useFormatTimeOfDay } from './use-format-time-of-day';

export function useDimmingSummary(): string {
  const { t } = useTranslation();
  const formatTimeOfDay = useFormatTimeOfDay();
  const { enabled, dimLevel, defaultBrightness, startTime, endTime } = useSettings(settings => settings.dimming);
  return enabled
    ? t('dimming.summary.scheduled', { level: formatPercent(dimLevel), start: formatTimeOfDay(startTime), end: formatTimeOfDay(endTime) })
    : t('dimming.summary.unscheduled', { level: formatPercent(defaultBrightness) });
}
