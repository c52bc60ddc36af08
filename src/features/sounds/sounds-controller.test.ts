import type { TestSetup } from '../../../dev/testing/test-context';
import { AUDIO_FILE_HEADER } from '../../../dev/fakes/fake-audio';
import { advanceTimers } from '../../../dev/testing/advance-timers';
import { createTestContext } from '../../../dev/testing/test-context';
import { BUILT_IN_SOUNDS } from './built-in-sounds';
import { deleteSound } from './edit-sounds';
import { importSounds } from './import-sounds';
import { MAX_PLAYER_COUNT } from './player-pool';
import { createSoundsController } from './sounds-controller';

async function startSounds(setup?: TestSetup) {
  const context = await createTestContext(setup);
  const { audio, speech } = context.platform;
  const controller = createSoundsController(context);
  const stop = controller.start();
  await advanceTimers();
  return {
    context,
    audio,
    speech,
    controller,
    stop,
    getPlayer: (soundId: number) => [...audio.players].find(player => player.source.id === soundId)!,
    getLoadedIds: () => [...audio.players].map(player => player.source.id),
    getPlayingIds: () => [...audio.players].filter(player => player.isPlaying).map(player => player.source.id),
    getEvents: () => context.stores.eventLog.getState().events,
    importFile: async (soundId?: number) => {
      context.device.state.filesToPick = [{ name: 'Bell.mp3', content: AUDIO_FILE_HEADER }];
      await importSounds(context, soundId);
    },
  };
}

beforeEach(() => jest.useFakeTimers());

it('keeps the built-in IDs stable', () => {
  expect(BUILT_IN_SOUNDS.map(({ id, key }) => `${id} ${key}`).join(', ')).toBe(
    '1 soft-click, 2 wood-tap, 3 bubble, 4 glass-tick, 5 switch-on, 6 switch-off, 7 success, 8 error, 9 chime, 10 marimba, 11 doorbell, 12 alarm, 13 clock-tower, 14 timer',
  );
});

it('plays presses and announcements synchronously, each at its own volume', async () => {
  const { controller, audio } = await startSounds({ settings: { sounds: { pressVolume: 0.2, announcementVolume: 0.9 } } });
  controller.playPressSound(1);
  controller.playAnnouncement(11);
  expect(audio.playedSounds).toEqual([{ id: 1, volume: 0.2 }, { id: 11, volume: 0.9 }]);
});

it('speaks at the announcement volume', async () => {
  const { controller, speech } = await startSounds({ settings: { sounds: { announcementVolume: 0.9 } } });
  controller.speakText('Door open');
  await advanceTimers();
  expect(speech.queue).toMatchObject([{ text: 'Door open', volume: 0.9 }]);
});

describe('interruption', () => {
  it('stops a sound for the next sound', async () => {
    const { controller, getPlayingIds } = await startSounds();
    controller.playAnnouncement(11);
    controller.playAnnouncement(12);
    expect(getPlayingIds()).toEqual([12]);
  });

  it('stops a sound for speech', async () => {
    const { controller, getPlayingIds } = await startSounds();
    controller.playAnnouncement(11);
    controller.speakText('Door open');
    expect(getPlayingIds()).toEqual([]);
  });

  it('stops speech for a sound', async () => {
    const { controller, speech } = await startSounds();
    controller.speakText('Door open');
    await advanceTimers();
    controller.playAnnouncement(11);
    expect(speech.queue).toEqual([]);
  });

  it('speaks only the last of two simultaneous texts', async () => {
    const { controller, speech } = await startSounds();
    controller.speakText('First');
    controller.speakText('Second');
    await advanceTimers();
    expect(speech.spokenTexts).toEqual(['Second']);
  });

  it('skips press sounds until an announcement has finished', async () => {
    const { controller, getPlayer, getPlayingIds } = await startSounds();
    controller.playAnnouncement(11);
    controller.playPressSound(1);
    expect(getPlayingIds()).toEqual([11]);

    getPlayer(11).emitStatus({ type: 'finished' });
    controller.playPressSound(1);
    expect(getPlayingIds()).toEqual([1]);
  });

  it('protects speech from presses after the replaced utterance reports its end', async () => {
    const { controller, speech, audio } = await startSounds();
    controller.speakText('First');
    await advanceTimers();
    const [firstRequest] = speech.queue;
    controller.speakText('Second');
    await advanceTimers();

    firstRequest!.onEnd();
    controller.playPressSound(1);

    expect(audio.playedSounds).toEqual([]);
  });

  it.each(['sound', 'speech'])('plays presses again when a %s never reports its end', async (kind) => {
    const { controller, getPlayingIds } = await startSounds();
    if (kind === 'sound')
      controller.playAnnouncement(11);
    else
      controller.speakText('Door open');

    await advanceTimers(10_000);
    controller.playPressSound(1);

    expect(getPlayingIds()).toEqual([1]);
  });

  it('lets an announcement continue when the preview is stopped', async () => {
    const { controller, getPlayingIds } = await startSounds();
    controller.playAnnouncement(11);
    controller.stopPreview();
    expect(getPlayingIds()).toEqual([11]);
  });
});

describe('players', () => {
  const createOverrides = (soundIds: number[]) => soundIds.map(soundId => ({ elementId: `button${soundId}`, animation: 'none' as const, soundId }));
  const builtInIds = BUILT_IN_SOUNDS.map(sound => sound.id);

  it('are preloaded for the press sounds', async () => {
    const { context, getLoadedIds } = await startSounds();
    context.stores.updateSettings('pressFeedback', { overrides: createOverrides([3]) });
    expect(getLoadedIds()).toEqual([1, 3]);
  });

  it('are bounded in number', async () => {
    const { controller, audio } = await startSounds();
    builtInIds.forEach(controller.playAnnouncement);
    expect(audio.players.size).toBe(MAX_PLAYER_COUNT);
  });

  it('keep the default press sound loaded however many others play', async () => {
    const { controller, getLoadedIds } = await startSounds();
    builtInIds.slice(1).forEach(controller.playAnnouncement);
    expect(getLoadedIds()).toContain(1);
  });

  it('are not evicted by preloading while they play', async () => {
    const { context, controller, getPlayingIds } = await startSounds();
    controller.playAnnouncement(14);
    context.stores.updateSettings('pressFeedback', { overrides: createOverrides(builtInIds) });
    expect(getPlayingIds()).toEqual([14]);
  });

  it('are released when their sound is deleted', async () => {
    const { context, controller, importFile, getLoadedIds } = await startSounds();
    await importFile();
    controller.playAnnouncement(100);
    deleteSound(context, 100);
    expect(getLoadedIds()).toEqual([1]);
  });

  it('load the new file after it is replaced', async () => {
    const { context, controller, importFile, getPlayer } = await startSounds();
    await importFile();
    controller.playAnnouncement(100);
    await importFile(100);
    controller.playAnnouncement(100);
    expect([...context.platform.fileSystem.files.keys()]).toEqual([getPlayer(100).source.file]);
  });

  it('are released, with no timer left, when the controller stops', async () => {
    const { controller, stop, audio } = await startSounds();
    controller.playAnnouncement(11);
    stop();
    expect([audio.players.size, jest.getTimerCount()]).toEqual([0, 0]);
  });
});

describe('failures', () => {
  it('logs a sound without a file and lets the previous one continue', async () => {
    const { controller, getEvents, getPlayingIds } = await startSounds({ settings: { sounds: { imported: [{ id: 100, name: 'Bell', fileUri: null, durationMs: 900 }] } } });
    controller.playAnnouncement(11);
    controller.playAnnouncement(100);
    expect(getEvents()).toMatchObject([{ code: 'soundMissing', value: '100' }]);
    expect(getPlayingIds()).toEqual([11]);
  });

  it('replaces a player that reports a failure', async () => {
    const { controller, getPlayer, getEvents, getPlayingIds } = await startSounds();
    controller.playAnnouncement(11);
    const failedPlayer = getPlayer(11);
    failedPlayer.emitStatus({ type: 'failed', message: 'Decoder lost' });

    controller.playPressSound(11);

    expect(getEvents()).toMatchObject([{ code: 'soundFailed', value: 'Decoder lost' }]);
    expect(getPlayingIds()).toEqual([11]);
    expect(getPlayer(11)).not.toBe(failedPlayer);
  });

  it('plays a press after an announcement whose play call rejects', async () => {
    const { controller, audio, getEvents, getPlayingIds } = await startSounds();
    jest.spyOn(audio, 'createPlayer').mockReturnValueOnce({ play: () => Promise.reject(new Error('Seek failed')), stop: () => {}, release: () => {} });
    controller.playAnnouncement(11);
    await advanceTimers();

    controller.playPressSound(1);

    expect(getEvents()).toMatchObject([{ code: 'soundFailed', value: 'Seek failed' }]);
    expect(getPlayingIds()).toEqual([1]);
  });

  it('speaks although stopping the engine fails', async () => {
    const { controller, speech } = await startSounds();
    jest.spyOn(speech, 'stop').mockRejectedValueOnce(new Error('Engine not bound'));
    controller.speakText('Door open');
    await advanceTimers();
    expect(speech.spokenTexts).toEqual(['Door open']);
  });

  it('configures the audio session again only until it succeeds', async () => {
    const context = await createTestContext();
    const initialize = jest.spyOn(context.platform.audio, 'initialize').mockRejectedValueOnce(new Error('Session busy'));
    const controller = createSoundsController(context);
    controller.start();

    for (const soundId of [1, 2, 3]) {
      await advanceTimers();
      controller.playPressSound(soundId);
    }

    expect(initialize).toHaveBeenCalledTimes(2);
  });
});

it('deletes the imported files for a reset', async () => {
  const { context, controller, importFile } = await startSounds();
  await importFile();
  controller.deleteImportedFiles();
  expect(context.platform.fileSystem.files.size).toBe(0);
});
