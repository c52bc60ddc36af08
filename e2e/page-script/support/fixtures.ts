import type { MarkupOption, MockServer } from '../../../dev/mock-server';
import type { BrowserDriver } from './browser-driver';
import { test as baseTest } from '@playwright/test';
import { MARKUP_PRESET_NAMES, startMockServer } from '../../../dev/mock-server';
import { startChromiumDriver } from './chromium-driver';
import { startInjectingProxy } from './injecting-proxy';
import { TestView } from './test-view';
import { startWebKitDriver } from './webkit-driver';

export const VIEWPORT_SIZE = { width: 1000, height: 800 };

type TestFixtures = { markup: MarkupOption; server: MockServer; view: TestView };

/** A worker keeps one browser tab. Each test has its own ports, and so its own origin and cache entries. */
export const test = baseTest.extend<TestFixtures, { driver: BrowserDriver }>({
  markup: ['default', { option: true }],
  driver: [async ({ launchOptions }, provide, { project }) => {
    const driver = project.name === 'page-script-webkit' ? await startWebKitDriver() : await startChromiumDriver(launchOptions);
    await provide(driver);
    await driver.close();
  }, { scope: 'worker' }],
  server: async ({ markup }, provide) => {
    const server = await startMockServer({ markup });
    await provide(server);
    await server.close();
  },
  view: async ({ driver, server }, provide) => {
    const proxy = await startInjectingProxy(server.origin);
    await driver.setViewportSize(VIEWPORT_SIZE);
    await provide(new TestView(driver, server, proxy));
    await driver.navigate('about:blank');
    await proxy.close();
  },
});

/** Registers the tests of `defineTests` once for each markup preset in `presetNames`. */
export function describeMarkups(defineTests: () => void, presetNames = MARKUP_PRESET_NAMES): void {
  for (const markup of presetNames) {
    test.describe(`${markup} markup`, () => {
      test.use({ markup });
      defineTests();
    });
  }
}
