import type { ElementOverride } from '@/lib/page-bridge/press-feedback';
import { describeScreenSizes, expect, test } from '../support';
import { tapAtElement } from '../support/page-elements';

const OVERRIDES: ElementOverride[] = [
  { elementId: 'btnLight', animation: 'ripple', soundId: 3 },
  { elementId: '101:274,276,230x148', animation: 'pulse', soundId: 9 },
  { elementId: 'garageDoorOpenerLeftBayConfirmationButtonWithStatusImage', animation: 'none', soundId: 104 },
];

describeScreenSizes(() => {
  test('press feedback and a new override', async ({ app, page, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings('Press feedback');
    await captureScreen('settings-press-feedback');

    await page.getByRole('button', { name: 'Default sound' }).click();
    await captureScreen('press-feedback-sounds');
    await page.getByRole('button', { name: 'Done' }).click();

    await page.getByRole('button', { name: 'Add override' }).click();
    await captureScreen('override-new');

    await page.getByRole('button', { name: 'Pick on the page' }).click();
    await page.mouse.click(4, 4);
    await expect(page.getByText(/^There is no button there/)).toBeVisible();
    await captureScreen('override-pick-not-found');

    await tapAtElement(app, 'Porch light');
    await expect(page.getByTestId('picked-element')).toBeVisible();
    await captureScreen('override-pick-selected');

    await page.getByRole('button', { name: 'Use this button' }).click();
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await captureScreen('override-discard');
  });

  test('existing overrides', async ({ app, page, captureScreen }) => {
    await app.openKiosk({ settings: { pressFeedback: { overrides: OVERRIDES } } });
    await app.openSettings('Press feedback');
    await page.getByRole('button', { name: 'Add override' }).scrollIntoViewIfNeeded();
    await captureScreen('settings-press-feedback-overrides');

    await page.getByRole('button', { name: 'Hallway button at 274, 276' }).click();
    await captureScreen('override-edit');

    await page.getByLabel('Element ID').fill('btnLight');
    await captureScreen('override-duplicate');

    await page.getByRole('button', { name: 'Delete override' }).click();
    await captureScreen('override-delete');
  });

  test('press feedback with reduced motion and without a live page', async ({ app, mock, page, captureScreen }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await mock.stop();
    await app.launchConfigured();
    await page.getByText('Waiting for server').waitFor();
    await app.openSettings('Press feedback');
    await page.getByRole('button', { name: 'Add override' }).click();
    await captureScreen('override-no-page-reduced-motion');
  });
});
