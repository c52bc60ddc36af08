import type { LaunchOptions, Page } from '@playwright/test';
import type { BrowserDriver } from './browser-driver';
import { chromium } from '@playwright/test';

export function createChromiumDriver(page: Page): BrowserDriver {
  return {
    async navigate(url) {
      await page.goto(url, { waitUntil: 'commit' });
    },
    evaluate: source => page.evaluate(source),
    async pressPointer({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
    releasePointer: () => page.mouse.up(),
    setViewportSize: size => page.setViewportSize(size),
    captureScreenshot: () => page.screenshot(),
    close: () => page.close(),
  };
}

export async function startChromiumDriver(launchOptions: LaunchOptions): Promise<BrowserDriver> {
  const browser = await chromium.launch(launchOptions);
  return { ...createChromiumDriver(await browser.newPage()), close: () => browser.close() };
}
