import { computeKeypadLayout } from './keypad-layout';

const CONTENT_HEIGHT = 230;

describe('computeKeypadLayout', () => {
  it.each([
    { width: 320, height: 500, isSideBySide: false },
    { width: 390, height: 720, isSideBySide: false },
    { width: 1180, height: 750, isSideBySide: false },
    { width: 568, height: 270, isSideBySide: true },
    { width: 960, height: 550, isSideBySide: true },
  ])('sets isSideBySide to $isSideBySide in $width×$height', ({ isSideBySide, ...area }) => {
    expect(computeKeypadLayout(area, CONTENT_HEIGHT).isSideBySide).toBe(isSideBySide);
  });

  it('fits four rows into a landscape phone', () => {
    const { keySize, rowGap } = computeKeypadLayout({ width: 568, height: 270 }, CONTENT_HEIGHT);

    expect(4 * keySize + 3 * rowGap).toBeLessThanOrEqual(270);
  });

  it('keeps the keys at the minimum touch target when they cannot fit', () => {
    expect(computeKeypadLayout({ width: 320, height: 300 }, CONTENT_HEIGHT).keySize).toBe(44);
  });
});
