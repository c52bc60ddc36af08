import type { SectionEntry } from '../section-entry';
import { useTranslation } from 'react-i18next';
import { BackupGroup } from '@/features/backup';
import { GeneralSection } from '@/features/general';
import { useSoundLibrary } from '@/features/sounds';
import { useServices } from '../../services-context';

function useGeneralSummary(): string {
  return useTranslation().t('general.summary');
}

function GeneralContent() {
  const { sounds } = useServices();
  return <GeneralSection backupGroup={<BackupGroup soundNames={useSoundLibrary()} />} deleteSoundFiles={sounds.deleteImportedFiles} />;
}

export const generalEntry: SectionEntry = { icon: 'cog-outline', tint: 'gray', useSummary: useGeneralSummary, Content: GeneralContent };
