import type { Page } from '@playwright/test';
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { VARIABLE_IDS } from '../dev/mock-server';
import { expect, test } from './support';
import { pickSoundFiles, readMp3Fixture } from './support/sound-files';

type RecordingWindow = Window & { playedDurations?: number[] };

/** Returns the duration in seconds, to one decimal, of each file that the browser has played to its end. */
function getPlayedDurations(page: Page): Promise<number[]> {
  return page.evaluate(() => (window as RecordingWindow).playedDurations ?? []);
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    const playedDurations: number[] = [];
    (window as RecordingWindow).playedDurations = playedDurations;
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.onended = () => playedDurations.push(Math.round(this.duration * 10) / 10);
      return play.call(this);
    };
  });
});

test('two imported mp3 files get the IDs 100 and 101, and the sound variable plays the second', async ({ app, page, mock }) => {
  await app.openKiosk();
  await app.openSettings('Sounds');

  await pickSoundFiles(page, { 'Bell.MP3': readMp3Fixture('success'), 'Tür öffnen.mp3': readMp3Fixture('chime') });
  await expect(page.getByRole('button', { name: 'Play Bell' })).toContainText('ID 100');
  await expect(page.getByRole('button', { name: 'Play Tür öffnen' })).toContainText('ID 101');
  await app.closeSettings();
  mock.pushVariable({ variableId: VARIABLE_IDS.sound, value: '101' });

  await expect.poll(() => getPlayedDurations(page)).toEqual([expect.closeTo(1.4, 0)]);
  expect(await app.getDeviceEvents('sound')).toEqual([{ type: 'sound', value: 101 }]);
});

test('an imported wav file plays after a relaunch', async ({ app, page }) => {
  await app.openKiosk();
  await app.openSettings('Sounds');
  await pickSoundFiles(page, { 'Gate.wav': readFileSync(path.join(__dirname, '../assets/sounds/error.wav')) });
  await expect(page.getByText('ID 100 · 0.5 s')).toBeVisible();

  await app.relaunch();
  await app.waitForPage();
  await app.openSettings('Sounds');
  await page.getByRole('button', { name: 'Play Gate' }).click();

  await expect.poll(() => getPlayedDurations(page)).toEqual([0.5]);
});

test('a file that the browser cannot decode is named and takes no ID', async ({ app, page }) => {
  await app.openKiosk();
  await app.openSettings('Sounds');

  await pickSoundFiles(page, { 'Broken.mp3': Buffer.from('This is text.'), 'Bell.mp3': readMp3Fixture('success') });

  await expect(page.getByText('“Broken.mp3” can’t be played')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play Bell' })).toContainText('ID 100');
});

test('the ID of a deleted sound is not used again', async ({ app, page }) => {
  await app.openKiosk();
  await app.openSettings('Sounds');
  await pickSoundFiles(page, { 'Bell.mp3': readMp3Fixture('success') });
  await page.getByRole('button', { name: 'Delete Bell' }).click();
  await page.getByRole('button', { name: 'Delete sound' }).click();

  await pickSoundFiles(page, { 'Gate.mp3': readMp3Fixture('chime') });

  await expect(page.getByRole('button', { name: 'Play Gate' })).toContainText('ID 101');
});

test('the sound variable plays a built-in sound', async ({ app, page, mock }) => {
  await app.openKiosk();
  // A browser plays audio only after a gesture.
  await app.tapCorner(1);

  mock.pushVariable({ variableId: VARIABLE_IDS.sound, value: '11' });

  await expect.poll(() => getPlayedDurations(page)).toContain(2.4);
});

test('"SPEECH: Door open" speaks "Door open"', async ({ app, mock }) => {
  await app.openKiosk();

  mock.pushVariable({ variableId: VARIABLE_IDS.sound, value: 'SPEECH: Door open' });

  await expect.poll(() => app.getDeviceEvents('speech')).toEqual([{ type: 'speech', value: 'Door open' }]);
});
