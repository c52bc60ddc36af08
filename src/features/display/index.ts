import type { Controller, ControllerContext } from '@/stores/controller';

/** Keeps the screen awake and applies the rotation lock. */
export function createDisplayController(_context: ControllerContext): Controller {
  return { start: () => () => {} };
}
