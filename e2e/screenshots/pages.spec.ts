import { PAGE_IDS, VARIABLE_IDS } from '../../dev/mock-server';
import { describeScreenSizes, expect, test } from '../support';
import { tapElement } from '../support/page-elements';
import { waitForSnapshot } from '../support/stored-data';

describeScreenSizes(() => {
  test('pages section', async ({ app, mock, page, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings('Pages');
    await captureScreen('settings-pages');

    await page.getByRole('button', { name: 'Add by name' }).click();
    await page.getByRole('button', { name: 'Garage' }).waitFor();
    await captureScreen('settings-pages-picker');
    await page.getByRole('button', { name: 'Close' }).click();

    await page.getByRole('button', { name: 'Remove Energy' }).click();
    await captureScreen('settings-pages-remove');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await page.getByRole('button', { name: 'Return to the default page' }).click();
    await captureScreen('settings-pages-idle');
    await page.getByRole('button', { name: 'After 2 minutes' }).click();

    mock.pushVariable({ variableId: VARIABLE_IDS.page, value: String(PAGE_IDS.frontDoor) });
    await page.getByLabel('Allowed page ID').fill('102');
    await page.getByRole('button', { name: 'Add page' }).click();
    await page.getByText('Sent by Indigo', { exact: true }).waitFor();
    await captureScreen('settings-pages-invalid');
  });

  test('failed reload', async ({ app, mock, page, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings('Pages');
    mock.setPageFault(PAGE_IDS.hallway, { kind: 'status', status: 500 });
    await page.getByRole('button', { name: 'Reload page' }).click();
    await page.getByText(/^A page didn’t load/).waitFor();
    await captureScreen('settings-pages-reload-failed');
  });

  test('live page and snapshot', async ({ app, mock, page, captureScreen }) => {
    await app.openKiosk();
    await waitForSnapshot(app);
    await captureScreen('kiosk');

    await tapElement(app, 'Watch driveway');
    await expect.poll(() => mock.getOpenCameraStreamCount()).toBe(1);
    await captureScreen('kiosk-live-video');

    await mock.stop();
    await app.relaunch();
    await page.getByText(/^Offline/).waitFor();
    await captureScreen('kiosk-offline');
  });

  test('waiting for the server', async ({ app, mock, page, captureScreen }) => {
    mock.setPageFault(PAGE_IDS.hallway, { kind: 'stall' });
    await app.launchConfigured({ settings: { pages: { allowedPageIds: [] } } });
    await page.getByTestId('hidden-page-view').waitFor();
    await captureScreen('kiosk-loading');

    mock.setPageFault(PAGE_IDS.hallway, { kind: 'status', status: 500 });
    await app.relaunch();
    await page.getByText(/still exists/).waitFor();
    await captureScreen('kiosk-server-error');

    await mock.stop();
    await app.relaunch();
    await page.getByText(/as soon as the server answers/).waitFor();
    await captureScreen('kiosk-waiting');

    await app.openSettings('Pages');
    await captureScreen('settings-pages-empty');
  });

  test('page failures', async ({ app, mock, page, captureScreen }) => {
    await app.openKiosk();
    mock.setPageFault(PAGE_IDS.hallway, { kind: 'stall' });
    await app.terminateWebViews();
    await page.getByTestId('hidden-page-view').waitFor();
    await app.terminateWebViews();
    await page.getByText('Restarting the page').waitFor();
    await captureScreen('kiosk-restarting');

    mock.clearFaults();
    mock.deletePage(PAGE_IDS.hallway);
    await app.relaunch();
    await page.getByText('Default page not found').waitFor();
    await captureScreen('kiosk-page-deleted');
  });

  test('incomplete settings', async ({ app, page, captureScreen }) => {
    await app.launchConfigured({ settings: { server: { defaultPageId: null } } });
    await page.getByText('No default page').waitFor();
    await captureScreen('kiosk-no-default-page');

    await page.evaluate(() => localStorage.removeItem('secureStorage:credential'));
    await app.relaunch();
    await page.getByText('Sign in again').waitFor();
    await captureScreen('kiosk-secret-missing');
  });
});
