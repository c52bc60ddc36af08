import type { PreviewApp } from './support/preview-app';
import { PAGE_IDS, TEST_SECRET } from '../dev/mock-server';
import { expect, test } from './support';
import { enterPin, setPin } from './support/enter-pin';
import { submitConnectionTest } from './support/submit-connection-test';

const PIN = '2580';

const getBackToKioskButton = (app: PreviewApp) => app.page.getByRole('button', { name: 'Back to kiosk' });

async function openPrompt(app: PreviewApp): Promise<void> {
  await app.openKiosk();
  await app.openSettings('Security');
  await setPin(app.page, PIN);
  await app.closeSettings();
  await app.tapCorner();
}

test('a PIN from Setup locks Settings', async ({ app, page, servers }) => {
  await app.openFirstRun();
  await submitConnectionTest(page, { port: servers.proxyPort });
  await setPin(page, PIN);
  await page.getByRole('button', { name: 'Start kiosk' }).click();
  await app.waitForPage(PAGE_IDS.hallway);

  await app.tapCorner();
  await enterPin(page, PIN, 'Unlock');

  await expect(getBackToKioskButton(app)).toBeVisible();
});

test('five wrong tries lock the prompt across a relaunch', async ({ app, page }) => {
  await openPrompt(app);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++)
    await enterPin(page, '1111', 'Unlock');
  await expect(page.getByText('Too many wrong tries')).toBeVisible();

  await app.relaunch();
  await app.waitForPage();
  await app.tapCorner();

  await expect(page.getByRole('timer')).toHaveText(/^Try again in \d+ seconds\.$/);
  await expect(page.getByRole('button', { name: '1', exact: true })).toBeDisabled();
});

test('"Forgot PIN?" removes the PIN for the secret that the server accepts', async ({ app, page }) => {
  await openPrompt(app);
  await page.getByRole('button', { name: 'Forgot PIN?' }).click();

  await page.getByLabel('API key or local secret').fill(TEST_SECRET);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Protect Settings with a PIN' })).toBeVisible();
});

for (const size of [{ width: 320, height: 568 }, { width: 568, height: 320 }]) {
  test(`the whole prompt fits ${size.width}×${size.height} without scrolling`, async ({ app, page }) => {
    await openPrompt(app);

    await page.setViewportSize(size);

    await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeInViewport({ ratio: 1 });
    for (const name of ['1', 'Unlock', 'Forgot PIN?'])
      await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  });
}
