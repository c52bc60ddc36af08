import type { Controller, ControllerContext } from '@/stores/controller';

export type SoundsController = Controller & {
  hasSound: (soundId: number) => boolean;
  playAnnouncement: (soundId: number) => void;
  speakText: (text: string) => void;
  playPressSound: (soundId: number) => void;
  /** Deletes the files of imported sounds, for a reset. */
  deleteImportedFiles: () => void;
};
export function createSoundsController(_context: ControllerContext): SoundsController {
  return { start: () => () => {}, hasSound: () => false, playAnnouncement: () => {}, speakText: () => {}, playPressSound: () => {}, deleteImportedFiles: () => {} };
}
/** Built-in and imported sounds. */
export const useSoundLibrary = (): { id: number; name: string; durationMs: number; builtIn: boolean }[] => [];
