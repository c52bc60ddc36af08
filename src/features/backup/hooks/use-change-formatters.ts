import type { Backup } from '../backup-schema';
import type { ChangeFormatters } from '../describe-changes';
import { useTranslation } from 'react-i18next';
import { useFormatTimeOfDay } from '@/components/use-format-time';
import { useGetPageName } from '@/components/use-get-page-name';
import { useGetVariableName } from '@/components/use-get-variable-name';

export type SoundName = { id: number; name: string };

/** Names come from the backup first, since this device may not know its server yet. */
export function useChangeFormatters(backup: Backup, soundNames: SoundName[]): ChangeFormatters {
  const { t } = useTranslation();
  const getKnownPageName = useGetPageName();
  const getKnownVariableName = useGetVariableName();
  return {
    t,
    formatTimeOfDay: useFormatTimeOfDay(),
    getPageName: id => backup.pageNames[id] ?? getKnownPageName(id),
    getVariableName: id => backup.variableNames[id] ?? getKnownVariableName(id),
    getSoundName: (id, settings) => [...settings.sounds.imported, ...soundNames].find(sound => sound.id === id)?.name ?? String(id),
  };
}
