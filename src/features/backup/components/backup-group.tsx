import type { SoundName } from '../hooks/use-change-formatters';
import { useTranslation } from 'react-i18next';
import { Group, IconTile, PressableRow, showToast } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';
import { exportBackup } from '../export-backup';
import { BackupImport } from './backup-import';

export function BackupGroup({ soundNames }: { soundNames: SoundName[] }) {
  const { t } = useTranslation();
  const context = useAppContext();

  function reportExportFailure(error: unknown): void {
    context.stores.logDeviceError(error);
    showToast(t('backup.export.failed'), 'error');
  }

  return (
    <Group label={t('backup.title')} footer={t('backup.footer')} hasIconInset>
      <PressableRow
        leading={<IconTile name="tray-arrow-up" tint="blue" />}
        title={t('backup.export.title')}
        description={t('backup.export.description')}
        onPress={() => exportBackup(context).catch(reportExportFailure)}
      />
      <BackupImport soundNames={soundNames}>
        {chooseFile => (
          <PressableRow
            leading={<IconTile name="tray-arrow-down" tint="green" />}
            title={t('backup.import.title')}
            description={t('backup.import.description')}
            onPress={chooseFile}
          />
        )}
      </BackupImport>
    </Group>
  );
}
