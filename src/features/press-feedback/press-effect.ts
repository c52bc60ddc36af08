import type { Point, Rectangle } from '@/lib/page-bridge/geometry';
import type { PressAnimation, PressKeyframes } from '@/lib/page-bridge/press-feedback';
import { PRESS_KEYFRAMES } from '@/lib/page-bridge/press-feedback';

type RoundedRectangle = { rectangle: Rectangle; cornerRadius: number };

/** A flash or ripple. `shape` is animated, is relative to `clip`, and is visible only inside it. */
export type PressEffect = { keyframes: PressKeyframes; clip: RoundedRectangle; shape: RoundedRectangle };

/** Returns the smallest circle around `center` that covers a rectangle of `width` and `height` at the origin. */
function getCoveringCircle(center: Point, { width, height }: Rectangle): RoundedRectangle {
  const radius = Math.hypot(Math.max(center.x, width - center.x), Math.max(center.y, height - center.y));
  return { rectangle: { x: center.x - radius, y: center.y - radius, width: 2 * radius, height: 2 * radius }, cornerRadius: radius };
}

/** Returns null for an `animation` that is not drawn on the overlay. */
export function createPressEffect(animation: PressAnimation, press: RoundedRectangle & { point: Point }): PressEffect | null {
  if (animation === 'none' || PRESS_KEYFRAMES[animation].target !== 'overlay')
    return null;
  const { rectangle, cornerRadius, point } = press;
  const shape = animation === 'ripple'
    ? getCoveringCircle({ x: point.x - rectangle.x, y: point.y - rectangle.y }, rectangle)
    : { rectangle: { ...rectangle, x: 0, y: 0 }, cornerRadius };
  return { keyframes: PRESS_KEYFRAMES[animation], clip: { rectangle, cornerRadius }, shape };
}
