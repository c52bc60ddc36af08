import type { Page } from '@playwright/test';
import { PAGE_IDS } from '../../dev/mock-server';
import { describeScreenSizes, expect, test } from '../support';
import { submitConnectionTest } from '../support/submit-connection-test';
import { disableTimers } from './disable-timers';

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
}

describeScreenSizes(() => {
  test('setup', async ({ app, page, mock, servers, captureScreen }) => {
    await app.openFirstRun();
    await page.getByLabel('Host', { exact: true }).waitFor();
    await expect(page.getByText(/^Version/)).toBeHidden();
    await captureScreen('setup-empty');

    await page.getByLabel('Port', { exact: true }).fill('70000');
    await pressButton(page, 'Test connection');
    await scrollToText(page, /Enter a port/);
    await captureScreen('setup-invalid');

    mock.setSilent(true);
    await submitConnectionTest(page, { port: servers.proxyPort });
    await captureScreen('setup-testing');

    mock.setSilent(false);
    await pressButton(page, 'Test connection');
    await page.getByText('Found the page “Hallway”.').waitFor();
    await scrollToText(page, 'Start kiosk');
    await captureScreen('setup-success');
  });

  test('setup failures', async ({ app, page, mock, servers, captureScreen }) => {
    const port = servers.proxyPort;
    async function captureFailure(name: string, title: string): Promise<void> {
      await page.getByText(title, { exact: true }).waitFor();
      await scrollToText(page, 'Start kiosk');
      await captureScreen(`setup-${name}`);
    }
    await app.openFirstRun();

    await submitConnectionTest(page, { port, secret: 'not-the-right-key' });
    await captureFailure('refused', 'Authentication refused');

    await submitConnectionTest(page, { port, pageId: 999 });
    await captureFailure('page-not-found', 'Page not found');

    mock.setPageFault(PAGE_IDS.hallway, { kind: 'status', status: 503 });
    await submitConnectionTest(page, { port });
    await captureFailure('server-error', 'The server reported an error');

    mock.setPageFault(PAGE_IDS.hallway, { kind: 'status', status: 405 });
    await pressButton(page, 'Test connection');
    await captureFailure('unexpected-reply', 'This doesn’t answer like Indigo');

    mock.setPageFault(PAGE_IDS.hallway, { kind: 'redirect', url: '/index.html' });
    await pressButton(page, 'Test connection');
    await captureFailure('redirected', 'The server points to another address');

    await mock.stop();
    await pressButton(page, 'Test connection');
    await captureFailure('unreachable', 'Server unreachable');

    // A browser hides the cause of a TLS failure, so the request rejects with the text that iOS gives.
    await page.evaluate(() => {
      window.fetch = () => Promise.reject(new Error('The certificate for this server is invalid.'));
    });
    await pressButton(page, 'Test connection');
    await captureFailure('certificate', 'Certificate not trusted');
  });

  test('page picker', async ({ app, page, mock, servers, captureScreen }) => {
    await app.openFirstRun();
    await submitConnectionTest(page, { port: servers.proxyPort });
    await page.getByText('Found the page “Hallway”.').waitFor();

    await pressButton(page, 'Choose');
    await page.getByRole('button', { name: 'Garage' }).waitFor();
    await captureScreen('page-picker');

    await page.getByLabel('Search').fill('attic');
    await page.getByText('No matches').waitFor();
    await captureScreen('page-picker-no-matches');
    await pressButton(page, 'Close');

    Object.values(PAGE_IDS).forEach(pageId => mock.setPageHidden(pageId, true));
    await pressButton(page, 'Choose');
    await page.getByText('No control pages').waitFor();
    await captureScreen('page-picker-empty');

    mock.setSilent(true);
    await pressButton(page, 'Try again');
    await page.getByText('Reading pages from Indigo').waitFor();
    await captureScreen('page-picker-loading');

    await mock.stop();
    await page.getByText('Server unreachable').waitFor();
    await captureScreen('page-picker-error');
  });

  test('connection section', async ({ app, page, mock, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings('Connection');
    await page.getByText(/Receiving live updates/).waitFor();
    await captureScreen('settings-connection');

    await page.getByRole('switch', { name: 'Use HTTPS' }).click();
    await scrollToText(page, /never sent to another address/);
    await captureScreen('settings-connection-new-server');
    await page.getByRole('switch', { name: 'Use HTTPS' }).click();

    mock.setSilent(true);
    await pressButton(page, 'Reconnect');
    await scrollToText(page, /^Waiting for .* to answer/);
    await captureScreen('settings-connection-connecting');

    await mock.stop();
    await scrollToText(page, /keeps trying by itself/);
    await captureScreen('settings-connection-reconnecting');

    await pressButton(page, 'Choose');
    await page.getByText('Showing the saved list').waitFor();
    await captureScreen('page-picker-offline');
  });

  test('saving and discarding the connection', async ({ app, page, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings('Connection');
    await page.getByLabel('Default page ID').fill(String(PAGE_IDS.garage));
    await page.getByRole('button', { name: /^Back( to kiosk)?$/ }).click();
    await page.getByText('Discard your changes?').waitFor();
    await captureScreen('settings-discard');
    await pressButton(page, 'Cancel');

    await pressButton(page, 'Test connection');
    await scrollToText(page, 'Found the page “Garage”.');
    await captureScreen('settings-connection-tested');

    await disableTimers(page, 3000);
    await pressButton(page, 'Save');
    await page.getByText('Connection saved').waitFor();
    await captureScreen('settings-connection-saved-toast');
  });

  test('revoked secret', async ({ app, page, mock, captureScreen }) => {
    await app.openKiosk();
    mock.setSecret('another-secret');
    await page.getByRole('img', { name: 'Not connected to the server' }).waitFor();
    await captureScreen('kiosk-disconnected');

    await app.openSettings();
    await page.getByText('Authentication refused').waitFor();
    await captureScreen('settings-banner');

    await pressButton(page, 'Authentication refused');
    await captureScreen('settings-connection-refused');
  });

  test('missing secret', async ({ app, page, captureScreen }) => {
    await app.openKiosk();
    await page.evaluate(() => localStorage.removeItem('secureStorage:credential'));
    await app.relaunch();
    await page.getByRole('img', { name: 'Not connected to the server' }).waitFor();
    await app.openSettings('Connection');
    await captureScreen('settings-connection-secret-missing');
  });
});
