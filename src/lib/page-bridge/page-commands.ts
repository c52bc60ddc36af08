import type { Point, Rectangle, Size } from './geometry';
import type { PageLayout } from './page-transform';
import type { PressFeedback } from './press-feedback';

/** The settings that the page script applies. They can change while the page is loaded. */
export type PageConfiguration = {
  layout: PageLayout;
  /** The page's size according to the page feed. It takes precedence over detection. */
  feedSize: Size | null;
  pressFeedback: PressFeedback;
  /** The frame box that the owner picked, in design coordinates. It takes precedence over detection. */
  frameBox: Rectangle | null;
};

export type PageScriptOptions = {
  /** A random value for each load. The app accepts only messages that carry it. */
  token: string;
  serverOrigin: string;
  pageId: number;
  /** Fetches the page's images from the server again before `ready`, bypassing the cache. */
  revalidateImages: boolean;
  configuration: PageConfiguration;
};

/** A command from the app to the page script. */
export type PageCommand
  = | { type: 'configure'; configuration: PageConfiguration }
  /** A retained view is silent and holds no stream, iframe or refreshing image. A view starts as not retained. */
    | { type: 'setRetained'; isRetained: boolean }
  /** Shows `url` in the frame box nearest to the last press. The reply is `frameOpened` or `frameBoxMissing`. */
    | { type: 'openFrame'; url: string }
    | { type: 'closeFrame' }
  /** `point` is in screen coordinates. The reply is `elementPicked`. */
    | { type: 'pickElement'; purpose: 'control' | 'frameBox'; point: Point }
  /** The reply is `snapshot` or `snapshotFailed`. */
    | { type: 'captureSnapshot' }
  /** The reply is `pong`. */
    | { type: 'ping' };

/** The name of the global function that receives a `PageCommand` in the page. */
export const COMMAND_RECEIVER_NAME = '__sconceReceiveCommand';

export const MAX_SNAPSHOT_BYTES = 5_000_000;
