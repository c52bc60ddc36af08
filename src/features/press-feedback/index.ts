import type { VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import type { Controller, ControllerContext } from '@/stores/controller';

export type PressFeedbackController = Controller;
export function createPressFeedbackController(
  _context: ControllerContext,
  _dependencies: { bridge: VisiblePageBridge; playSound: (soundId: number) => void },
): PressFeedbackController {
  return { start: () => () => {} };
}
/** Kiosk layer: flash and ripple. */
export const PressOverlay = (_props: { controller: PressFeedbackController }) => null;
