import type { AudioPlayer, AudioStatus, DeviceServices, SoundSource } from '@/platform/platform-services';

/** Each player holds a native decoder, of which a device has few. */
export const MAX_PLAYER_COUNT = 8;

/** Keeps the most recently used players loaded. */
export function createPlayerPool(audio: DeviceServices['audio'], onStatus: (soundId: number, status: AudioStatus) => void) {
  /** By sound ID, least recently used first. */
  const entries = new Map<number, { source: SoundSource; player: AudioPlayer }>();

  function releasePlayer(soundId: number): void {
    entries.get(soundId)?.player.release();
    entries.delete(soundId);
  }

  function acquirePlayer(source: SoundSource): AudioPlayer {
    let entry = entries.get(source.id);
    if (!entry) {
      const [leastRecentId] = entries.keys();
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
    stopPlayer: (soundId: number) => entries.get(soundId)?.player.stop(),
    getLoadedSources: () => [...entries.values()].map(entry => entry.source),
  };
}
