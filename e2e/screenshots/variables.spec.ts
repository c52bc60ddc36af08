import type { Page } from '@playwright/test';
import { VARIABLE_IDS } from '../../dev/mock-server';
import { describeScreenSizes, expect, test } from '../support';

const STATUS_VARIABLES = { batteryVarId: VARIABLE_IDS.battery, currentPageVarId: VARIABLE_IDS.currentPage };

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function submitId(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
  await page.keyboard.press('Enter');
}

describeScreenSizes(() => {
  test('variable bindings', async ({ app, page, mock, captureScreen }) => {
    await app.openKiosk({ settings: { statusVariables: STATUS_VARIABLES } });
    mock.pushVariable({ variableId: VARIABLE_IDS.brightness, value: '90%' });
    await app.openSettings('Server variables');
    await expect(page.getByText('Value: 90%')).toBeAttached();
    await captureScreen('variables-linked');

    await page.getByText('Sconce writes the ID of the page').scrollIntoViewIfNeeded();
    await captureScreen('variables-status');

    await pressButton(page, 'Unlink battery variable');
    await captureScreen('variables-unlink');
    await pressButton(page, 'Cancel');

    mock.deleteVariable(VARIABLE_IDS.page);
    mock.renameVariable(VARIABLE_IDS.brightness, 'upstairs_hallway_wall_panel_night_time_brightness_level');
    mock.pushVariable({ variableId: VARIABLE_IDS.brightness, value: 'dim' });
    await page.getByText('2 variables need your attention.').scrollIntoViewIfNeeded();
    await captureScreen('variables-problems');

    await submitId(page, 'Brightness variable ID', String(VARIABLE_IDS.sound));
    await page.getByText('This is already the sound variable.').scrollIntoViewIfNeeded();
    await captureScreen('variables-invalid-id');

    await mock.stop();
    await page.getByText('Values are shown once Indigo is connected.').scrollIntoViewIfNeeded();
    await captureScreen('variables-offline');
  });

  test('variable picker', async ({ app, page, mock, captureScreen }) => {
    await app.openKiosk({ settings: { variables: { pageVarId: null, brightnessVarId: null, soundVarId: null } } });
    await app.openSettings('Server variables');
    await captureScreen('variables-unlinked');

    await submitId(page, 'Battery variable ID', String(VARIABLE_IDS.isDaylight));
    await page.getByText('This variable is read-only').scrollIntoViewIfNeeded();
    await captureScreen('variables-read-only');

    await pressButton(page, 'Choose page variable');
    await page.getByRole('button', { name: 'house_status' }).waitFor();
    await captureScreen('variables-picker');

    await pressButton(page, 'house_status');
    await page.getByText('Use “house_status”?').waitFor();
    await captureScreen('variables-confirm');
    await pressButton(page, 'Cancel');

    mock.setSilent(true);
    await pressButton(page, 'Choose page variable');
    await page.getByText('Reading variables from Indigo').waitFor();
    await captureScreen('variables-picker-loading');

    await mock.stop();
    await page.getByText('Server unreachable').waitFor();
    await captureScreen('variables-picker-offline');

    mock.clearFaults();
    await mock.restart();
    mock.setHttpFault({ status: 500 });
    await pressButton(page, 'Try again');
    await page.getByText('The server reported an error').waitFor();
    await captureScreen('variables-picker-error');

    mock.clearFaults();
    mock.getVariables().forEach(variable => mock.deleteVariable(variable.id));
    await pressButton(page, 'Try again');
    await page.getByText('No variables yet').waitFor();
    await captureScreen('variables-picker-empty');
  });
});
