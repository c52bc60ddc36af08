import type { Backup } from './backup-schema';
import type { Settings } from '@/stores/settings-schema';

export type SoundMove = { name: string; previousId: number; id: number };

type SoundSettings = Settings['sounds'];
type BackupSound = Backup['settings']['sounds']['imported'][number];

/** A renamed sound keeps its duration, and a sound with a replaced file keeps its name. */
function isSameSound(first: BackupSound, second: BackupSound): boolean {
  return first.id === second.id && (first.name === second.name || first.durationMs === second.durationMs);
}

/**
 * Gives every sound of the backup its ID and name, with this device's file where it has one.
 * No file is lost: a different local sound that has one of those IDs moves to a new ID.
 */
export function mergeSounds(local: SoundSettings, backup: Backup['settings']['sounds']): { sounds: SoundSettings; soundMoves: SoundMove[] } {
  const firstFreeId = Math.max(local.nextSoundId, backup.nextSoundId, ...[...local.imported, ...backup.imported].map(sound => sound.id + 1));
  const backupIds = backup.imported.map(sound => sound.id);

  const restoredSounds = backup.imported.map((sound) => {
    const localSound = local.imported.find(candidate => isSameSound(candidate, sound));
    return localSound ? { ...localSound, name: sound.name } : { ...sound, fileUri: null };
  });
  const unaffectedSounds = local.imported.filter(sound => !backupIds.includes(sound.id));
  const displacedSounds = local.imported.filter(sound =>
    sound.fileUri !== null && backupIds.includes(sound.id) && !backup.imported.some(candidate => isSameSound(candidate, sound)));
  const movedSounds = displacedSounds.map((sound, index) => ({ ...sound, id: firstFreeId + index }));

  return {
    sounds: {
      ...backup,
      imported: [...restoredSounds, ...unaffectedSounds, ...movedSounds].sort((first, second) => first.id - second.id),
      nextSoundId: firstFreeId + movedSounds.length,
    },
    soundMoves: displacedSounds.map(({ name, id }, index) => ({ name, previousId: id, id: firstFreeId + index })),
  };
}
