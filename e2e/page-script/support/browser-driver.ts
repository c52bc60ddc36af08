import type { Buffer } from 'node:buffer';
import type { Point, Size } from '@/lib/page-bridge/geometry';

/** What the tests need from a browser engine. Points are in screen coordinates. */
export type BrowserDriver = {
  /** Resolves when the document of `url` has replaced the previous one. It may still be loading. */
  navigate: (url: string) => Promise<void>;
  /** Evaluates the expression `source` in the page, and awaits its value. */
  evaluate: (source: string) => Promise<unknown>;
  pressPointer: (point: Point) => Promise<void>;
  releasePointer: () => Promise<void>;
  setViewportSize: (size: Size) => Promise<void>;
  /** Returns a PNG of the viewport, rendered after the call. */
  captureScreenshot: () => Promise<Buffer>;
  close: () => Promise<void>;
};
