export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rectangle = Point & Size;

export function getArea({ width, height }: Size): number {
  return width * height;
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns 0 for a `point` inside `rectangle`. */
export function getDistance(point: Point, { x, y, width, height }: Rectangle): number {
  return Math.hypot(Math.max(x - point.x, 0, point.x - x - width), Math.max(y - point.y, 0, point.y - y - height));
}

/** Compares with a tolerance of 1, since a measured rectangle has rounding errors. */
export function isSameRectangle(first: Rectangle, second: Rectangle): boolean {
  return (['x', 'y', 'width', 'height'] as const).every(key => Math.abs(first[key] - second[key]) <= 1);
}

export function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Returns disjoint rectangles that cover the part of `rectangle` outside `cutout`. */
export function subtractRectangle(rectangle: Rectangle, cutout: Rectangle): Rectangle[] {
  const overlap = intersectRectangles(rectangle, cutout);
  if (!overlap)
    return [rectangle];
  const overlapRight = overlap.x + overlap.width;
  const overlapBottom = overlap.y + overlap.height;
  return [
    { ...rectangle, height: overlap.y - rectangle.y },
    { ...rectangle, y: overlapBottom, height: rectangle.y + rectangle.height - overlapBottom },
    { ...overlap, x: rectangle.x, width: overlap.x - rectangle.x },
    { ...overlap, x: overlapRight, width: rectangle.x + rectangle.width - overlapRight },
  ].filter(part => getArea(part) > 0);
}
