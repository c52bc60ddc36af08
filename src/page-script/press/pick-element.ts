import type { PageContext } from '../page-context';
import type { Control } from './find-control';
import type { PageCommand } from '@/lib/page-bridge/page-commands';
import { toDesignRectangle } from '@/lib/page-bridge/page-transform';
import { getAncestry, isOutOfFlow } from '../dom/elements';
import { getPageElementsAt } from '../layout/screen-geometry';
import { findControl, getElementId } from './find-control';
import { getRestingRectangle } from './press-animation';

/** Prefers an image, so that a caption on top of the camera picture does not become the box. */
function findFrameBox(elements: Element[]): Control | null {
  const box = elements.find(element => element.matches('img,iframe,video')) ?? getAncestry(elements[0] ?? null).find(isOutOfFlow);
  return box ? { element: box, box } : null;
}

/** Reports the element at `point`. It dispatches no event, so no action runs. */
export function pickElement({ purpose, point }: Extract<PageCommand, { type: 'pickElement' }>, context: PageContext): void {
  const transform = context.getTransform();
  const elements = getPageElementsAt(point);
  const control = purpose === 'frameBox' ? findFrameBox(elements) : elements[0] && findControl(elements[0], transform);
  if (!control) {
    context.postMessage({ type: 'elementPicked', element: null });
    return;
  }
  const screenRectangle = getRestingRectangle(control.box);
  const designRectangle = toDesignRectangle(screenRectangle, transform);
  const elementId = getElementId(control, context.pageId, transform);
  context.postMessage({ type: 'elementPicked', element: { elementId, screenRectangle, designRectangle } });
}
