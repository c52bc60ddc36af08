import { i18n } from '@/lib/i18n';

/** `file` is null when a backup brought the sound without its file. */
export type SoundOption = { id: number; name: string; file: number | string | null };

/** What the section needs from the sounds feature. */
export type SoundChoices = {
  sounds: SoundOption[];
  previewSound: (soundId: number, onError: () => void) => void;
  stopPreview: () => void;
};

export function getSoundName(sounds: SoundOption[], soundId: number | null): string {
  if (soundId === null)
    return i18n.t('pressFeedback.sound.none');
  return sounds.find(sound => sound.id === soundId)?.name ?? i18n.t('pressFeedback.sound.missing', { id: soundId });
}
