import type { PageLayout } from './page-transform';
import { computePageTransform, toDesignRectangle, toScreenRectangle } from './page-transform';

const LAYOUT: PageLayout = { width: null, height: null, fitMode: 'fit', scale: 1, offsetX: 0, offsetY: 0 };
const DETECTED_SIZE = { width: 500, height: 250 };
const VIEWPORT = { width: 1000, height: 800 };

describe('computePageTransform', () => {
  it.each<[string, Partial<PageLayout>, object]>([
    ['fit shows the whole page, centred', {}, { x: 0, y: 150, scale: 2 }],
    ['fill covers the screen', { fitMode: 'fill' }, { x: -300, y: 0, scale: 3.2 }],
    ['none keeps the size', { fitMode: 'none' }, { x: 250, y: 275, scale: 1 }],
    ['scale multiplies around the centre', { scale: 0.5 }, { x: 250, y: 275, scale: 1 }],
    ['offsets move by screen points', { offsetX: 30, offsetY: -20 }, { x: 30, y: 130, scale: 2 }],
    ['a set dimension replaces the detected one', { width: 2000 }, { scale: 0.5, designSize: { width: 2000, height: 250 } }],
  ])('%s', (_name, layout, expected) => {
    expect(computePageTransform({ ...LAYOUT, ...layout }, DETECTED_SIZE, VIEWPORT)).toMatchObject(expected);
  });
});

describe('coordinate conversion', () => {
  const transform = { x: 30, y: 150, scale: 2, designSize: DETECTED_SIZE };
  const designRectangle = { x: 10, y: 20, width: 100, height: 50 };
  const screenRectangle = { x: 50, y: 190, width: 200, height: 100 };

  it('maps a design rectangle to the screen', () => {
    expect(toScreenRectangle(designRectangle, transform)).toEqual(screenRectangle);
  });

  it('maps a screen rectangle to the design', () => {
    expect(toDesignRectangle(screenRectangle, transform)).toEqual(designRectangle);
  });
});
