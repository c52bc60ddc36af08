import type { Rectangle } from '@/lib/page-bridge/geometry';
import type { PageTransform } from '@/lib/page-bridge/page-transform';
import type { PressKeyframes } from '@/lib/page-bridge/press-feedback';
import { toDesignRectangle } from '@/lib/page-bridge/page-transform';
import { getScreenRectangle } from '../layout/screen-geometry';
import { raiseElement } from './raise-element';

let runningAnimation: Animation | null = null;

/** Replaces the running press animation, if any. */
export function playPressAnimation(element: Element, { durationMs, offsets, scales }: PressKeyframes): void {
  runningAnimation?.cancel();
  if (matchMedia('(prefers-reduced-motion: reduce)').matches)
    return;
  const ownTransform = getComputedStyle(element).transform.replace('none', '');
  raiseElement(element, durationMs);
  const animation = element.animate(
    { offset: offsets, transform: scales.map(scale => `${ownTransform} scale(${scale})`), easing: 'ease-out' },
    durationMs,
  );
  animation.onfinish = () => {
    if (runningAnimation === animation)
      runningAnimation = null;
  };
  runningAnimation = animation;
}

/** Returns the screen rectangle that `element` has without the press animation. */
export function getRestingRectangle(element: Element): Rectangle {
  const effect = runningAnimation?.effect;
  if (!(effect instanceof KeyframeEffect) || !effect.target?.contains(element))
    return getScreenRectangle(element);
  const { target } = effect;
  effect.target = null;
  const rectangle = getScreenRectangle(element);
  effect.target = target;
  return rectangle;
}

/** Returns the resting rectangle of `element` in design coordinates. */
export function getDesignRectangle(element: Element, transform: PageTransform): Rectangle {
  return toDesignRectangle(getRestingRectangle(element), transform);
}
