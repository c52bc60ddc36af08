import { readFile } from 'node:fs/promises';
import { PAGE_IDS, TEST_SECRET, VARIABLE_IDS } from '../dev/mock-server';
import { expect, test } from './support';

test('"Allow this page" makes a blocked link work', async ({ app, page }) => {
  await app.openKiosk();
  const garageLink = app.getVisiblePage().getByAltText('Garage', { exact: true });
  await garageLink.click();
  await app.openSettings('Diagnostics');
  await expect(page.getByText('Link to Garage blocked')).toBeVisible();

  await page.getByRole('button', { name: 'Allow this page' }).click();
  await app.closeSettings();
  await garageLink.click();

  await expect.poll(() => app.getVisiblePageId()).toBe(PAGE_IDS.garage);
});

test('an outage appears in the open timeline', async ({ app, page, mock }) => {
  await app.openKiosk();
  await app.openSettings('Diagnostics');

  await mock.stop();

  await expect(page.getByText('Connection lost')).toBeVisible();
  await expect(page.getByText('Tried to reconnect')).toBeVisible();
});

test('the shared log holds the events and not the secret', async ({ app, page, mock }) => {
  await app.openKiosk();
  await app.openSettings('Diagnostics');
  mock.pushVariable({ variableId: VARIABLE_IDS.page, value: `key ${TEST_SECRET}` });
  await expect(page.getByText(/^Value of .+ ignored$/)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: 'Share log' }).click()]);

  const text = await readFile(await download.path(), 'utf8');
  expect(text).toContain('“key ••••”');
  expect(text).not.toContain(TEST_SECRET);
});
