import type { TFunction } from 'i18next';

/** Returns a text such as "After 2 minutes", or "Off" for null `seconds`. */
export function formatIdleTime(seconds: number | null, t: TFunction): string {
  if (seconds === null)
    return t('common.off');
  if (seconds % 3600 === 0)
    return t('pages.idle.hours', { count: seconds / 3600 });
  return seconds % 60 === 0 ? t('pages.idle.minutes', { count: seconds / 60 }) : t('pages.idle.seconds', { count: seconds });
}
