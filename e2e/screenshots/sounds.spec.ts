import { Buffer } from 'node:buffer';
import { describeScreenSizes, expect, test } from '../support';
import { pickSoundFiles, readMp3Fixture } from '../support/sound-files';

describeScreenSizes(() => {
  test('built-in sounds and speech', async ({ app, page, captureScreen }) => {
    await app.openKiosk();
    await app.openSettings('Sounds');
    await captureScreen('settings-sounds');

    await page.getByLabel('Text to speak').fill('');
    await page.getByRole('button', { name: 'Speak', exact: true }).click();
    await page.getByText('To speak from Indigo').scrollIntoViewIfNeeded();
    await captureScreen('settings-sounds-speech-empty');

    await page.getByText('To play a sound from Indigo').scrollIntoViewIfNeeded();
    await page.getByRole('button', { name: 'Play Clock tower' }).click();
    await captureScreen('settings-sounds-built-in');
  });

  test('imported sounds', async ({ app, page, captureScreen }) => {
    await app.openKiosk({
      settings: {
        sounds: { imported: [{ id: 100, name: 'Washing machine is done', fileUri: null, durationMs: 4200 }], nextSoundId: 101 },
        pressFeedback: { defaultSoundId: 100, overrides: [{ elementId: 'btnLight', animation: 'ripple', soundId: 100 }] },
      },
    });
    await app.openSettings('Sounds');
    await pickSoundFiles(page, { 'Garden gate.mp3': readMp3Fixture('chime'), 'Dinner is ready, everybody to the kitchen.mp3': readMp3Fixture('success') });
    await expect(page.getByRole('button', { name: 'Play Dinner' })).toBeVisible();
    await captureScreen('settings-sounds-imported');

    await pickSoundFiles(page, { 'Voice note.ogg': Buffer.from('OggS'), 'Broken.mp3': Buffer.from('not audio') });
    await page.getByRole('button', { name: 'Dismiss' }).scrollIntoViewIfNeeded();
    await captureScreen('settings-sounds-import-failed');

    await page.getByRole('button', { name: 'Rename Garden gate' }).click();
    await expect(page.getByLabel('Sound name')).toBeVisible();
    await captureScreen('settings-sounds-rename');
    await page.getByRole('button', { name: 'Save' }).click();

    await page.getByRole('button', { name: 'Delete Washing machine' }).click();
    await expect(page.getByRole('button', { name: 'Delete sound' })).toBeVisible();
    await captureScreen('settings-sounds-delete');
  });
});
