export { DisplaySection } from './components/display-section';
export { createDisplayController } from './display-controller';
export { useDisplaySummary } from './hooks/use-display-summary';
