import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { nativeAudio, nativeSpeech } from './native-audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech');

function createPlayer() {
  const calls = [];
  const statuses = [];
  const expoPlayer = {
    isLoaded: true,
    addListener: jest.fn(() => ({ remove: () => calls.push('unsubscribe') })),
    seekTo: async seconds => calls.push(`seekTo ${seconds}`),
    play: () => calls.push(`play at ${expoPlayer.volume}`),
    pause: () => calls.push('pause'),
    remove: () => calls.push('remove'),
    release: () => calls.push('release'),
  };
  createAudioPlayer.mockReturnValue(expoPlayer);
  const player = nativeAudio.createPlayer({ id: 100, file: 'file:///bell.mp3' }, status => statuses.push(status));
  return { player, expoPlayer, calls, statuses, emitStatus: expoPlayer.addListener.mock.calls[0][1] };
}

describe('nativeAudio', () => {
  it('plays in silent mode and mixes with other audio', async () => {
    await nativeAudio.initialize();

    expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  });

  it('keeps the audio session active for every player', () => {
    createPlayer();

    expect(createAudioPlayer).toHaveBeenLastCalledWith('file:///bell.mp3', { keepAudioSessionActive: true });
  });

  it('rewinds before it plays', async () => {
    const { player, calls } = createPlayer();

    await player.play(0.4);

    expect(calls).toEqual(['seekTo 0', 'play at 0.4']);
  });

  it('does not seek in a player that is still loading', async () => {
    const { player, expoPlayer, calls } = createPlayer();
    expoPlayer.isLoaded = false;

    await player.play(1);

    expect(calls).toEqual(['play at 1']);
  });

  it('rewinds a sound that has ended, which Android reports as not loaded', async () => {
    const { player, expoPlayer, calls, emitStatus } = createPlayer();
    emitStatus({ isLoaded: true, duration: 1 });
    expoPlayer.isLoaded = false;

    await player.play(1);

    expect(calls).toEqual(['seekTo 0', 'play at 1']);
  });

  it('stays silent when it is stopped during the rewind', async () => {
    const { player, calls } = createPlayer();

    const playback = player.play(1);
    player.stop();
    await playback;

    expect(calls).toEqual(['seekTo 0', 'pause']);
  });

  it('frees the native player on release', () => {
    const { player, calls } = createPlayer();

    player.release();

    expect(calls).toEqual(['unsubscribe', 'remove', 'release']);
  });

  it('reports the duration once, when it is known', () => {
    const { emitStatus, statuses } = createPlayer();

    [0, 1.25, 1.25].forEach(duration => emitStatus({ isLoaded: true, duration }));

    expect(statuses).toEqual([{ type: 'loaded', durationMs: 1250 }]);
  });

  it.each([
    [{ isLoaded: true, duration: 1, didJustFinish: true }, { type: 'finished' }],
    [{ error: 'Source error' }, { type: 'failed', message: 'Source error' }],
  ])('converts the status %j', (expoStatus, expectedStatus) => {
    const { emitStatus, statuses } = createPlayer();

    emitStatus(expoStatus);

    expect(statuses).toEqual([expectedStatus]);
  });
});

describe('nativeSpeech', () => {
  it('starts the engine by listing the voices', async () => {
    await nativeSpeech.initialize();

    expect(Speech.getAvailableVoicesAsync).toHaveBeenCalled();
  });

  it('speaks in the language of the device, and reports a stop as the end', () => {
    const onEnd = jest.fn();

    nativeSpeech.speak({ text: 'Door open', volume: 0.5, onEnd, onError: jest.fn() });

    expect(Speech.speak).toHaveBeenLastCalledWith('Door open', { volume: 0.5, onDone: onEnd, onStopped: onEnd, onError: expect.any(Function) });
  });

  it('reports the message of an error', () => {
    const onError = jest.fn();
    nativeSpeech.speak({ text: 'Door open', volume: 1, onEnd: jest.fn(), onError });

    Speech.speak.mock.lastCall[1].onError(new Error('No voice'));

    expect(onError).toHaveBeenCalledWith('No voice');
  });
});
