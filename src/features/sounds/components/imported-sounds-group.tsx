import type { SoundAsset } from '../sound-library';
import type { SoundsController } from '../sounds-controller';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddRow, Button, EmptyState, Group, Notice, showToast } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';
import { importSounds } from '../import-sounds';
import { ImportedSoundRow } from './imported-sound-row';

export function ImportedSoundsGroup({ controller, sounds }: { controller: SoundsController; sounds: SoundAsset[] }) {
  const { t } = useTranslation();
  const context = useAppContext();
  const { mutate: startImport, reset: dismissResult, data: result, isPending, isError } = useMutation({
    mutationFn: (soundId: number | undefined) => importSounds(context, soundId),
    onSuccess: ({ importedCount, failures }) => {
      // The notice with the causes may be below the visible part of a long list.
      if (failures.length > 0)
        showToast(t('sounds.importFailure.toast'), 'error');
      else if (importedCount > 0)
        showToast(t('sounds.imported.success', { count: importedCount }));
    },
    onError: context.stores.logDeviceError,
  });
  const failureMessages = result?.failures.map(({ fileName, cause }) => t(`sounds.importFailure.${cause}`, { fileName })) ?? [];

  const importLabel = t('sounds.imported.import');
  const importNewSounds = () => startImport(undefined);
  const dismissButton = <Button label={t('common.dismiss')} variant="secondary" size="small" onPress={dismissResult} />;

  return (
    <View className="gap-3">
      <Group label={t('sounds.imported.label')} footer={t('sounds.imported.footer')} hasIconInset>
        {sounds.map(sound => (
          <ImportedSoundRow key={sound.id} controller={controller} sound={sound} isImporting={isPending} onChooseFile={() => startImport(sound.id)} />
        ))}
        {sounds.length > 0 && <AddRow title={importLabel} isLoading={isPending} onPress={importNewSounds} />}
        {sounds.length === 0 && (
          <EmptyState icon="music-note-plus" tint="orange" title={t('sounds.imported.emptyTitle')} description={t('sounds.imported.emptyDescription')}>
            <Button label={importLabel} icon="plus" variant="secondary" size="small" isLoading={isPending} onPress={importNewSounds} />
          </EmptyState>
        )}
      </Group>
      {failureMessages.length > 0 && (
        <Notice kind="error" title={t('sounds.importFailure.title', { count: failureMessages.length })} description={failureMessages.join('\n\n')}>
          {dismissButton}
        </Notice>
      )}
      {isError && (
        <Notice kind="error" title={t('sounds.importFailure.pickerTitle')} description={t('sounds.importFailure.pickerDescription')}>
          {dismissButton}
        </Notice>
      )}
    </View>
  );
}
