export { DimmingOverlay } from './components/dimming-overlay';
export { DimmingSection } from './components/dimming-section';
export { createDimmingController, type DimmingController } from './dimming-controller';
export { useDimmingSummary } from './hooks/use-dimming-summary';
