import type { Page } from '@playwright/test';
import type { PreviewApp } from '../support/preview-app';
import { describeScreenSizes, expect, test } from '../support';
import { enterPin, setPin } from '../support/enter-pin';
import { submitConnectionTest } from '../support/submit-connection-test';

const PIN = '2580';

async function openPrompt(app: PreviewApp): Promise<void> {
  await app.openKiosk();
  await app.openSettings('Security');
  await setPin(app.page, PIN);
  await app.relaunch();
  await app.waitForPage();
  await app.tapCorner();
  await expect(app.page.getByText('Enter your PIN')).toBeVisible();
}

async function submitSecret(page: Page, secret: string): Promise<void> {
  await page.getByLabel('API key or local secret').fill(secret);
  await page.getByRole('button', { name: 'Reset PIN' }).click();
}

describeScreenSizes((screenSize) => {
  test('security section', async ({ app, page, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings('Security');
    await captureScreen('security-no-pin');

    await page.getByRole('button', { name: 'Set a PIN', exact: true }).click();
    await enterPin(page, PIN);
    await captureScreen('security-set-pin');
    await page.getByRole('button', { name: 'Continue' }).click();
    await enterPin(page, '1111', 'Save PIN');
    await captureScreen('security-pin-mismatch');
    await enterPin(page, PIN, 'Continue');
    await captureScreen('security-confirm-pin');
    await enterPin(page, PIN, 'Save PIN');
    await expect(page.getByText('PIN set')).toBeVisible();
    await expect(page.getByText('PIN set')).toBeHidden();
    await captureScreen('security-pin-on');

    await page.getByRole('button', { name: 'Turn off PIN' }).click();
    await captureScreen('security-remove-pin');
  });

  test('security section on Android', async ({ app, page, captureScreen }) => {
    await app.openKiosk({ device: { operatingSystem: 'android' } });
    await app.openSettings('Security');
    await page.getByRole('button', { name: 'Choose home app' }).scrollIntoViewIfNeeded();
    await captureScreen('security-android');
  });

  test('PIN in Setup', async ({ app, page, servers, captureScreen }) => {
    await app.openFirstRun();
    await submitConnectionTest(page, { port: servers.proxyPort });
    await setPin(page, PIN);
    await expect(page.getByText('PIN set')).toBeHidden();
    await captureScreen('setup-pin-set');
  });

  test('PIN prompt', async ({ app, page, captureScreen }) => {
    await openPrompt(app);
    await captureScreen('pin-prompt');

    await enterPin(page, '1111', 'Unlock');
    await enterPin(page, '25802');
    await captureScreen('pin-wrong');

    await page.getByRole('button', { name: 'Unlock' }).click();
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++)
      await enterPin(page, '1111', 'Unlock');
    await expect(page.getByText('Too many wrong tries')).toBeVisible();
    await captureScreen('pin-lockout');
    await page.getByRole('button', { name: 'Forgot PIN?' }).click();
    await captureScreen('pin-recovery-lockout');
  });

  test('PIN recovery', async ({ app, page, mock, captureScreen }) => {
    await app.openKiosk({ runtime: { hasPin: true } });
    await app.tapCorner();
    await expect(page.getByText('The PIN can’t be checked')).toBeVisible();
    await captureScreen('pin-unreadable');

    await page.getByRole('button', { name: 'Reset PIN' }).click();
    await captureScreen('pin-recovery');
    await submitSecret(page, 'not-the-right-key');
    await expect(page.getByText('Authentication refused')).toBeVisible();
    await captureScreen('pin-recovery-refused');

    await mock.stop();
    await submitSecret(page, 'another-key');
    await expect(page.getByText('Server unreachable')).toBeVisible();
    await captureScreen('pin-recovery-unreachable');
  });

  if (screenSize.endsWith('phone')) {
    test('PIN entry in landscape', async ({ app, page, viewport, captureScreen }) => {
      await openPrompt(app);
      await page.setViewportSize({ width: viewport!.height, height: viewport!.width });
      await enterPin(page, PIN);
      await captureScreen('pin-prompt-landscape');
      await page.getByRole('button', { name: 'Forgot PIN?' }).click();
      await captureScreen('pin-recovery-landscape');

      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await enterPin(page, PIN, 'Unlock');
      await app.openSection('Security');
      await page.getByRole('button', { name: 'Change PIN' }).click();
      await captureScreen('security-change-pin-landscape');
    });
  }
});
