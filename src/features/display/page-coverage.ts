import type { Rectangle, Size } from '@/lib/page-bridge/geometry';
import type { PageTransform } from '@/lib/page-bridge/page-transform';
import { getArea, intersectRectangles } from '@/lib/page-bridge/geometry';
import { toScreenRectangle } from '@/lib/page-bridge/page-transform';

/** Absorbs the floating-point error of a page that fits exactly. */
const FRACTION_TOLERANCE = 1e-6;

export function getPageRectangle(transform: PageTransform): Rectangle {
  return toScreenRectangle({ x: 0, y: 0, ...transform.designSize }, transform);
}

/** Returns the share of the page's area that is on the screen, in whole percent. Only an uncropped page gives 100, and only an invisible one 0. */
export function getVisiblePercent(pageRectangle: Rectangle, screenSize: Size): number {
  const visiblePart = intersectRectangles(pageRectangle, { x: 0, y: 0, width: screenSize.width, height: screenSize.height });
  if (!visiblePart)
    return 0;
  return Math.max(1, Math.floor((getArea(visiblePart) / getArea(pageRectangle) + FRACTION_TOLERANCE) * 100));
}
