import type { AudioPlayer, AudioStatus, DeviceServices, SoundSource } from '@/platform/platform-services';

/** Each player holds a native decoder, of which a device has few. */
export const MAX_PLAYER_COUNT = 8;
/** Leaves one player for the sound that is playing. */
const MAX_PINNED_COUNT = MAX_PLAYER_COUNT - 1;

/** Keeps the pinned and the most recently used players loaded. */
export function createPlayerPool(audio: DeviceServices['audio'], onStatus: (soundId: number, status: AudioStatus) => void) {
  /** By sound ID, least recently used first. */
  const entries = new Map<number, { source: SoundSource; player: AudioPlayer }>();
  let pinnedSoundIds: number[] = [];

  function releasePlayer(soundId: number): void {
    entries.get(soundId)?.player.release();
    entries.delete(soundId);
  }

  function acquirePlayer(source: SoundSource): AudioPlayer {
    let entry = entries.get(source.id);
    if (!entry) {
      const leastRecentId = [...entries.keys()].find(soundId => !pinnedSoundIds.includes(soundId));
      if (leastRecentId !== undefined && entries.size >= MAX_PLAYER_COUNT)
        releasePlayer(leastRecentId);
      entry = { source, player: audio.createPlayer(source, status => onStatus(source.id, status)) };
    }
    entries.delete(source.id);
    entries.set(source.id, entry);
    return entry.player;
  }

  return {
    acquirePlayer,
    releasePlayer,
    /** Exempts the first of `soundIds` from eviction, and returns those. */
    pinSounds: (soundIds: number[]) => {
      pinnedSoundIds = soundIds.slice(0, MAX_PINNED_COUNT);
      return pinnedSoundIds;
    },
    stopPlayer: (soundId: number) => entries.get(soundId)?.player.stop(),
    getLoadedSources: () => [...entries.values()].map(entry => entry.source),
  };
}
