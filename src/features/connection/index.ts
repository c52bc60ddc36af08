export type { ConnectionController } from './connection-controller';
export { createConnectionController } from './connection-controller';
/** Kiosk layer. */
export const ConnectionDot = () => null;
/** Beside the Settings title. */
export const ConnectionBadge = () => null;
/** Above the section list: authFailed or a missing secret. */
export const ConnectionBanner = (_props: { onPress: () => void }) => null;
