import { useTranslation } from 'react-i18next';
import { useSettings } from '@/stores/app-context';
import { BUILT_IN_SOUNDS } from '../built-in-sounds';

export function useSoundsSummary(): string {
  const { t } = useTranslation();
  const importedCount = useSettings(settings => settings.sounds.imported.length);
  return t(importedCount === 0 ? 'sounds.summary' : 'sounds.summaryWithImports', { builtInCount: BUILT_IN_SOUNDS.length, importedCount });
}
