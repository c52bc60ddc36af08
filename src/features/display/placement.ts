import type { Point } from '@/lib/page-bridge/geometry';
import type { PageLayout } from '@/lib/page-bridge/page-transform';
import { clamp } from '@/lib/clamp';
import { SETTING_RANGES } from '@/stores/settings-schema';
import { roundScale } from './scale';

/** The part of the layout that dragging and pinching change. */
export type Placement = Pick<PageLayout, 'scale' | 'offsetX' | 'offsetY'>;

export const CENTERED_PLACEMENT: Placement = { scale: 1, offsetX: 0, offsetY: 0 };

function clampOffset(offset: number): number {
  return clamp(offset, SETTING_RANGES.offset.min, SETTING_RANGES.offset.max);
}

export function movePlacement({ scale, offsetX, offsetY }: Placement, delta: Point): Placement {
  return { scale, offsetX: clampOffset(offsetX + delta.x), offsetY: clampOffset(offsetY + delta.y) };
}

/** Sets the scale and keeps the page fixed at `focalPoint`, which is relative to the centre of the screen. */
export function scalePlacement(placement: Placement, requestedScale: number, focalPoint: Point): Placement {
  const scale = clamp(requestedScale, SETTING_RANGES.scale.min, SETTING_RANGES.scale.max);
  const ratio = scale / placement.scale;
  return {
    scale,
    offsetX: clampOffset(focalPoint.x + (placement.offsetX - focalPoint.x) * ratio),
    offsetY: clampOffset(focalPoint.y + (placement.offsetY - focalPoint.y) * ratio),
  };
}

/** Rounds to the stored precision. A gesture accumulates unrounded values, or its small steps would be lost. */
export function roundPlacement({ scale, offsetX, offsetY }: Placement): Placement {
  return { scale: roundScale(scale), offsetX: Math.round(offsetX), offsetY: Math.round(offsetY) };
}
