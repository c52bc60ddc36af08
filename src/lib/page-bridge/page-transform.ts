import type { Point, Rectangle, Size } from './geometry';

export const FIT_MODES = ['fit', 'fill', 'none'] as const;
type FitMode = (typeof FIT_MODES)[number];

export type PageLayout = {
  /** The design size that the owner set. A null dimension uses the detected one. */
  width: number | null;
  height: number | null;
  fitMode: FitMode;
  scale: number;
  /** Screen points, applied after the page is centred. */
  offsetX: number;
  offsetY: number;
};

/** Maps a design point (px, py) to the screen point (x + px * scale, y + py * scale). */
export type PageTransform = { x: number; y: number; scale: number; designSize: Size };

export function computePageTransform(layout: PageLayout, detectedSize: Size, viewport: Size): PageTransform {
  const designSize = { width: layout.width ?? detectedSize.width, height: layout.height ?? detectedSize.height };
  const ratios = [viewport.width / designSize.width, viewport.height / designSize.height];
  const baseScale = { fit: Math.min(...ratios), fill: Math.max(...ratios), none: 1 }[layout.fitMode];
  const scale = baseScale * layout.scale;
  return {
    x: (viewport.width - designSize.width * scale) / 2 + layout.offsetX,
    y: (viewport.height - designSize.height * scale) / 2 + layout.offsetY,
    scale,
    designSize,
  };
}

export function toDesignPoint(point: Point, { x, y, scale }: PageTransform): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function toDesignRectangle(rectangle: Rectangle, transform: PageTransform): Rectangle {
  const { scale } = transform;
  return { ...toDesignPoint(rectangle, transform), width: rectangle.width / scale, height: rectangle.height / scale };
}

export function toScreenRectangle(rectangle: Rectangle, { x, y, scale }: PageTransform): Rectangle {
  return { x: x + rectangle.x * scale, y: y + rectangle.y * scale, width: rectangle.width * scale, height: rectangle.height * scale };
}
