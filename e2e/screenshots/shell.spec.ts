import { describeScreenSizes, expect, test } from '../support';

describeScreenSizes(() => {
  test('splash', async ({ app, page, captureScreen }) => {
    // The splash screen leaves after two seconds, so its timer must never fire.
    await page.addInitScript(() => {
      const setTimer = window.setTimeout;
      Object.assign(window, {
        setTimeout: (handler: () => void, delayMs?: number, ...parameters: unknown[]) => delayMs === 2000 ? 0 : setTimer(handler, delayMs, ...parameters),
      });
    });
    await app.openFirstRun();
    await expect(page.getByText(/^Version /)).toBeVisible();
    await captureScreen('splash');
  });

  test('settings', async ({ app, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings();
    await captureScreen('settings');
  });
});
