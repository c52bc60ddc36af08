import type { Page } from '@playwright/test';
import path from 'node:path';
import process from 'node:process';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const SCREEN_SIZES = {
  'phone': { width: 390, height: 844 },
  'small-phone': { width: 320, height: 568 },
  'tablet': { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
} as const;

export type ScreenSize = keyof typeof SCREEN_SIZES;

const THEMES = ['light', 'dark'] as const;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const STABLE_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 120;
/** As on a device, the backlight is no part of a screenshot or of a contrast ratio. */
const HIDE_BACKLIGHT_STYLE = '[data-testid="backlight-shade"] { display: none }';

/** Returns the values that the comma-separated environment variable `variableName` lists, or by default all. */
function selectValues<Value extends string>(values: readonly Value[], variableName: string): Value[] {
  const names: readonly string[] = process.env[variableName]?.split(',') ?? values;
  return names.map((name) => {
    const value = values.find(candidate => candidate === name);
    if (!value)
      throw new Error(`${variableName} contains "${name}". Valid values: ${values.join(', ')}.`);
    return value;
  });
}

export function getSelectedScreenSizes(): ScreenSize[] {
  return selectValues(Object.keys(SCREEN_SIZES) as ScreenSize[], 'SCREENSHOT_SIZES');
}

/** Reanimated animates through inline styles, so an unchanged DOM means that transitions have ended. A spinner ends the wait at the limit. */
async function waitForStableDocument(page: Page): Promise<void> {
  await page.evaluate(async ({ stableFrameCount, maxFrameCount }) => {
    await document.fonts.ready;
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => unchangedFrameCount = 0);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    for (let frameIndex = 0; frameIndex < maxFrameCount && unchangedFrameCount < stableFrameCount; frameIndex++) {
      await new Promise(requestAnimationFrame);
      unchangedFrameCount += 1;
    }
    observer.disconnect();
  }, { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT });
}

/** Control pages are the owner's content, so iframes are not checked. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const style = await page.addStyleTag({ content: HIDE_BACKLIGHT_STYLE });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false, resultTypes: ['violations'] }).exclude('iframe').analyze();
  await style.evaluate(element => element.parentNode?.removeChild(element));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 240)}\n${node.failureSummary}`));
}

/** Saves the current state in each theme. A violation fails the test, which still continues to its other captures. */
export async function captureScreen(page: Page, name: string, screenSize: ScreenSize): Promise<void> {
  for (const theme of selectValues(THEMES, 'SCREENSHOT_THEMES')) {
    const fileName = `${name}-${screenSize}-${theme}.png`;
    await page.emulateMedia({ colorScheme: theme });
    await waitForStableDocument(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled', style: HIDE_BACKLIGHT_STYLE });
    expect.soft(await findSeriousViolations(page), `Accessibility violations in ${fileName}`).toEqual([]);
  }
}
