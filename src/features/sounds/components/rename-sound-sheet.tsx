import type { SoundAsset } from '../sound-library';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';
import { SETTING_RANGES, settingsSchema } from '@/stores/settings-schema';
import { renameSound } from '../edit-sounds';

const nameSchema = settingsSchema.shape.sounds.shape.imported.element.shape.name;

export function RenameSoundSheet({ sound, onClose }: { sound: SoundAsset; onClose: () => void }) {
  const { t } = useTranslation();
  const context = useAppContext();
  const [text, setText] = useState(sound.name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = text.trim();
  const isValid = nameSchema.safeParse(name).success;
  // An empty field is a normal step of retyping, so it is only an error on submit.
  const showsError = !isValid && (wasSubmitted || name !== '');

  function saveName(): void {
    setWasSubmitted(true);
    if (!isValid)
      return;
    renameSound(context, sound.id, name);
    onClose();
  }

  return (
    <Sheet title={t('sounds.rename.title')} hasDraft={text !== sound.name} onClose={onClose}>
      <TextField
        label={t('sounds.rename.name')}
        value={text}
        help={t('sounds.rename.help', { id: sound.id })}
        error={showsError ? t('sounds.rename.invalid', SETTING_RANGES.soundNameLength) : undefined}
        autoCapitalize="sentences"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <Button label={t('common.save')} onPress={saveName} />
    </Sheet>
  );
}
