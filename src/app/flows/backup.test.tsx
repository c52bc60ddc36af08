import { fireEvent, screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';
import { FAKE_SERVER } from '../../../dev/fakes/fake-indigo';
import { createBackupText, CUSTOM_SETTINGS } from '../../../dev/testing/create-backup';
import { setField, toggleSwitch } from '../../../dev/testing/form-actions';
import { advanceTime, openSettings, pressButton, renderFirstRun, renderKiosk, runAndSettle } from '../../../dev/testing/render-app';

async function importFile(app, content: string, buttonName = 'Import settings') {
  app.device.state.filesToPick.push({ name: 'panel.json', content });
  await pressButton(buttonName);
  await advanceTime();
}

async function openImportPreview(setup?) {
  const app = await renderKiosk(setup);
  await openSettings('General');
  await importFile(app, await createBackupText());
  return app;
}

async function submitSecret(secret: string) {
  await setField('Local secret for this backup', secret);
  await pressButton('Import');
  await advanceTime();
}

describe('export', () => {
  it('shares a versioned JSON file of the settings', async () => {
    const app = await renderKiosk({ settings: { display: { scale: 2 } } });
    await openSettings('General');

    await pressButton('Export settings');

    const [file] = app.device.state.sharedFiles;
    expect(file).toMatchObject({ mimeType: 'application/json', uri: expect.stringMatching(/sconce-backup-2030-01-15\.json$/) });
    expect(JSON.parse(file.text)).toMatchObject({ format: 'sconce-backup', formatVersion: 1, settings: { display: { scale: 2 } } });
  });

  it('holds neither the secret nor the PIN', async () => {
    const app = await renderKiosk();
    await openSettings('General');
    app.device.state.secureValues.set('pinHash', 'marker-digest');

    await pressButton('Export settings');

    expect(app.device.state.sharedFiles[0].text).not.toMatch(new RegExp(`${FAKE_SERVER.secret}|marker-digest|hasPin`));
  });

  it('says so when sharing fails', async () => {
    const app = await renderKiosk();
    jest.spyOn(app.device.services.sharing, 'shareFile').mockRejectedValue(new Error('No share target.'));
    await openSettings('General');

    await pressButton('Export settings');

    expect(screen.getByText('Couldn’t share the backup. Try again.')).toBeOnTheScreen();
  });
});

describe('import in Settings', () => {
  it('shows what will change before it changes anything', async () => {
    const app = await openImportPreview();

    expect(screen.getByText('Garage', { exact: false })).toBeOnTheScreen();
    expect(screen.getByText('Was: Hallway')).toBeOnTheScreen();
    expect(app.readSettings().server.defaultPageId).toBe(101);
  });

  it('applies a backup of the same server without asking for the secret', async () => {
    const app = await openImportPreview();

    await pressButton('Import');

    expect(app.readSettings()).toMatchObject({ dimming: CUSTOM_SETTINGS.dimming, display: CUSTOM_SETTINGS.display });
  });

  it('leaves the status variables out by default', async () => {
    const app = await openImportPreview();

    await pressButton('Import');

    expect(app.readSettings().statusVariables).toEqual({ batteryVarId: null, currentPageVarId: null });
  });

  it('imports the status variables on request', async () => {
    const app = await openImportPreview();

    await toggleSwitch('Import status variables');
    await pressButton('Import');

    expect(app.readSettings().statusVariables).toEqual(CUSTOM_SETTINGS.statusVariables);
  });

  it('lists a sound that this device lacks with "Choose file"', async () => {
    await openImportPreview();
    await pressButton('Import');

    await pressButton('Back');
    await pressButton('Sounds');

    expect(screen.getByRole('button', { name: /Choose file.*Türklingel/ })).toBeOnTheScreen();
  });

  it('asks for the secret when the server differs', async () => {
    const app = await openImportPreview({ settings: { server: { host: 'other.test' } } });

    await pressButton('Import');

    expect(screen.getByText('Enter your local secret.')).toBeOnTheScreen();
    expect(app.readSettings().server.host).toBe('other.test');
  });

  it('changes nothing when the new server refuses the secret', async () => {
    const app = await openImportPreview({ settings: { server: { host: 'other.test' } } });
    const previousSettings = app.readSettings();

    await submitSecret('wrong');

    expect(screen.getByText('Authentication refused')).toBeOnTheScreen();
    expect(app.readSettings()).toEqual(previousSettings);
  });

  it('changes nothing when secure storage refuses the secret', async () => {
    const app = await openImportPreview({ settings: { server: { host: 'other.test' } } });
    const previousSettings = app.readSettings();
    jest.spyOn(app.device.services.secureStorage, 'setItem').mockRejectedValue(new Error('Keystore unavailable.'));

    await submitSecret(FAKE_SERVER.secret);

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(app.readSettings()).toEqual(previousSettings);
  });

  it('changes nothing when the sheet is closed while the server is being asked', async () => {
    const app = await openImportPreview({ settings: { server: { host: 'other.test' } } });
    const delayBody = () => new Promise(resolve => setTimeout(resolve, 5000, '[]'));
    jest.spyOn(app.server, 'createReply').mockImplementation(() => ({ status: 200, body: delayBody() }));
    await submitSecret(FAKE_SERVER.secret);

    await pressButton('Close');
    await advanceTime(6000);

    expect(app.readSettings().server.host).toBe('other.test');
  });

  it('needs no secret when the panel keeps its server address', async () => {
    const app = await openImportPreview({ settings: { server: { host: 'other.test' } } });
    await pressButton('Import');

    await toggleSwitch('Keep this panel’s server address');
    await pressButton('Import');

    expect(app.readSettings().server).toMatchObject({ host: 'other.test', defaultPageId: 102 });
  });

  it('says when nothing would change', async () => {
    const app = await renderKiosk();
    await openSettings('General');

    await importFile(app, await createBackupText({}));

    expect(screen.getByText('Nothing would change')).toBeOnTheScreen();
  });

  it.each([
    ['a wrong file', '{"name":"other"}', '“panel.json” isn’t a Sconce backup'],
    ['a newer version', '{"format":"sconce-backup","formatVersion":2}', '“panel.json” is from a newer Sconce'],
    ['a file over 1 MB', ' '.repeat(1024 * 1024 + 1), '“panel.json” is over 1 MB'],
  ])('names the cause for %s', async (_description, content, expectedMessage) => {
    const app = await renderKiosk();
    await openSettings('General');

    await importFile(app, content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

it('sets up a new panel from a backup and its secret', async () => {
  const app = await renderFirstRun();
  await advanceTime(2000);
  await importFile(app, await createBackupText(), 'Restore from a backup');

  await submitSecret(` ${FAKE_SERVER.secret} `);
  await advanceTime();

  expect(app.getVisiblePageId()).toBe(102);
});

describe('general', () => {
  it('applies the chosen appearance', async () => {
    await renderKiosk();
    await openSettings('General');

    await runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name: 'Dark' })));

    expect(Uniwind.currentTheme).toBe('dark');
  });

  it.each(['Version 1.0.0', 'No data is collected', 'An unofficial app'])('shows %j under About', async (text) => {
    await renderKiosk();

    await openSettings('General');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('keeps everything when a reset is cancelled', async () => {
    const app = await renderKiosk();
    await openSettings('General');

    await pressButton('Reset Sconce');
    await pressButton('Cancel');

    expect(app.readStores().runtime.getState().configured).toBe(true);
  });

  it('returns to Setup after a reset, with no secret, sound file, socket or server data left', async () => {
    const app = await renderKiosk({ settings: CUSTOM_SETTINGS });
    const { files } = app.device.services.fileSystem;
    files.set('file:///documents/sounds/a.mp3', new Uint8Array(3));
    await openSettings('General');

    await pressButton('Reset Sconce');
    await pressButton('Erase everything');
    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Test connection' })).toBeOnTheScreen();
    expect([app.device.state.secureValues.size, files.size, app.server.connections.size]).toEqual([0, 0, 0]);
    expect([...app.device.state.storedValues.values()].join()).not.toMatch(/indigo\.test|Hallway|panel_/);
  });
});
