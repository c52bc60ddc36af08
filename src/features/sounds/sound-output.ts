import type { PlaybackChannel, PlaybackOptions } from './playback-channel';
import type { SoundAsset } from './sound-library';
import type { AudioStatus } from '@/platform/platform-services';
import type { ControllerContext } from '@/stores/controller';
import { getErrorMessage } from '@/lib/get-error-message';
import { createInitializer } from './create-initializer';
import { createPlayerPool } from './player-pool';
import { hasFile, listSounds } from './sound-library';

export function createSoundOutput({ stores, platform }: ControllerContext, channel: PlaybackChannel) {
  const logFailure = (error: unknown) => stores.logEvent({ code: 'soundFailed', value: getErrorMessage(error) });
  const initialize = createInitializer(() => platform.audio.initialize(), logFailure);
  const pool = createPlayerPool(platform.audio, handleStatus);

  function findSound(soundId: number): SoundAsset | undefined {
    return listSounds(stores.settings.getState().sounds.imported, platform.fileSystem).find(sound => sound.id === soundId);
  }

  function endPlaybackOf(soundId: number): void {
    const playback = channel.getPlayback();
    if (playback?.soundId === soundId)
      channel.endPlayback(playback);
  }

  function discardPlayer(soundId: number): void {
    endPlaybackOf(soundId);
    pool.releasePlayer(soundId);
  }

  /** A failed player stays unusable, so the next request gets a new one. */
  function handleFailure(soundId: number, error: unknown): void {
    const playback = channel.getPlayback();
    logFailure(error);
    discardPlayer(soundId);
    if (playback?.soundId === soundId)
      playback.onError?.();
  }

  function handleStatus(soundId: number, status: AudioStatus): void {
    if (status.type === 'finished')
      endPlaybackOf(soundId);
    else if (status.type === 'failed')
      handleFailure(soundId, status.message);
  }

  async function playSound(soundId: number, options: PlaybackOptions): Promise<void> {
    try {
      const sound = findSound(soundId);
      if (!sound || !hasFile(sound, platform.fileSystem))
        return stores.logEvent({ code: 'soundMissing', value: String(soundId) });
      void initialize();
      channel.beginPlayback({ ...options, soundId, expectedDurationMs: sound.durationMs, stop: () => pool.stopPlayer(soundId) });
      await pool.acquirePlayer({ id: soundId, file: sound.file }).play(options.volume);
    }
    catch (error) {
      handleFailure(soundId, error);
    }
  }

  function preloadSound(soundId: number): void {
    try {
      const sound = findSound(soundId);
      if (sound && hasFile(sound, platform.fileSystem))
        pool.acquirePlayer({ id: sound.id, file: sound.file });
    }
    catch (error) {
      logFailure(error);
    }
  }

  /** Releases the players of deleted or replaced files, and loads the press sounds. */
  function refreshPlayers(): void {
    pool.getLoadedSources().filter(({ id, file }) => findSound(id)?.file !== file).forEach(({ id }) => discardPlayer(id));
    const { defaultSoundId, overrides } = stores.settings.getState().pressFeedback;
    const pressSoundIds = new Set([defaultSoundId, ...overrides.map(override => override.soundId)]);
    pool.pinSounds([...pressSoundIds].filter(soundId => soundId !== null)).forEach(preloadSound);
  }

  return {
    initialize,
    playSound,
    refreshPlayers,
    hasSound: (soundId: number) => findSound(soundId) !== undefined,
    releasePlayers: () => pool.getLoadedSources().forEach(({ id }) => discardPlayer(id)),
  };
}
