import type { SoundName } from '../hooks/use-change-formatters';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { BackupImport } from './backup-import';

/** Setup's way to import a backup. */
export function RestoreButton({ soundNames }: { soundNames: SoundName[] }) {
  const { t } = useTranslation();
  return (
    <BackupImport soundNames={soundNames}>
      {chooseFile => <Button label={t('backup.import.restore')} icon="tray-arrow-down" variant="link" size="small" onPress={chooseFile} className="self-center" />}
    </BackupImport>
  );
}
