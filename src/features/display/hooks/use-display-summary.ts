import { useTranslation } from 'react-i18next';
import { useSettings } from '@/stores/app-context';
import { formatScale } from '../scale';
import { usePageTransform } from './use-page-transform';

export function useDisplaySummary(): string {
  const { t } = useTranslation();
  const display = useSettings(settings => settings.display);
  const { width, height } = usePageTransform(display)?.designSize ?? display;
  return [
    t(`display.size.fitModes.${display.fitMode}`),
    width && height && t('display.summary.size', { width: Math.round(width), height: Math.round(height) }),
    display.scale !== 1 && t('display.summary.scale', { scale: formatScale(display.scale) }),
    display.lockedOrientation && t('display.summary.rotationLocked'),
  ].filter(Boolean).join(' · ');
}
