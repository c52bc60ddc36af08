import { i18n } from '@/lib/i18n';

export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  if (totalSeconds >= 60)
    return i18n.t('sounds.row.minutes', { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 });
  return i18n.t('sounds.row.seconds', { seconds: Math.max(0.1, durationMs / 1000).toFixed(1) });
}
