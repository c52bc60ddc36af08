import type { Page } from '@playwright/test';
import { PAGE_IDS } from '../dev/mock-server';
import { TEST_SECRET } from '../dev/mock-server/test-login';
import { expect, test } from './support';
import { submitConnectionTest } from './support/submit-connection-test';

const getHostField = (page: Page) => page.getByLabel('Host', { exact: true });
const getStartButton = (page: Page) => page.getByRole('button', { name: 'Start kiosk' });

test('a fresh install shows the splash and then Setup, and a relaunch skips the splash', async ({ app, page }) => {
  await app.openFirstRun();
  await expect(page.getByText(/^Version /)).toBeVisible();
  await expect(getHostField(page)).toBeVisible();

  await app.relaunch();

  await page.getByText(/^(Version .*|Host)$/).waitFor();
  expect(await page.getByText(/^Version /).count()).toBe(0);
});

test('a wrong key is refused and leaves Start kiosk disabled', async ({ app, page, servers }) => {
  await app.openFirstRun();

  await submitConnectionTest(page, { port: servers.proxyPort, secret: 'wrong-key' });

  await expect(page.getByText('Authentication refused')).toBeVisible();
  await expect(getStartButton(page)).toBeDisabled();
});

test('a valid setup shows the default page full screen with no chrome', async ({ app, page, servers }) => {
  await app.openFirstRun();
  await submitConnectionTest(page, { port: servers.proxyPort });
  await expect(page.getByText('Found the page “Hallway”.')).toBeVisible();

  await getStartButton(page).click();

  await app.waitForPage(PAGE_IDS.hallway);
  await expect(app.getVisiblePage().getByAltText('Ceiling light', { exact: true })).toBeVisible();
  expect(await page.getByTestId('visible-page-view').boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('a pasted page link is enough to connect, and its secret leaves the Host field', async ({ app, page, servers }) => {
  await app.openFirstRun();

  await getHostField(page).fill(`http://LocalHost:${servers.proxyPort}/web/controlpage.html?id=102&api-key=${TEST_SECRET}`);
  await expect(getHostField(page)).toHaveValue('localhost');
  await page.getByRole('button', { name: 'Test connection' }).click();

  await expect(page.getByText('Found the page “Living room”.')).toBeVisible();
});

test('an address that is typed key by key stays as typed until the field is left', async ({ app, page }) => {
  await app.openFirstRun();

  await getHostField(page).pressSequentially('https://Indigo.local:9000');
  await expect(getHostField(page)).toHaveValue('https://Indigo.local:9000');
  await getHostField(page).blur();

  await expect(getHostField(page)).toHaveValue('indigo.local');
  await expect(page.getByLabel('Port', { exact: true })).toHaveValue('9000');
  await expect(page.getByRole('switch', { name: 'Use HTTPS' })).toBeChecked();
});

test('the default page is chosen by name before anything is saved', async ({ app, page, servers }) => {
  await app.openFirstRun();
  await submitConnectionTest(page, { port: servers.proxyPort });

  await page.getByRole('button', { name: 'Choose' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('gar');
  await page.getByRole('button', { name: 'Garage' }).click();

  await expect(page.getByLabel('Default page ID')).toHaveValue(String(PAGE_IDS.garage));
});

test('a rotation across the two layouts keeps what was typed', async ({ app, page }) => {
  await app.openFirstRun();
  await getHostField(page).fill('indigo.local');

  await page.setViewportSize({ width: 600, height: 960 });

  await expect(page.getByRole('heading', { name: 'Connect to Indigo' })).toBeVisible();
  await expect(getHostField(page)).toHaveValue('indigo.local');
});
