import type { VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import type { Unsubscribe } from '@/lib/signal';
import type { Controller, ControllerContext } from '@/stores/controller';

export type PagesController = Controller & {
  bridge: VisiblePageBridge;
  showPushedPage: (pageId: number) => void;
  /** Fires when a touch or the idle return leaves the pushed page. */
  onPushedPageLeft: (listener: (pageId: number) => void) => Unsubscribe;
  /** Reloads the visible page and revalidates its images. */
  reloadPage: () => void;
};
export function createPagesController(_context: ControllerContext): PagesController {
  return { start: () => () => {}, bridge: { sendCommand: () => {}, onMessage: () => () => {} }, showPushedPage: () => {}, onPushedPageLeft: () => () => {}, reloadPage: () => {} };
}
/** Kiosk layer: the web views, the snapshot and the waiting states. */
export const PageLayer = (_props: { controller: PagesController }) => null;
