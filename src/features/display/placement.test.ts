import { computePageTransform, toDesignPoint } from '@/lib/page-bridge/page-transform';
import { CENTERED_PLACEMENT, movePlacement, roundPlacement, scalePlacement } from './placement';

describe('movePlacement', () => {
  it('adds the delta to the offsets', () => {
    expect(movePlacement({ scale: 2, offsetX: 10, offsetY: 10 }, { x: 5, y: -30 })).toEqual({ scale: 2, offsetX: 15, offsetY: -20 });
  });

  it('stops at the limits of the offsets', () => {
    expect(movePlacement(CENTERED_PLACEMENT, { x: 20_000, y: -20_000 })).toMatchObject({ offsetX: 10_000, offsetY: -10_000 });
  });
});

describe('scalePlacement', () => {
  it('keeps the same part of the page under the focal point', () => {
    const placement = { scale: 1.2, offsetX: 40, offsetY: -25 };
    const getDesignPoint = (candidate: typeof placement) => toDesignPoint(
      { x: 800, y: 100 },
      computePageTransform({ width: null, height: null, fitMode: 'fit', ...candidate }, { width: 1024, height: 704 }, { width: 1000, height: 600 }),
    );

    const scaled = scalePlacement(placement, 1.8, { x: 300, y: -200 });

    expect(getDesignPoint(scaled).x).toBeCloseTo(getDesignPoint(placement).x);
    expect(getDesignPoint(scaled).y).toBeCloseTo(getDesignPoint(placement).y);
  });

  it.each([[0.25, 0.1], [4, 9]])('leaves the page unchanged at the limit %d when scale %d is requested', (limit, requestedScale) => {
    const placement = { scale: limit, offsetX: 10, offsetY: 20 };

    expect(scalePlacement(placement, requestedScale, { x: 300, y: 300 })).toEqual(placement);
  });
});

describe('roundPlacement', () => {
  it('rounds to whole offsets and a scale with two decimals', () => {
    expect(roundPlacement({ scale: 1.2371, offsetX: 10.6, offsetY: -3.2 })).toEqual({ scale: 1.24, offsetX: 11, offsetY: -3 });
  });
});
