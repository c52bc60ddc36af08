import { PAGE_IDS, TEST_SECRET, VARIABLE_IDS } from '../dev/mock-server';
import { expect, test } from './support';
import { PreviewApp } from './support/preview-app';

test('a second panel is set up from the backup of the first', async ({ app, page, mock, servers, browser }) => {
  await app.openKiosk({ settings: { server: { defaultPageId: PAGE_IDS.livingRoom }, dimming: { defaultBrightness: 0.55 } } });
  await app.openSettings('General');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export settings' }).click();
  const backupPath = await (await download).path();

  const secondPanel = new PreviewApp(await browser.newPage(), servers);
  await secondPanel.openFirstRun();
  const fileChooser = secondPanel.page.waitForEvent('filechooser');
  await secondPanel.page.getByRole('button', { name: 'Restore from a backup' }).click();
  await (await fileChooser).setFiles(backupPath);
  await secondPanel.page.getByLabel(/for this backup$/).fill(TEST_SECRET);
  await secondPanel.page.getByRole('button', { name: 'Import', exact: true }).click();

  await secondPanel.waitForPage(PAGE_IDS.livingRoom);
  await expect.poll(async () => (await secondPanel.getDeviceState()).brightness).toBe(0.55);
  mock.pushVariable({ variableId: VARIABLE_IDS.page, value: String(PAGE_IDS.garage) });
  await secondPanel.waitForPage(PAGE_IDS.garage);
  await secondPanel.page.close();
});
