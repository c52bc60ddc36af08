import type { ImportFailureCause, StoredFile } from './sound-files';
import type { PickedFile } from '@/platform/platform-services';
import type { ControllerContext } from '@/stores/controller';
import { deleteSoundFile, storeSoundFile } from './sound-files';
import { createSoundName } from './sound-name';

export type ImportResult = {
  importedCount: number;
  failures: { fileName: string; cause: ImportFailureCause }[];
};

function addSound({ stores }: ControllerContext, file: PickedFile, storedFile: StoredFile): void {
  const { imported, nextSoundId } = stores.settings.getState().sounds;
  // An invalid stored `nextSoundId` falls back to its default, which may be taken.
  const id = Math.max(nextSoundId, ...imported.map(sound => sound.id + 1));
  stores.updateSettings('sounds', { imported: [...imported, { id, name: createSoundName(file.name), ...storedFile }], nextSoundId: id + 1 });
}

function replaceSoundFile(context: ControllerContext, soundId: number, storedFile: StoredFile): void {
  const { imported } = context.stores.settings.getState().sounds;
  const previousSound = imported.find(sound => sound.id === soundId);
  context.stores.updateSettings('sounds', { imported: imported.map(sound => sound === previousSound ? { ...sound, ...storedFile } : sound) });
  // When the sound was deleted during the import, the new file is the unused one.
  deleteSoundFile(context, (previousSound ?? storedFile).fileUri);
}

/**
 * Imports the files that the owner picks, in order. With `soundId`, one file is picked for that existing sound.
 * Rejects when the picker fails.
 */
export async function importSounds(context: ControllerContext, soundId?: number): Promise<ImportResult> {
  const files = await context.platform.documentPicker.pickFiles({ mimeType: 'audio/*', multiple: soundId === undefined });
  const failures: ImportResult['failures'] = [];
  for (const file of files) {
    const result = await storeSoundFile(context, file);
    if (typeof result === 'string')
      failures.push({ fileName: file.name, cause: result });
    else if (soundId === undefined)
      addSound(context, file, result);
    else
      replaceSoundFile(context, soundId, result);
  }
  return { importedCount: files.length - failures.length, failures };
}
