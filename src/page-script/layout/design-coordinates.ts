import type { PageTransform } from '@/lib/page-bridge/page-transform';
import { toDesignPoint, toDesignRectangle, toScreenRectangle } from '@/lib/page-bridge/page-transform';
import { getNumberGetter, getScreenRectangle } from './screen-geometry';

const COORDINATE_AXES = { clientX: 'x', clientY: 'y', pageX: 'x', pageY: 'y', x: 'x', y: 'y' } as const;

function convertEventCoordinates(prototype: object, getTransform: () => PageTransform): void {
  for (const [name, axis] of Object.entries(COORDINATE_AXES).filter(([name]) => name in prototype)) {
    const getScreenValue = getNumberGetter(prototype, name);
    Object.defineProperty(prototype, name, {
      configurable: true,
      get(this: object) {
        return toDesignPoint({ x: 0, y: 0, [axis]: getScreenValue(this) }, getTransform())[axis];
      },
    });
  }
}

/**
 * Makes the page's scripts measure in design coordinates, as they would on an unscaled page. Otherwise a popup that is
 * placed at the pointer, beside an element or in the middle of the window appears elsewhere.
 */
export function exposeDesignCoordinates(getTransform: () => PageTransform): void {
  convertEventCoordinates(MouseEvent.prototype, getTransform);
  if ('Touch' in window)
    convertEventCoordinates(Touch.prototype, getTransform);

  Element.prototype.getBoundingClientRect = function () {
    return DOMRect.fromRect(toDesignRectangle(getScreenRectangle(this), getTransform()));
  };

  const { elementFromPoint } = Document.prototype;
  document.elementFromPoint = (x, y) => {
    const screenPoint = toScreenRectangle({ x, y, width: 0, height: 0 }, getTransform());
    return elementFromPoint.call(document, screenPoint.x, screenPoint.y);
  };

  Object.defineProperty(window, 'innerWidth', { get: () => getTransform().designSize.width });
  Object.defineProperty(window, 'innerHeight', { get: () => getTransform().designSize.height });
}
