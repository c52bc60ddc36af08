import type { Rectangle } from '@/lib/page-bridge/geometry';
import { expect } from '@playwright/test';

/** Matches a rectangle to within half a point. */
export function matchRectangle({ x, y, width, height }: Rectangle): Record<string, unknown> {
  return { x: expect.closeTo(x, 0), y: expect.closeTo(y, 0), width: expect.closeTo(width, 0), height: expect.closeTo(height, 0) };
}
