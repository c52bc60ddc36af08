import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createBackupText, CUSTOM_SETTINGS } from '../../../dev/testing/create-backup';
import { createTestContext } from '../../../dev/testing/test-context';
import { MAX_BACKUP_BYTES, parseBackup, pickBackup } from './read-backup';

const parseText = (text: string) => parseBackup(Buffer.from(text));

async function parseEditedBackup(editDocument) {
  const document = JSON.parse(await createBackupText());
  editDocument(document);
  return parseText(JSON.stringify(document));
}

describe('parseBackup', () => {
  it('reads a file of format version 1 whole', () => {
    const bytes = readFileSync(path.join(__dirname, 'fixtures/backup-v1.json'));

    expect(parseBackup(bytes)).toEqual({ backup: JSON.parse(bytes.toString()) });
  });

  it('reads a file that an editor saved with a byte order mark and CRLF', async () => {
    const text = await createBackupText();

    expect(parseText(`\uFEFF${text.replaceAll('\n', '\r\n')}`)).toEqual({ backup: JSON.parse(text) });
  });

  it('normalizes a host that was typed into the file', async () => {
    const { backup } = await parseEditedBackup(document => document.settings.server.host = ' Indigo.LOCAL ');

    expect(backup.settings.server.host).toBe('indigo.local');
  });

  it.each([
    ['', 'empty'],
    [' \r\n', 'empty'],
    ['{"format": "sconce-backup",', 'notJson'],
    ['{"name": "another app"}', 'notBackup'],
    ['null', 'notBackup'],
    ['{"format": "sconce-backup", "formatVersion": 2}', 'newerVersion'],
  ])('refuses %j as %s', (text, cause) => {
    expect(parseText(text)).toEqual({ failure: { cause } });
  });

  it.each(['latin1', 'utf16le'])('refuses a file saved as %s, instead of garbling its names', async (encoding) => {
    expect(parseBackup(Buffer.from(await createBackupText(), encoding))).toEqual({ failure: { cause: 'notUtf8' } });
  });

  it.each([
    ['display.scale', settings => settings.display.scale = 9],
    ['dimming', settings => delete settings.dimming],
    ['server.host', settings => settings.server.host = 'indigo.test/path'],
    ['dimming.endTime', settings => settings.dimming.endTime = settings.dimming.startTime],
    ['variables', settings => settings.statusVariables.batteryVarId = settings.variables.pageVarId],
    ['pages.allowedPageIds', settings => settings.pages.allowedPageIds = [101, 101]],
    ['sounds.imported', settings => settings.sounds.imported.push(settings.sounds.imported[0])],
  ])('names the invalid setting %s', async (settingPath, editSettings) => {
    const result = await parseEditedBackup(document => editSettings(document.settings));

    expect(result).toEqual({ failure: { cause: 'invalidValue', path: `settings.${settingPath}` } });
  });

  it('ignores a file path in a sound, so that a backup cannot point at files on the device', async () => {
    const { backup } = await parseEditedBackup(document => document.settings.sounds.imported = CUSTOM_SETTINGS.sounds.imported);

    expect(backup.settings.sounds.imported).toEqual([{ id: 100, name: 'Türklingel', durationMs: 1500 }]);
  });
});

describe('pickBackup', () => {
  it('refuses a file over 1 MB without reading it', async () => {
    const { platform, device } = await createTestContext();
    device.state.filesToPick.push({ name: 'video.mov', content: new Uint8Array(MAX_BACKUP_BYTES + 1) });
    const readBytes = jest.spyOn(platform.fileSystem, 'readBytes');

    expect(await pickBackup(platform)).toEqual({ fileName: 'video.mov', failure: { cause: 'tooLarge' } });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('deletes the copy that the picker made', async () => {
    const { platform, device } = await createTestContext();
    device.state.filesToPick.push({ name: 'backup.json', content: await createBackupText() });

    await pickBackup(platform);

    expect(platform.fileSystem.files.size).toBe(0);
  });

  it('resolves with null when the picker is cancelled', async () => {
    expect(await pickBackup((await createTestContext()).platform)).toBeNull();
  });
});
