import type { ReactNode } from 'react';
import type { SoundName } from '../hooks/use-change-formatters';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';
import { pickBackup } from '../read-backup';
import { ImportSheet } from './import-sheet';

type BackupImportProps = {
  soundNames: SoundName[];
  /** Renders the control that starts an import. */
  children: (chooseFile: () => void) => ReactNode;
};

/** Picks a backup file, and shows its preview or why it cannot be imported. */
export function BackupImport({ soundNames, children }: BackupImportProps) {
  const { t } = useTranslation();
  const { platform } = useAppContext();
  const { data: picked, isError, isPending, mutate, reset } = useMutation({ mutationFn: () => pickBackup(platform) });
  // iOS rejects a second picker while the first is open.
  const chooseFile = () => !isPending && mutate();
  const failure = picked && 'failure' in picked ? picked.failure : null;
  const cause = isError ? 'unreadable' : failure?.cause;

  return (
    <>
      {children(chooseFile)}
      {picked && 'backup' in picked && <ImportSheet fileName={picked.fileName} backup={picked.backup} soundNames={soundNames} onClose={reset} />}
      {cause && (
        <Sheet title={t('backup.failures.title')} onClose={reset}>
          <Notice
            kind="error"
            title={t(`backup.failures.${cause}.title`, { fileName: picked?.fileName })}
            description={t(`backup.failures.${cause}.description`, { path: failure?.path })}
          />
          <Button label={t('backup.failures.chooseAnother')} onPress={chooseFile} />
        </Sheet>
      )}
    </>
  );
}
