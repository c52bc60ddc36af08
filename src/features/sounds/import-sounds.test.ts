import type { TestSetup } from '../../../dev/testing/test-context';
import { settingsSchema } from '@/stores/settings-schema';
import { AUDIO_FILE_HEADER, FAKE_DURATION_MS } from '../../../dev/fakes/fake-audio';
import { advanceTimers } from '../../../dev/testing/advance-timers';
import { createTestContext } from '../../../dev/testing/test-context';
import { deleteSound } from './edit-sounds';
import { importSounds } from './import-sounds';
import { DECODE_TIMEOUT_MS, MAX_FILE_SIZE_BYTES } from './sound-files';

async function createLibrary(setup?: TestSetup) {
  const context = await createTestContext(setup);
  return {
    context,
    files: context.platform.fileSystem.files,
    getSounds: () => context.stores.settings.getState().sounds,
    importFile: (name: string, content = AUDIO_FILE_HEADER, soundId?: number) => {
      context.device.state.filesToPick = [{ name, content }];
      return importSounds(context, soundId);
    },
  };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['Bell.MP3', 'Bell'],
  ['Front door v1.2.m4a', 'Front door v1.2'],
  ['Tu\u0308r #1 100%.wav', 'Tür #1 100%'],
  ['.mp3', '.mp3'],
  [`${'a'.repeat(59)}🔔.mp3`, 'a'.repeat(59)],
])('imports %s as "%s"', async (fileName, name) => {
  const { context, importFile, getSounds } = await createLibrary();
  await importFile(fileName);
  expect(getSounds().imported).toEqual([{ id: 100, name, durationMs: FAKE_DURATION_MS, fileUri: expect.stringMatching(/^sounds\/[\w-]+\.(mp3|m4a|wav)$/) }]);
  expect(settingsSchema.safeParse(context.stores.settings.getState()).success).toBe(true);
});

it('keeps only the copy in the documents directory, and no player', async () => {
  const { context, importFile, getSounds, files } = await createLibrary();
  await importFile('Bell.mp3');
  expect([...files.keys()]).toEqual([`file:///documents/${getSounds().imported[0]!.fileUri}`]);
  expect(context.platform.audio.players.size).toBe(0);
});

it('accepts a file of exactly 10 MB', async () => {
  const { importFile } = await createLibrary();
  expect(await importFile('Long.wav', AUDIO_FILE_HEADER.padEnd(MAX_FILE_SIZE_BYTES))).toEqual({ importedCount: 1, failures: [] });
});

it.each([
  ['unsupportedFormat', 'Bell.ogg', AUDIO_FILE_HEADER],
  ['unsupportedFormat', 'mp3', AUDIO_FILE_HEADER],
  ['empty', 'Bell.mp3', ''],
  ['tooLarge', 'Bell.mp3', AUDIO_FILE_HEADER.padEnd(MAX_FILE_SIZE_BYTES + 1)],
  ['undecodable', 'Bell.mp3', 'text'],
])('reports %s for %s, takes no ID and leaves no file', async (cause, fileName, content) => {
  const { importFile, getSounds, files } = await createLibrary();
  expect(await importFile(fileName, content)).toEqual({ importedCount: 0, failures: [{ fileName, cause }] });
  expect(getSounds()).toMatchObject({ imported: [], nextSoundId: 100 });
  expect(files.size).toBe(0);
});

it('deletes a partial copy when the storage is full', async () => {
  const { context, importFile, files } = await createLibrary();
  jest.spyOn(context.platform.fileSystem, 'copyFile').mockImplementation(async (_sourceUri, destinationUri) => {
    files.set(destinationUri, new Uint8Array(1));
    throw new Error('No space left');
  });
  expect((await importFile('Bell.mp3')).failures).toMatchObject([{ cause: 'copyFailed' }]);
  expect(files.size).toBe(0);
});

it('treats a file that reports no status as undecodable after the timeout', async () => {
  const { context, importFile } = await createLibrary();
  const player = { play: jest.fn(), stop: jest.fn(), release: jest.fn() };
  jest.spyOn(context.platform.audio, 'createPlayer').mockReturnValue(player);

  const result = importFile('Bell.mp3');
  await advanceTimers(DECODE_TIMEOUT_MS);

  expect((await result).failures).toMatchObject([{ cause: 'undecodable' }]);
  expect(player.release).toHaveBeenCalled();
});

it('does not reuse the last ID after its deletion', async () => {
  const { context, importFile, getSounds } = await createLibrary();
  await importFile('First.mp3');
  await importFile('Second.mp3');
  deleteSound(context, 101);
  await importFile('Third.mp3');
  expect(getSounds().imported.map(sound => sound.id)).toEqual([100, 102]);
});

describe('with a sound that has no file', () => {
  const SETUP: TestSetup = { settings: { sounds: { imported: [{ id: 104, name: 'Gate', fileUri: null, durationMs: 900 }] } } };

  it('skips its ID although the stored next ID is lower', async () => {
    const { importFile, getSounds } = await createLibrary(SETUP);
    await importFile('Bell.mp3');
    expect(getSounds().imported.map(sound => sound.id)).toEqual([104, 105]);
  });

  it('discards the chosen file when the sound is deleted meanwhile', async () => {
    const { context, importFile, files } = await createLibrary(SETUP);
    const result = importFile('Bell.mp3', AUDIO_FILE_HEADER, 104);
    deleteSound(context, 104);
    await result;
    expect(files.size).toBe(0);
  });
});
