import { getArea, getDistance, intersectRectangles, isSameRectangle, subtractRectangle } from './geometry';

const RECTANGLE = { x: 10, y: 20, width: 100, height: 50 };

describe('getDistance', () => {
  it.each([
    ['inside', { x: 50, y: 40 }, 0],
    ['left of', { x: 4, y: 40 }, 6],
    ['below', { x: 50, y: 80 }, 10],
    ['diagonal to', { x: 113, y: 16 }, 5],
  ])('measures a point %s the rectangle', (_name, point, expected) => {
    expect(getDistance(point, RECTANGLE)).toBe(expected);
  });
});

describe('isSameRectangle', () => {
  it('tolerates a rounding error', () => {
    expect(isSameRectangle(RECTANGLE, { ...RECTANGLE, x: 10.6 })).toBe(true);
  });

  it.each(['x', 'y', 'width', 'height'] as const)('detects a different %s', (key) => {
    expect(isSameRectangle(RECTANGLE, { ...RECTANGLE, [key]: RECTANGLE[key] + 2 })).toBe(false);
  });
});

describe('intersectRectangles', () => {
  it('returns the overlap', () => {
    expect(intersectRectangles(RECTANGLE, { x: 100, y: 0, width: 50, height: 30 })).toEqual({ x: 100, y: 20, width: 10, height: 10 });
  });

  it('returns null for rectangles that only touch', () => {
    expect(intersectRectangles(RECTANGLE, { ...RECTANGLE, x: 110 })).toBeNull();
  });
});

describe('subtractRectangle', () => {
  it('keeps a rectangle that the cutout misses', () => {
    expect(subtractRectangle(RECTANGLE, { ...RECTANGLE, x: 500 })).toEqual([RECTANGLE]);
  });

  it('leaves nothing of a covered rectangle', () => {
    expect(subtractRectangle(RECTANGLE, { x: 0, y: 0, width: 500, height: 500 })).toEqual([]);
  });

  it('covers exactly the area around an inner cutout', () => {
    const cutout = { x: 30, y: 30, width: 20, height: 10 };
    const parts = subtractRectangle(RECTANGLE, cutout);
    expect(parts.reduce((area, part) => area + getArea(part), 0)).toBe(getArea(RECTANGLE) - getArea(cutout));
    expect(parts.filter(part => intersectRectangles(part, cutout))).toEqual([]);
  });
});
