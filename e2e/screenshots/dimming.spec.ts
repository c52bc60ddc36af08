import { VARIABLE_IDS } from '../../dev/mock-server';
import { describeScreenSizes, expect, test } from '../support';

test.use({ timezoneId: 'UTC' });

describeScreenSizes(() => {
  test('dimming settings', async ({ app, page, mock, captureScreen }) => {
    await page.clock.setSystemTime('2030-01-15T19:10:00Z');
    await app.openKiosk();
    await app.openSettings('Dimming');
    await captureScreen('settings-dimming-unscheduled');

    await page.getByRole('switch', { name: 'Dim on a schedule' }).click();
    await page.getByText('Brightness now').scrollIntoViewIfNeeded();
    await captureScreen('settings-dimming');

    mock.pushVariable({ variableId: VARIABLE_IDS.brightness, value: '0.4' });
    await expect(page.getByText('Set by Indigo')).toBeVisible();
    await captureScreen('settings-dimming-server');

    await page.getByLabel('End time').fill('22:00');
    await page.getByText('Start and end can’t be the same').scrollIntoViewIfNeeded();
    await captureScreen('settings-dimming-equal-times');

    await page.getByText('Applies while').scrollIntoViewIfNeeded();
    await captureScreen('settings-dimming-waking');
  });

  test('dimming at night with a 12-hour clock', async ({ app, page, captureScreen }) => {
    await page.clock.setSystemTime('2030-01-15T23:10:00Z');
    await app.openKiosk({ settings: { dimming: { enabled: true, dimLevel: 0.03 } }, device: { uses24HourFormat: false } });
    await captureScreen('kiosk-dimmed');

    await app.openSettings('Dimming');
    await captureScreen('settings-dimming-night');
  });
});
