// WebKitWebDriver emulates neither touch input nor media features, so these tests use Playwright's own page.
import { expect } from '@playwright/test';
import { matchRectangle } from '../support/match-rectangle';
import { createChromiumDriver } from './support/chromium-driver';
import { test as baseTest, VIEWPORT_SIZE } from './support/fixtures';
import { BOX_CENTER, BOX_ON_SCREEN, BOX_STYLE } from './support/markup';
import { BUTTON, createFeedback, PAUSE_ANIMATIONS_SCRIPT } from './support/press-markup';
import { TestView } from './support/test-view';

const test = baseTest.extend({
  view: ({ page, view }, provide) => provide(new TestView(createChromiumDriver(page), view.server, view.proxy)),
});
test.use({ hasTouch: true, isMobile: true, viewport: VIEWPORT_SIZE });

test('delivers a touch at the edge of a shrinking element once', async ({ view, page }) => {
  await view.openContent(BUTTON + PAUSE_ANIMATIONS_SCRIPT, createFeedback('shrink'));
  await page.touchscreen.tap(BOX_ON_SCREEN.x + 2, BOX_CENTER.y);
  await expect.poll(() => view.evaluate('window.clickCount')).toBe(1);
});

test('gives the page touch coordinates in design pixels', async ({ view, page }) => {
  await view.openContent(`<div style="${BOX_STYLE}" ontouchstart="window.touchX = event.touches[0].pageX"></div>`);
  await page.touchscreen.tap(BOX_CENTER.x, BOX_CENTER.y);
  expect(await view.evaluate('touchX')).toBe(200);
});

test('fits the page on a mobile viewport when an element lies far outside it', async ({ view, page }) => {
  await page.setViewportSize({ width: 400, height: 800 });
  await view.openContent('<p style="position:absolute;left:3000px">Outside</p>');
  await expect.poll(() => view.getRectangle('body')).toEqual(matchRectangle({ x: 0, y: 240, width: 400, height: 320 }));
});

test('plays no animation when the user prefers reduced motion', async ({ view, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await view.openContent(BUTTON + PAUSE_ANIMATIONS_SCRIPT, createFeedback('shrink'));
  await page.touchscreen.tap(BOX_CENTER.x, BOX_CENTER.y);
  await view.waitForMessage('press');
  expect(await view.evaluate('document.getAnimations().length')).toBe(0);
});
