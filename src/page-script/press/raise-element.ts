import { getCenter, intersectRectangles } from '@/lib/page-bridge/geometry';
import { getPageElements } from '../dom/elements';
import { observeMutations } from '../dom/mutations';
import { MAX_Z_INDEX } from '../dom/style-sheet';
import { getPageElementsAt, getScreenRectangle } from '../layout/screen-geometry';

/** Whether another element may be drawn over `element`. One that hit testing cannot find counts as drawn over it. */
function mayBeCovered(element: Element): boolean {
  const rectangle = getScreenRectangle(element);
  return getPageElements().some((other) => {
    const overlap = intersectRectangles(rectangle, getScreenRectangle(other));
    if (!overlap || element.contains(other) || other.contains(element))
      return false;
    const stack = getPageElementsAt(getCenter(overlap));
    return !stack.includes(element) || stack.indexOf(other) < stack.indexOf(element);
  });
}

/**
 * Paints `element` last for `durationMs`, unless that would hide another element. When a transform animation starts,
 * Chromium rasterizes everything that is painted after its target again, which delays the first frame.
 */
export function raiseElement(element: Element, durationMs: number): void {
  if (mayBeCovered(element))
    return;
  const animation = element.animate({ zIndex: [MAX_Z_INDEX, MAX_Z_INDEX] }, durationMs);
  // The press may open a popup over the element.
  const unsubscribe = observeMutations(() => animation.finish());
  animation.onfinish = unsubscribe;
}
