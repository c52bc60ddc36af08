import type { Page } from '@playwright/test';
import { TEST_SECRET, VARIABLE_IDS } from '../dev/mock-server';
import { expect, test } from './support';
import { findSeriousViolations } from './support/capture-screen';

const getApp = (page: Page) => page.getByTitle('Sconce', { exact: true }).contentFrame();
const getControlPage = (page: Page) => getApp(page).getByTestId('visible-page-view').locator('iframe').contentFrame();
const getDeviceEvents = (page: Page) => page.getByRole('region', { name: 'Device events' });
const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(({ page, servers }) => page.goto(servers.previewOrigin));

test('the panel shows the test login', async ({ page, servers }) => {
  const values = page.getByRole('region', { name: 'Test login' }).getByRole('definition');

  await expect(values).toHaveText(['localhost', String(servers.proxyPort), TEST_SECRET, '101']);
});

test('the panel has no serious accessibility violation', async ({ page }) => {
  await page.getByLabel('Battery').waitFor();

  expect(await findSeriousViolations(page)).toEqual([]);
});

test('the phone frame gives the app a phone\'s window, which rotates', async ({ page }) => {
  await pressButton(page, 'Phone');
  await pressButton(page, 'Rotate');

  await expect.poll(() => getApp(page).locator('html').evaluate(() => [window.innerWidth, window.innerHeight])).toEqual([844, 390]);
});

test('a typed value sets the variable', async ({ page, mock }) => {
  await page.getByRole('textbox', { name: 'Brightness' }).fill('0.25');
  await pressButton(page, 'Set brightness');

  await expect.poll(() => mock.getVariable(VARIABLE_IDS.brightness)?.value).toBe('0.25');
});

test('the mock server stops and restarts', async ({ page, mock }) => {
  await pressButton(page, 'Stop server');
  await expect(page.getByRole('status')).toHaveText('Stopped');
  expect(mock.isRunning()).toBe(false);

  await pressButton(page, 'Restart server');
  await expect(page.getByRole('status')).toHaveText('Running');
  expect(mock.isRunning()).toBe(true);
});

test('another origin cannot control the mock server', async ({ request, servers, mock }) => {
  await request.post(`${servers.previewOrigin}/preview/control`, { headers: { origin: servers.proxyOrigin }, data: { type: 'stop' } });

  expect(mock.isRunning()).toBe(true);
});

test.describe('with the demo setup', () => {
  test.beforeEach(async ({ page, mock }) => {
    await pressButton(page, 'Load demo setup');
    await getControlPage(page).getByAltText('Ceiling light', { exact: true }).waitFor();
    await expect.poll(() => mock.getSocketMessages().map(message => message.feed)).toContain('variable-feed');
  });

  test('a page preset changes the page', async ({ page }) => {
    await pressButton(page, 'Garage');

    await expect(getControlPage(page).getByAltText('Garage door', { exact: true })).toBeVisible();
  });

  test('the doorbell plays a sound', async ({ page }) => {
    await pressButton(page, 'Ring doorbell');

    await expect(getDeviceEvents(page)).toContainText('Played sound 11');
  });

  test('a brightness preset dims the screen', async ({ page }) => {
    await pressButton(page, 'Night');

    const shade = getApp(page).getByTestId('backlight-shade');
    await expect.poll(() => shade.evaluate(element => Number(element.style.opacity))).toBeGreaterThan(0.5);
  });

  test('five clicks in the corner of the scaled frame open Settings', async ({ page }) => {
    const bounds = await page.getByTitle('Sconce', { exact: true }).evaluate(frame => frame.getBoundingClientRect().toJSON() as DOMRect);

    for (let clickIndex = 0; clickIndex < 5; clickIndex++)
      await page.mouse.click(bounds.right - 20, bounds.top + 20);

    await expect(getApp(page).getByRole('button', { name: 'Back to kiosk' })).toBeVisible();
  });

  test('a reset returns to Setup', async ({ page }) => {
    await pressButton(page, 'Reset to first run');

    await expect(getApp(page).getByRole('textbox', { name: 'Host' })).toBeVisible();
  });
});
