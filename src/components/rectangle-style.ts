import type { Rectangle } from '@/lib/page-bridge/geometry';

export function getRectangleStyle({ x, y, width, height }: Rectangle) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}
