export { ConnectionBadge } from './components/connection-badge';
export { ConnectionBanner } from './components/connection-banner';
export { ConnectionDot } from './components/connection-dot';
export { ConnectionForm } from './components/connection-form';
export { ConnectionSection } from './components/connection-section';
export { type ConnectionController, createConnectionController } from './connection-controller';
export { useServerLabel } from './hooks/use-server-label';
