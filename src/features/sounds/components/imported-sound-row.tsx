import type { SoundAsset } from '../sound-library';
import type { SoundsController } from '../sounds-controller';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, IconTile, Text } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';
import { hasFile } from '../sound-library';
import { DeleteSoundSheet } from './delete-sound-sheet';
import { RenameSoundSheet } from './rename-sound-sheet';
import { SoundRow } from './sound-row';

type ImportedSoundRowProps = {
  controller: SoundsController;
  sound: SoundAsset;
  isImporting: boolean;
  onChooseFile: () => void;
};

export function ImportedSoundRow({ controller, sound, isImporting, onChooseFile }: ImportedSoundRowProps) {
  const { t } = useTranslation();
  const { fileSystem } = useAppContext().platform;
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, name } = sound;

  const editButtons = (
    <View className="flex-row px-1">
      <IconButton icon="pencil-outline" label={t('sounds.row.rename', { name })} onPress={() => setOpenSheet('rename')} />
      <IconButton icon="trash-can-outline" label={t('sounds.row.delete', { name })} onPress={() => setOpenSheet('delete')} />
    </View>
  );

  const missingFileRow = (
    <View className="flex-row items-start py-2 pl-4">
      <View className="py-1"><IconTile name="file-alert-outline" tint="amber" /></View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2 pl-3">
        <View className="min-h-11 shrink grow basis-40 justify-center">
          <Text variant="row">{name}</Text>
          <Text variant="help" tone="warning">{t('sounds.row.missingDetails', { id })}</Text>
        </View>
        <Button
          label={t('sounds.row.chooseFile')}
          accessibilityLabel={t('sounds.row.chooseFileFor', { name })}
          variant="secondary"
          size="small"
          isDisabled={isImporting}
          onPress={onChooseFile}
        />
      </View>
      {editButtons}
    </View>
  );

  return (
    <>
      {hasFile(sound, fileSystem) ? <SoundRow controller={controller} sound={sound}>{editButtons}</SoundRow> : missingFileRow}
      {openSheet === 'rename' && <RenameSoundSheet sound={sound} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteSoundSheet sound={sound} onClose={closeSheet} />}
    </>
  );
}
