import type { PageLayout } from '@/lib/page-bridge/page-transform';
import { computePageTransform } from '@/lib/page-bridge/page-transform';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { getPageRectangle, getVisiblePercent } from './page-coverage';

const SCREEN_SIZE = { width: 1180, height: 820 };

describe('getVisiblePercent', () => {
  it.each<[string, Partial<PageLayout>, number]>([
    ['a page that fits exactly', {}, 100],
    ['a page with one column cut off', { offsetX: 1 }, 99],
    ['a page that is half off the screen', { offsetX: 590 }, 50],
    ['a page with one column on the screen', { offsetX: 1179 }, 1],
    ['a page beside the screen', { offsetX: 1181 }, 0],
  ])('measures %s', (_description, changes, expectedPercent) => {
    const transform = computePageTransform({ ...DEFAULT_SETTINGS.display, ...changes }, { width: 1024, height: 704 }, SCREEN_SIZE);

    expect(getVisiblePercent(getPageRectangle(transform), SCREEN_SIZE)).toBe(expectedPercent);
  });
});
