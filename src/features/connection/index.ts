import type { VariableFeed } from '@/lib/indigo/variable-feed';
import type { Controller, ControllerContext } from '@/stores/controller';

export type ConnectionController = Controller & { variableFeed: VariableFeed; reconnect: () => void };
export function createConnectionController(_context: ControllerContext): ConnectionController {
  return { start: () => () => {}, reconnect: () => {}, variableFeed: { onEvent: () => () => {}, getVariable: () => undefined, writeVariable: () => false } };
}
/** Kiosk layer. */
export const ConnectionDot = () => null;
/** Beside the Settings title. */
export const ConnectionBadge = () => null;
/** Above the section list: authFailed or a missing secret. */
export const ConnectionBanner = (_props: { onPress: () => void }) => null;
