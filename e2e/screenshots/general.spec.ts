import type { Page } from '@playwright/test';
import { Buffer } from 'node:buffer';
import backup from '../../src/features/backup/fixtures/backup-v1.json';
import { describeScreenSizes, expect, test } from '../support';

async function importFile(page: Page, buttonName: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: 'sconce-backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

function createBackupText(port: number): string {
  const server = { ...backup.settings.server, host: 'localhost', port };
  return JSON.stringify({ ...backup, settings: { ...backup.settings, server, general: { appearance: 'system' } } });
}

describeScreenSizes(() => {
  test('general', async ({ app, page, servers, captureScreen }) => {
    await app.openKiosk({ settings: { sounds: { imported: [{ id: 100, name: 'Horn', fileUri: 'sounds/horn.mp3', durationMs: 800 }] } } });
    await app.openSettings('General');
    await captureScreen('general');

    await importFile(page, 'Import settings', '{}');
    await expect(page.getByText('Nothing was imported')).toBeVisible();
    await captureScreen('backup-wrong-file');

    await importFile(page, 'Choose another file', createBackupText(servers.proxyPort));
    await expect(page.getByText('Import these settings?')).toBeVisible();
    await captureScreen('backup-preview');

    await page.getByRole('button', { name: /^Show all/ }).click();
    await page.getByText('Announcement volume').scrollIntoViewIfNeeded();
    await captureScreen('backup-all-changes');

    await page.getByRole('dialog', { name: 'Import these settings?' }).getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Reset Sconce' }).click();
    await expect(page.getByText('Reset Sconce?')).toBeVisible();
    await captureScreen('general-reset');
  });

  test('restore in Setup', async ({ app, page, servers, captureScreen }) => {
    await app.openFirstRun();
    await importFile(page, 'Restore from a backup', createBackupText(servers.proxyPort));
    await page.getByLabel('Local secret for this backup').fill('wrong');
    await page.getByRole('button', { name: 'Import', exact: true }).click();
    await page.getByText('Authentication refused').waitFor();
    await page.getByRole('button', { name: 'Import', exact: true }).scrollIntoViewIfNeeded();
    await captureScreen('backup-secret-refused');
  });
});
