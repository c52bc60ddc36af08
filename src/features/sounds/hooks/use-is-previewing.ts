import type { SoundsController } from '../sounds-controller';
import { useStore } from 'zustand';

/** A null `soundId` asks about the speech preview. */
export function useIsPreviewing(controller: SoundsController, soundId: number | null): boolean {
  return useStore(controller.playbackStore, ({ playback }) => playback?.purpose === 'preview' && playback.soundId === soundId);
}
