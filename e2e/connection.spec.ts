import type { Page } from '@playwright/test';
import { PAGE_IDS, VARIABLE_IDS } from '../dev/mock-server';
import { expect, test } from './support';

const getDot = (page: Page) => page.getByRole('img', { name: 'Not connected to the server' });

test.beforeEach(async ({ app, page }) => {
  await app.openKiosk();
  await expect(getDot(page)).toBeHidden();
});

test('a stopped server turns the dot red and the reconnect attempts are logged', async ({ app, page, mock }) => {
  await mock.stop();

  await expect(getDot(page)).toHaveCSS('background-color', 'rgb(239, 68, 68)');
  await app.openSettings('Diagnostics');
  await expect(page.getByText(/Tried to reconnect/).first()).toBeVisible();
});

test('a restarted server is reconnected and its variables are applied again', async ({ app, page, mock }) => {
  await mock.stop();
  await expect(getDot(page)).toBeVisible();
  mock.pushVariable({ variableId: VARIABLE_IDS.page, value: String(PAGE_IDS.garage) });

  await mock.restart();

  await app.waitForPage(PAGE_IDS.garage);
  await expect(getDot(page)).toBeHidden();
});

test('a server that goes silent turns the dot red', async ({ page, mock }) => {
  mock.setSilent(true);

  await expect(getDot(page)).toBeVisible();
});

test('a revoked secret keeps the page, and a new one entered in Settings reconnects', async ({ app, page, mock }) => {
  mock.setSecret('new-secret');
  await expect(getDot(page)).toBeVisible();
  expect(await app.getVisiblePageId()).toBe(PAGE_IDS.hallway);

  await app.openSettings('Connection');
  await expect(page.getByText('Authentication refused')).toBeVisible();
  await page.getByRole('textbox', { name: /^(API key|Local secret)$/ }).fill('new-secret');
  await page.getByRole('button', { name: 'Test connection' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(/Receiving live updates/)).toBeVisible();
  await expect(page.getByText('Authentication refused')).toBeHidden();
});
