import type { ControllerContext } from '@/stores/controller';
import type { Settings } from '@/stores/settings-schema';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { deleteSoundFile } from './sound-files';

export type SoundUsage = {
  isDefaultPressSound: boolean;
  /** The elements whose override plays the sound. */
  elementIds: string[];
  /** What these uses play after the sound's deletion. Null means no sound. */
  replacementSoundId: number | null;
};

export function getSoundUsage({ defaultSoundId, overrides }: Settings['pressFeedback'], soundId: number): SoundUsage {
  const isDefaultPressSound = defaultSoundId === soundId;
  return {
    isDefaultPressSound,
    elementIds: overrides.filter(override => override.soundId === soundId).map(override => override.elementId),
    replacementSoundId: isDefaultPressSound ? DEFAULT_SETTINGS.pressFeedback.defaultSoundId : defaultSoundId,
  };
}

/** Deletes an imported sound and its file, and points its uses at the replacement. */
export function deleteSound(context: ControllerContext, soundId: number): void {
  const { sounds, pressFeedback } = context.stores.settings.getState();
  const { replacementSoundId } = getSoundUsage(pressFeedback, soundId);
  const replaceSoundId = (id: number | null) => id === soundId ? replacementSoundId : id;

  context.stores.settings.setState({
    sounds: { ...sounds, imported: sounds.imported.filter(sound => sound.id !== soundId) },
    pressFeedback: {
      ...pressFeedback,
      defaultSoundId: replaceSoundId(pressFeedback.defaultSoundId),
      overrides: pressFeedback.overrides.map(override => ({ ...override, soundId: replaceSoundId(override.soundId) })),
    },
  });
  deleteSoundFile(context, sounds.imported.find(sound => sound.id === soundId)?.fileUri ?? null);
}

export function renameSound({ stores }: ControllerContext, soundId: number, name: string): void {
  const { imported } = stores.settings.getState().sounds;
  stores.updateSettings('sounds', { imported: imported.map(sound => sound.id === soundId ? { ...sound, name } : sound) });
}
