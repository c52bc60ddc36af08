export { PinPrompt } from './components/pin-prompt';
export { PinRecoveryForm } from './components/pin-recovery-form';
export { PinSuggestion } from './components/pin-suggestion';
export { SecuritySection } from './components/security-section';
export { SetPinButton } from './components/set-pin-button';
export { UnreadablePin } from './components/unreadable-pin';
export { useLockoutSeconds } from './hooks/use-lockout-seconds';
export { useSecuritySummary } from './hooks/use-security-summary';
export { loadPinStatus, type PinStatus } from './pin';
