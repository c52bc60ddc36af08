import type { PageTransform } from '@/lib/page-bridge/page-transform';
import { getArea, isSameRectangle } from '@/lib/page-bridge/geometry';
import { getAncestry, getPageElements, isOutOfFlow } from '../dom/elements';
import { getDesignRectangle, getRestingRectangle } from './press-animation';
import { hasPressHandler, mayHaveUnknownHandlers } from './press-listeners';

const NATIVE_CONTROL_SELECTOR = 'a[href],button,input,select,textarea,summary,img[usemap]';

/** Whether `element` covers under half of the page. A larger one is background. */
export function isSmallElement(element: Element, transform: PageTransform): boolean {
  return getArea(getDesignRectangle(element, transform)) < getArea(transform.designSize) / 2;
}

function hasPointerCursor(element: Element | null): boolean {
  return element !== null && getComputedStyle(element).cursor === 'pointer';
}

export function isInteractive(element: Element): boolean {
  // `cursor` is inherited, so it marks only the element that sets it.
  return element.matches(NATIVE_CONTROL_SELECTOR)
    || hasPressHandler(element)
    || (hasPointerCursor(element) && !hasPointerCursor(element.parentElement));
}

/** Whether the page's controls can be told from its other elements. Links say nothing about handlers that are unknown. */
function hasDetectableControls(transform: PageTransform): boolean {
  const ignoresNativeControls = mayHaveUnknownHandlers();
  return getPageElements().some(element => !(ignoresNativeControls && element.matches(NATIVE_CONTROL_SELECTOR))
    && isInteractive(element)
    && isSmallElement(element, transform));
}

/** An inline link takes no transform, and has no box of its own around a positioned child. */
function hasOwnBox(element: Element): boolean {
  return getComputedStyle(element).display !== 'inline' && getArea(getRestingRectangle(element)) > 0;
}

export type Control = {
  /** The element that handles the press. */
  element: Element;
  /** The element that shows it: `element` or a descendant. */
  box: Element;
};

/** Returns the control that a press on `target` operates, or null for the background and for labels. */
export function findControl(target: Element, transform: PageTransform): Control | null {
  const candidates = getAncestry(target).filter(element => isSmallElement(element, transform));
  const element = candidates.find(isInteractive)
    ?? (candidates.length === 0 || hasDetectableControls(transform) ? undefined : candidates.find(isOutOfFlow) ?? candidates[0]);
  if (!element)
    return null;
  const box = candidates.slice(0, candidates.indexOf(element) + 1).reverse().find(hasOwnBox) ?? target;
  return isSmallElement(box, transform) ? { element, box } : null;
}

/** Returns the `id` of the control or of an element that has its rectangle, else a key such as `101:40,120,200x96`. */
export function getElementId({ element, box }: Control, pageId: number, transform: PageTransform): string {
  const rectangle = getDesignRectangle(box, transform);
  const markupId = element.id || [...getAncestry(box), ...box.querySelectorAll('[id]')]
    .find(candidate => candidate.id && isSameRectangle(getDesignRectangle(candidate, transform), rectangle))
    ?.id;
  const { x, y, width, height } = rectangle;
  return markupId || `${pageId}:${Math.round(x)},${Math.round(y)},${Math.round(width)}x${Math.round(height)}`;
}
