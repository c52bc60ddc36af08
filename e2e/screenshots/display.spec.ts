import { describeScreenSizes, expect, test } from '../support';
import { tapAtElement } from '../support/page-elements';

describeScreenSizes(() => {
  test('display settings', async ({ app, page, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings('Display');
    await captureScreen('settings-display');

    await page.getByRole('radio', { name: 'Fill' }).click();
    await page.getByLabel('Page width').fill('1200');
    await page.getByLabel('Offset X').fill('-120');
    await page.getByLabel('Offset Y').fill('1.5');
    await page.getByRole('switch', { name: 'Lock rotation' }).click();
    await captureScreen('settings-display-customized');

    await page.getByRole('button', { name: 'Reset size and position' }).click();
    await captureScreen('settings-display-reset');
  });

  test('adjusting on the page', async ({ app, page, captureScreen }) => {
    await app.openKiosk({ settings: { display: { scale: 0.9, offsetY: -20 } } });
    await app.openSettings('Display');
    await page.getByRole('button', { name: 'Adjust on the page' }).click();
    await captureScreen('display-adjust');
  });

  test('video box', async ({ app, page, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings('Display');
    await page.getByRole('button', { name: 'Pick the video box' }).click();
    await captureScreen('display-pick-box');

    await tapAtElement(app, 'Porch camera');
    await expect(page.getByTestId('picked-element')).toBeVisible();
    await captureScreen('display-pick-box-selected');

    await page.getByRole('button', { name: 'Use this box' }).click();
    await page.getByText(/^A button that links to a website/).scrollIntoViewIfNeeded();
    await captureScreen('settings-display-video-boxes');

    await page.getByRole('button', { name: 'Remove the video box of Hallway' }).click();
    await captureScreen('settings-display-remove-box');
  });

  test('display settings with the page off the screen', async ({ app, captureScreen }) => {
    await app.openKiosk({ settings: { display: { offsetX: 5000 } } });
    await app.openSettings('Display');
    await captureScreen('settings-display-off-screen');
  });

  test('display settings without a live page', async ({ app, mock, page, captureScreen }) => {
    await mock.stop();
    await app.launchConfigured();
    await page.getByText('Waiting for server').waitFor();
    await app.openSettings('Display');
    await captureScreen('settings-display-no-page');
  });
});
