export { PressFeedbackSection } from './components/press-feedback-section';
export { PressOverlay } from './components/press-overlay';
export { usePressFeedbackSummary } from './hooks/use-press-feedback-summary';
export { createPressFeedbackController, type PressFeedbackController } from './press-feedback-controller';
