import { describeScreenSizes, expect, test } from '../support';
import { disableTimers, disableTimersAtLaunch } from './disable-timers';

describeScreenSizes(() => {
  test('splash', async ({ app, page, captureScreen }) => {
    // The splash screen leaves after two seconds, so its timer must never fire.
    await disableTimersAtLaunch(page, 2000);
    await app.openFirstRun();
    await expect(page.getByText(/^Version /)).toBeVisible();
    await captureScreen('splash');
  });

  test('settings', async ({ app, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings();
    await captureScreen('settings');
  });

  test('recovery from a render error', async ({ app, page, captureScreen }) => {
    await app.openKiosk({ settings: { dimming: { enabled: true } } });
    // The first retry follows after one second.
    await disableTimers(page, 1000);
    // The section list formats the schedule's times while it renders.
    await page.evaluate(() => Object.assign(Date.prototype, { toLocaleTimeString: undefined }));
    await app.tapCorner();
    await expect(page.getByText('Back in a moment')).toBeVisible();
    await captureScreen('recovery');
  });
});
