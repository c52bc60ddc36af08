import type { Rectangle } from '@/lib/page-bridge/geometry';
import type { PageTransform } from '@/lib/page-bridge/page-transform';
import { getCenter, intersectRectangles, isSameRectangle, subtractRectangle } from '@/lib/page-bridge/geometry';
import { toScreenRectangle } from '@/lib/page-bridge/page-transform';
import { getAncestry, getPageElements, hasBackgroundColor, hasBackgroundImage } from '../dom/elements';
import { getPageElementsAt } from '../layout/screen-geometry';
import { isInteractive, isSmallElement } from '../press/find-control';
import { getDesignRectangle } from '../press/press-animation';

function isVisibleControl(element: Element, transform: PageTransform): boolean {
  const isPainted = element instanceof HTMLImageElement || hasBackgroundColor(element) || hasBackgroundImage(element);
  return isPainted
    && isSmallElement(element, transform)
    && [...getAncestry(element), ...element.querySelectorAll('*')].some(relative => isInteractive(relative) && isSmallElement(relative, transform));
}

/** Returns the design rectangles of the popups and buttons that the page draws on top of `box`. */
function findControlsAbove(box: Rectangle, transform: PageTransform): Rectangle[] {
  const entries = getPageElements().map(element => ({ element, rectangle: getDesignRectangle(element, transform) }));
  const boxElements = entries.filter(({ rectangle }) => isSameRectangle(rectangle, box)).map(({ element }) => element);
  return entries.flatMap(({ element, rectangle }) => {
    const overlap = intersectRectangles(rectangle, box);
    if (!overlap || boxElements.some(boxElement => element.contains(boxElement)) || !isVisibleControl(element, transform))
      return [];
    const [topElement = null] = getPageElementsAt(getCenter(toScreenRectangle(overlap, transform)));
    return element.contains(topElement) ? [overlap] : [];
  });
}

/** The inline frame lies above the whole page. Returns the `clip-path` that keeps it inside the page and off its controls. */
export function createFrameClipPath(box: Rectangle, transform: PageTransform): string {
  const boxInPage = intersectRectangles(box, { x: 0, y: 0, ...transform.designSize });
  const visibleParts = findControlsAbove(box, transform).reduce(
    (parts, cutout) => parts.flatMap(part => subtractRectangle(part, cutout)),
    boxInPage ? [boxInPage] : [],
  );
  if (visibleParts.some(part => isSameRectangle(part, box)))
    return 'none';
  const outlines = visibleParts.map(({ x, y, width, height }) => `M${x - box.x} ${y - box.y}h${width}v${height}h${-width}z`);
  return `path("${outlines.join('') || 'M0 0z'}")`;
}
