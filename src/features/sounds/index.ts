export { SoundsSection } from './components/sounds-section';
export { createSoundsController, type SoundsController } from './sounds-controller';
export { useSoundLibrary } from './use-sound-library';
export { useSoundsSummary } from './use-sounds-summary';
