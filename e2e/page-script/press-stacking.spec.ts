import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { BOX_CENTER, BOX_ON_SCREEN, BOX_STYLE, GREEN, RED } from './support/markup';
import { createFeedback, PAUSE_ANIMATIONS_SCRIPT } from './support/press-markup';

const RED_BUTTON = `<div style="${BOX_STYLE};background:${RED}" onclick=""></div>`;
const COVER_STYLE = `position:absolute;left:180px;top:130px;width:40px;height:40px;background:${GREEN}`;
const UNCOVERED_POINT = { x: BOX_ON_SCREEN.x + 60, y: BOX_CENTER.y };

test('raises a pressed element above a background element', async ({ view }) => {
  await view.openContent(`<p style="position:absolute;inset:0"></p>${RED_BUTTON}${PAUSE_ANIMATIONS_SCRIPT}`, createFeedback('shrink'));
  await view.tap(UNCOVERED_POINT);
  expect(Number(await view.evaluate('getComputedStyle(document.querySelector("div")).zIndex'))).toBeGreaterThan(0);
});

for (const [name, content] of Object.entries({
  'a later caption': `${RED_BUTTON}<b style="${COVER_STYLE}"></b>`,
  'an earlier caption with a z-index': `<b style="${COVER_STYLE};z-index:1"></b>${RED_BUTTON}`,
  'a caption that ignores the pointer': `${RED_BUTTON}<b style="${COVER_STYLE};pointer-events:none"></b>`,
  'a popup that the tap opens': `${RED_BUTTON}<b style="${COVER_STYLE}" hidden></b><script>onclick = () => document.querySelector('b').hidden = false</script>`,
})) {
  test(`keeps ${name} above the pressed element`, async ({ view }) => {
    await view.openContent(content + PAUSE_ANIMATIONS_SCRIPT, createFeedback('shrink'));
    await view.tap(UNCOVERED_POINT);
    await expect.poll(() => view.getColor(BOX_CENTER)).toBe(GREEN);
  });
}
