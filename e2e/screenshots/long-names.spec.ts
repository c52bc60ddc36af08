import { PAGE_IDS, VARIABLE_IDS } from '../../dev/mock-server';
import { getDemoPage } from '../../dev/mock-server/demo/demo-pages';
import { describeScreenSizes, test } from '../support';

const PAGE_ID = 1_954_402_716;
const PAGE_NAME = 'Upstairs hallway, guest bathroom and stairs (landscape, large buttons)';
const VARIABLE_NAME = 'upstairs_hallway_wall_panel_night_time_announcement_text';
const SOUND = { id: 100, name: 'The washing machine in the basement has finished its program', fileUri: null, durationMs: 4200 };

describeScreenSizes(() => {
  test('long page names', async ({ app, page, mock, captureScreen }) => {
    mock.addPage({ ...getDemoPage(PAGE_IDS.hallway), id: PAGE_ID, name: PAGE_NAME });
    await app.openKiosk({
      settings: { server: { defaultPageId: PAGE_ID }, sounds: { imported: [SOUND], nextSoundId: 101 }, pressFeedback: { defaultSoundId: SOUND.id } },
    });
    await app.openSettings();
    await page.getByText(PAGE_NAME).waitFor();
    await captureScreen('long-names-settings');

    await app.openSection('Pages');
    await captureScreen('long-names-pages');

    await page.getByRole('button', { name: 'Choose the default page' }).click();
    await page.getByRole('button', { name: 'Garage' }).waitFor();
    await page.getByLabel('Search').fill('stairs');
    await captureScreen('long-names-page-picker');
  });

  test('long variable names and values', async ({ app, page, mock, captureScreen }) => {
    mock.renameVariable(VARIABLE_IDS.isDaylight, VARIABLE_NAME);
    mock.pushVariable({ variableId: VARIABLE_IDS.isDaylight, value: SOUND.name });
    await app.openKiosk();
    await app.openSettings('Server variables');
    await page.getByRole('button', { name: 'Choose brightness variable' }).click();
    await page.getByLabel('Search').fill('upstairs');
    await page.getByRole('button', { name: 'upstairs_hallway' }).waitFor();
    await captureScreen('long-names-variable-picker');
  });
});
