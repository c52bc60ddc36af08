import type { MockServer, MockServerOptions } from '../../dev/mock-server';
import type { ScreenSize } from './capture-screen';
import type { TestServers } from './test-servers';
import { test as baseTest, expect } from '@playwright/test';
import { captureScreen, getSelectedScreenSizes, SCREEN_SIZES } from './capture-screen';
import { PreviewApp } from './preview-app';
import { startTestServers } from './test-servers';

type Fixtures = {
  mockOptions: MockServerOptions;
  screenSize: ScreenSize;
  servers: TestServers;
  mock: MockServer;
  app: PreviewApp;
  captureScreen: (name: string) => Promise<void>;
};

export const test = baseTest.extend<Fixtures>({
  mockOptions: [{}, { option: true }],
  screenSize: ['tablet', { option: true }],
  viewport: ({ screenSize }, provide) => provide(SCREEN_SIZES[screenSize]),
  servers: async ({ mockOptions }, provide) => {
    const servers = await startTestServers(mockOptions);
    await provide(servers);
    await servers.close();
  },
  mock: ({ servers }, provide) => provide(servers.mock),
  app: async ({ servers, page }, provide) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message));
    await provide(new PreviewApp(page, servers));
    // Only the app's own errors count: a control page may throw while its server is down.
    expect(uncaughtErrors.filter(stack => stack.includes(servers.previewOrigin)), 'Uncaught errors in the app').toEqual([]);
  },
  captureScreen: ({ page, screenSize }, provide) => provide(name => captureScreen(page, name, screenSize)),
});

/** Declares the tests of `declareTests` once per screen size, because resizing across 720 dp replaces the Settings layout. */
export function describeScreenSizes(declareTests: (screenSize: ScreenSize) => void): void {
  for (const screenSize of getSelectedScreenSizes()) {
    test.describe(screenSize, () => {
      test.use({ screenSize });
      declareTests(screenSize);
    });
  }
}

export { expect };
