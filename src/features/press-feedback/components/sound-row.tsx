import type { SoundChoices } from '../sound-choices';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Group, IconButton, PressableRow, Sheet, showToast } from '@/components/ui';
import { getSoundName } from '../sound-choices';

type SoundRowProps = {
  title: string;
  soundChoices: SoundChoices;
  soundId: number | null;
  onChange: (soundId: number | null) => void;
};

type SoundSheetProps = SoundRowProps & {
  onPreview: (soundId: number) => void;
  onClose: () => void;
};

/** The sheet stays open after a choice, so that sounds can be compared. */
function SoundSheet({ title, soundChoices, soundId, onChange, onPreview, onClose }: SoundSheetProps) {
  const { t } = useTranslation();
  const { sounds, stopPreview } = soundChoices;

  function getSelectionProps(optionId: number | null) {
    const isSelected = optionId === soundId;
    function selectSound(): void {
      onChange(optionId);
      if (optionId === null)
        stopPreview();
      else
        onPreview(optionId);
    }
    return { isSelected, accessory: isSelected ? 'check' : 'none', onPress: selectSound } as const;
  }

  return (
    <Sheet title={title} subtitle={t('pressFeedback.sound.pickerHelp')} isFullHeight onClose={onClose}>
      <ScrollView className="flex-1 rounded-2xl">
        <Group>
          <PressableRow title={t('pressFeedback.sound.none')} {...getSelectionProps(null)} />
          {sounds.map(({ id, name, file }) => (
            <PressableRow
              key={id}
              title={name}
              description={t(file === null ? 'pressFeedback.sound.fileMissing' : 'pressFeedback.sound.id', { id })}
              descriptionTone={file === null ? 'warning' : 'muted'}
              {...getSelectionProps(id)}
            />
          ))}
        </Group>
      </ScrollView>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

export function SoundRow(props: SoundRowProps) {
  const { t } = useTranslation();
  const { title, soundId, soundChoices: { sounds, previewSound, stopPreview } } = props;
  const [isChoosing, setIsChoosing] = useState(false);
  const soundName = getSoundName(sounds, soundId);

  useEffect(() => stopPreview, [stopPreview]);

  function playPreview(previewedId: number): void {
    previewSound(previewedId, () => showToast(t('pressFeedback.sound.previewFailed'), 'error'));
  }

  function closeSheet(): void {
    stopPreview();
    setIsChoosing(false);
  }

  return (
    <View className="flex-row items-center">
      {soundId !== null && (
        <View className="-mr-1 pl-4">
          <IconButton icon="play" label={t('pressFeedback.sound.play', { name: soundName })} hasBackground onPress={() => playPreview(soundId)} />
        </View>
      )}
      <View className="flex-1">
        <PressableRow title={title} description={soundName} onPress={() => setIsChoosing(true)} />
      </View>
      {isChoosing && <SoundSheet {...props} onPreview={playPreview} onClose={closeSheet} />}
    </View>
  );
}
