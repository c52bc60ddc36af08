import type { PageContext } from '../page-context';
import type { Point } from '@/lib/page-bridge/geometry';
import { toDesignPoint } from '@/lib/page-bridge/page-transform';
import { PRESS_KEYFRAMES, resolvePressFeedback } from '@/lib/page-bridge/press-feedback';
import { addWindowListener } from '../dom/window-listeners';
import { getScreenPoint } from '../layout/screen-geometry';
import { findControl, getElementId } from './find-control';
import { getRestingRectangle, playPressAnimation } from './press-animation';
import { recordPressListeners } from './press-listeners';
import { createTapRetargeter } from './retarget-tap';

/** Returns the radius in screen points. An element that only wraps an image takes the image's. */
function getCornerRadius(box: Element, scale: number): number {
  const { width, height } = getRestingRectangle(box);
  const radii = [box, ...(box.childElementCount === 1 ? box.children : [])].map((element) => {
    const radius = getComputedStyle(element).borderTopLeftRadius;
    return (Number.parseFloat(radius) || 0) * (radius.endsWith('%') ? width / 100 : scale);
  });
  return Math.min(Math.max(...radii), width / 2, height / 2);
}

/** Reports and animates each touch-down on a control. Returns a function that gets the design point of the last touch. */
export function observePresses({ pageId, postMessage, getConfiguration, getTransform }: PageContext): () => Point | null {
  let lastPoint: Point | null = null;
  recordPressListeners();
  const retargetTap = createTapRetargeter();

  addWindowListener('pointerdown', (event) => {
    const { target } = event;
    if (event.button !== 0 || !(target instanceof Element))
      return;
    const transform = getTransform();
    const point = getScreenPoint(event);
    lastPoint = toDesignPoint(point, transform);
    const control = findControl(target, transform);
    if (!control)
      return;

    const { box } = control;
    const elementId = getElementId(control, pageId, transform);
    const rectangle = getRestingRectangle(box);
    postMessage({ type: 'press', elementId, rectangle, cornerRadius: getCornerRadius(box, transform.scale), point });

    const { animation } = resolvePressFeedback(getConfiguration().pressFeedback, elementId);
    if (animation === 'shrink')
      retargetTap({ target, box, rectangle, point });
    if (animation !== 'none' && PRESS_KEYFRAMES[animation].target === 'element')
      playPressAnimation(box, PRESS_KEYFRAMES[animation]);
  });

  return () => lastPoint;
}
