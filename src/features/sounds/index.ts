export { SoundsSection } from './components/sounds-section';
export { useSoundLibrary } from './hooks/use-sound-library';
export { useSoundsSummary } from './hooks/use-sounds-summary';
export { createSoundsController, type SoundsController } from './sounds-controller';
