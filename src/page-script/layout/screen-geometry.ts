import type { Point, Rectangle, Size } from '@/lib/page-bridge/geometry';

// These are captured before design-coordinates.ts redefines them for the page.
const { getBoundingClientRect } = Element.prototype;
const { elementsFromPoint } = Document.prototype;
const getClientX = getNumberGetter(MouseEvent.prototype, 'clientX');
const getClientY = getNumberGetter(MouseEvent.prototype, 'clientY');
const getInnerWidth = getNumberGetter(window, 'innerWidth');
const getInnerHeight = getNumberGetter(window, 'innerHeight');

/** Returns a function that reads the property `name` as `owner` defines or inherits it now. */
export function getNumberGetter(owner: object, name: string): (instance: object) => number {
  const descriptor = Object.getOwnPropertyDescriptor(owner, name);
  // WebKit defines `pageX` and `pageY` on UIEvent.
  if (!descriptor)
    return getNumberGetter(Object.getPrototypeOf(owner), name);
  return instance => descriptor.get ? descriptor.get.call(instance) : descriptor.value;
}

export function getViewportSize(): Size {
  // A view that has no layout yet reports 0, which would make the scale 0.
  return { width: Math.max(1, getInnerWidth(window)), height: Math.max(1, getInnerHeight(window)) };
}

export function getScreenPoint(event: MouseEvent): Point {
  return { x: getClientX(event), y: getClientY(event) };
}

export function getScreenRectangle(element: Element): Rectangle {
  const { x, y, width, height } = getBoundingClientRect.call(element);
  return { x, y, width, height };
}

/** Returns the elements inside `body` at the screen `point`, topmost first. */
export function getPageElementsAt(point: Point): Element[] {
  return elementsFromPoint.call(document, point.x, point.y).filter(element => element.matches('body *'));
}
