import type { Buffer } from 'node:buffer';
import type { Point, Size } from '@/lib/page-bridge/geometry';

/** What the tests need from a browser engine. Points are in screen coordinates. */
export type BrowserDriver = {
  /** Starts loading `url`, and may resolve before the document exists. */
  navigate: (url: string) => Promise<void>;
  /** Evaluates the expression `source` in the page, and awaits its value. */
  evaluate: (source: string) => Promise<unknown>;
  pressPointer: (point: Point) => Promise<void>;
  releasePointer: () => Promise<void>;
  setViewportSize: (size: Size) => Promise<void>;
  /** Returns a PNG of the viewport. */
  captureScreenshot: () => Promise<Buffer>;
  close: () => Promise<void>;
};
