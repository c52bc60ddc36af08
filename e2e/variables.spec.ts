import type { MockServer } from '../dev/mock-server';
import { PAGE_IDS, VARIABLE_IDS } from '../dev/mock-server';
import { expect, test } from './support';

const DOORBELL_SOUND_ID = 11;
const RECONNECT_TIMEOUT_MS = 20_000;

function pollValue(mock: MockServer, variableId: number) {
  return expect.poll(() => mock.getVariable(variableId)?.value);
}

test('the page variable changes the page, also to one that is not allowed', async ({ app, mock }) => {
  await app.openKiosk({ settings: { pages: { allowedPageIds: [] } } });
  mock.pushVariable({ variableId: VARIABLE_IDS.page, value: '102' });
  await app.waitForPage(PAGE_IDS.livingRoom);
  await expect(app.getVisiblePage().getByAltText('Floor lamp')).toBeVisible();
});

test('values that changed while the server was stopped are applied after its restart', async ({ app, mock }) => {
  await app.openKiosk();
  await mock.stop();
  mock.pushVariable({ variableId: VARIABLE_IDS.page, value: '103' });
  mock.pushVariable({ variableId: VARIABLE_IDS.brightness, value: '0,3' });
  await mock.restart();

  await expect.poll(() => app.getVisiblePageId(), { timeout: RECONNECT_TIMEOUT_MS }).toBe(PAGE_IDS.garage);
  await expect.poll(async () => (await app.getDeviceState()).brightness).toBeCloseTo(0.3);
});

test('a doorbell chimes and shows its camera twice in a row', async ({ app, mock }) => {
  await app.openKiosk();
  for (const ringCount of [1, 2]) {
    mock.pushVariable({ variableId: VARIABLE_IDS.page, value: String(PAGE_IDS.frontDoor) });
    mock.pushVariable({ variableId: VARIABLE_IDS.sound, value: String(DOORBELL_SOUND_ID) });
    await app.waitForPage(PAGE_IDS.frontDoor);
    await expect.poll(async () => (await app.getDeviceEvents('sound')).filter(event => event.value === DOORBELL_SOUND_ID)).toHaveLength(ringCount);

    await app.getVisiblePage().getByAltText('Hallway').click();
    await app.waitForPage(PAGE_IDS.hallway);
    await pollValue(mock, VARIABLE_IDS.page).toBe('');
  }
});

test('status variables report the battery and follow the page', async ({ app, mock }) => {
  await app.openKiosk({
    settings: { statusVariables: { batteryVarId: VARIABLE_IDS.battery, currentPageVarId: VARIABLE_IDS.currentPage } },
    device: { batteryLevel: 0.42 },
  });
  await pollValue(mock, VARIABLE_IDS.battery).toBe('42');
  await pollValue(mock, VARIABLE_IDS.currentPage).toBe('101');

  await app.getVisiblePage().getByAltText('Living room').click();
  await pollValue(mock, VARIABLE_IDS.currentPage).toBe('102');
});

test('a hidden variable is shown in Settings and works again when it returns', async ({ app, page, mock }) => {
  await app.openKiosk();
  await app.openSettings('Server variables');
  mock.setVariableHidden(VARIABLE_IDS.page, true);
  await expect(page.getByText(/^Not found.*Remote Display/)).toBeVisible();

  mock.setVariableHidden(VARIABLE_IDS.page, false);
  await app.closeSettings();
  mock.pushVariable({ variableId: VARIABLE_IDS.page, value: '103' });
  await app.waitForPage(PAGE_IDS.garage);
});

test('a variable that is chosen by name among 5,000 drives the page', async ({ app, page, mock }) => {
  mock.addVariables(Array.from({ length: 5000 }, (_, index) => ({ id: 10_000 + index, name: `zone_${index}` })));
  await app.openKiosk({ settings: { variables: { pageVarId: null } } });
  await app.openSettings('Server variables');
  await page.getByRole('button', { name: 'Choose page variable' }).click();
  await page.getByLabel('Search').fill('zone 4999');
  await page.getByRole('button', { name: 'zone_4999' }).click();
  await expect(page.getByLabel('Page variable ID', { exact: true })).toHaveValue('14999');

  await app.closeSettings();
  mock.pushVariable({ variableId: 14_999, value: '103' });
  await app.waitForPage(PAGE_IDS.garage);
});

test('a typed ID is committed on blur', async ({ app, page }) => {
  await app.openKiosk({ settings: { variables: { soundVarId: null } } });
  await app.openSettings('Server variables');
  await page.getByLabel('Sound variable ID').fill(String(VARIABLE_IDS.sound));
  await page.keyboard.press('Tab');
  await expect(page.getByText('panel_sound')).toBeVisible();
});
