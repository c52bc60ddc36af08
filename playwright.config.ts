import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  forbidOnly: true,
  fullyParallel: true,
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    browserName: 'chromium',
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 1180, height: 820 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['**/e2e/page-script/**', '**/e2e/screenshots/**'] },
    { name: 'page-script', testDir: 'e2e/page-script' },
    { name: 'page-script-webkit', testDir: 'e2e/page-script', testIgnore: '*.chromium.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
});
