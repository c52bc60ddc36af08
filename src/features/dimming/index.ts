import type { Controller, ControllerContext } from '@/stores/controller';

export type DimmingController = Controller & { handlePagePush: () => void };
export function createDimmingController(_context: ControllerContext): DimmingController {
  return { start: () => () => {}, handlePagePush: () => {} };
}
/** Kiosk layer: the black overlay, which also takes the waking touch. */
export const DimmingOverlay = (_props: { controller: DimmingController }) => null;
