import type { Size } from '@/lib/page-bridge/geometry';
import type { PageLayout } from '@/lib/page-bridge/page-transform';

export type ConnectionState = 'idle' | 'connecting' | 'connected' | 'reconnecting' | 'authFailed';

/** State that several features share and that ends with the process. */
export type SessionState = {
  connectionState: ConnectionState;
  /** Epoch milliseconds of the last touch-down anywhere in the app. */
  lastTouchAt: number;
  /** The PIN prompt or Settings covers the kiosk. */
  isOverlayOpen: boolean;
  /** The owner is picking an element or adjusting the display on the page. Page pushes wait meanwhile. */
  isCapturingPage: boolean;
  /** The live page on the screen. Null while a snapshot or a waiting state is shown. */
  visiblePage: { pageId: number; detectedSize: Size } | null;
  /** An unsaved layout that the page shows instead of the stored one. */
  layoutDraft: PageLayout | null;
};

export const INITIAL_SESSION_STATE: SessionState = {
  connectionState: 'idle',
  lastTouchAt: 0,
  isOverlayOpen: false,
  isCapturingPage: false,
  visiblePage: null,
  layoutDraft: null,
};
