export { createSoundsController, type SoundsController } from './sounds-controller';
export { useSoundLibrary } from './use-sound-library';
