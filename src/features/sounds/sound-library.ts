import type { FileSystem, SoundSource } from '@/platform/platform-services';
import type { ImportedSound } from '@/stores/settings-schema';
import { i18n } from '@/lib/i18n';
import { BUILT_IN_SOUNDS } from './built-in-sounds';

export type SoundAsset = {
  id: number;
  name: string;
  durationMs: number;
  builtIn: boolean;
  /** Null when a backup brought the sound without its file. */
  file: SoundSource['file'] | null;
};

const BUILT_IN_ASSETS: SoundAsset[] = BUILT_IN_SOUNDS.map(({ key, ...sound }) => ({ ...sound, name: i18n.t(`sounds.names.${key}`), builtIn: true }));

/** Returns the built-in sounds followed by `importedSounds`, ordered by ID. */
export function listSounds(importedSounds: ImportedSound[], fileSystem: FileSystem): SoundAsset[] {
  const importedAssets = importedSounds.map(({ fileUri, ...sound }) => ({
    ...sound,
    builtIn: false,
    file: fileUri === null ? null : fileSystem.getDocumentUri(fileUri),
  }));
  return [...BUILT_IN_ASSETS, ...importedAssets].sort((first, second) => first.id - second.id);
}

export function hasFile(sound: SoundAsset, fileSystem: FileSystem): sound is SoundAsset & SoundSource {
  return typeof sound.file === 'string' ? fileSystem.getSize(sound.file) !== null : sound.file !== null;
}
