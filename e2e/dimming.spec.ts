import type { Page } from '@playwright/test';
import type { PreviewApp } from './support/preview-app';
import { PNG } from 'pngjs';
import { getCenter } from '@/lib/page-bridge/geometry';
import { DEVICE_IDS, VARIABLE_IDS } from '../dev/mock-server';
import { expect, test } from './support';
import { getPageElement, measureOnScreen } from './support/page-elements';

test.use({ timezoneId: 'Europe/Berlin' });

async function expectBrightness(app: PreviewApp, level: number): Promise<void> {
  await expect.poll(async () => (await app.getDeviceState()).brightness).toBe(level);
}

async function measureMeanPixelValue(page: Page): Promise<number> {
  const { data } = PNG.sync.read(await page.screenshot());
  const greenValues = data.filter((_value, index) => index % 4 === 1);
  return greenValues.reduce((sum, value) => sum + value, 0) / greenValues.length;
}

test('a brightness value of 0.3 visibly dims the screen', async ({ app, page, mock }) => {
  await app.openKiosk();
  const brightPixelValue = await measureMeanPixelValue(page);

  mock.pushVariable({ variableId: VARIABLE_IDS.brightness, value: '0.3' });

  await expectBrightness(app, 0.3);
  expect(await measureMeanPixelValue(page)).toBeLessThan(brightPixelValue * 0.75);
});

test('a brightness value of 1.5 is treated as 1', async ({ app, mock }) => {
  await app.openKiosk();
  mock.pushVariable({ variableId: VARIABLE_IDS.brightness, value: '1.5' });
  await expectBrightness(app, 1);
});

test('the schedule dims at 23:00 and ends at 06:00', async ({ app, page }) => {
  await page.clock.install({ time: '2030-01-15T23:00:00+01:00' });
  await app.openKiosk({ settings: { dimming: { enabled: true, startTime: '22:00', endTime: '06:00', dimLevel: 0.1, defaultBrightness: 0.8 } } });
  await expectBrightness(app, 0.1);

  await page.clock.fastForward('07:00:00');

  await expectBrightness(app, 0.8);
});

test('a schedule that is set in Settings applies on the kiosk', async ({ app, page }) => {
  await page.clock.setSystemTime('2030-01-15T21:45:00+01:00');
  await app.openKiosk();
  await app.openSettings('Dimming');

  await page.getByRole('switch', { name: 'Dim on a schedule' }).click();
  await page.getByLabel('Start time').fill('21:30');
  await app.closeSettings();

  await expectBrightness(app, 0.1);
});

test('a slider previews its level only while it is dragged', async ({ app, page }) => {
  await app.openKiosk();
  await app.openSettings('Dimming');
  const slider = page.getByRole('slider', { name: 'Wake level' });

  await slider.hover();
  await page.mouse.down();
  await slider.hover({ position: { x: 1, y: 22 } });
  await expectBrightness(app, 0.05);

  await page.mouse.up();
  await expectBrightness(app, 0.8);
});

test.describe('a black screen', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ app, page, mock }) => {
    await app.openKiosk();
    mock.pushVariable({ variableId: VARIABLE_IDS.brightness, value: '0' });
    await expect(page.getByTestId('dimming-shade')).toHaveCSS('opacity', '1');
  });

  for (const inputDevice of ['touchscreen', 'mouse'] as const) {
    test(`wakes on the first ${inputDevice} press, and only the second presses a control`, async ({ app, page, mock }) => {
      const pressControl = async (altText: string) => {
        const { x, y } = getCenter(await measureOnScreen(getPageElement(app, altText)));
        await (inputDevice === 'mouse' ? page.mouse.click(x, y) : page.touchscreen.tap(x, y));
      };

      await pressControl('Ceiling light');
      await expectBrightness(app, 0.5);
      await expect(page.getByTestId('dimming-overlay')).toHaveCSS('pointer-events', 'none');
      await pressControl('Porch light');

      await expect.poll(() => mock.getDevice(DEVICE_IDS.porchLight).isOn).toBe(true);
      expect(mock.getActions()).toHaveLength(1);
    });
  }

  test('opens a readable Settings on five corner taps', async ({ app, page }) => {
    await app.openSettings();

    await expectBrightness(app, 0.5);
    await expect(page.getByTestId('dimming-shade')).toHaveCount(0);
  });
});
