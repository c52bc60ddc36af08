import type { SoundAsset } from '../sound-library';
import { useMemo } from 'react';
import { useAppContext, useSettings } from '@/stores/app-context';
import { listSounds } from '../sound-library';

/** Returns the built-in and imported sounds, ordered by ID. */
export function useSoundLibrary(): SoundAsset[] {
  const { fileSystem } = useAppContext().platform;
  const importedSounds = useSettings(settings => settings.sounds.imported);
  return useMemo(() => listSounds(importedSounds, fileSystem), [importedSounds, fileSystem]);
}
