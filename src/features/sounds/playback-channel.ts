import { createMemoryStore } from '@/stores/persisted-store';

/** Covers loading and engine start-up before a playback's expected duration counts. */
const END_TIMEOUT_MARGIN_MS = 3000;

export type PlaybackOptions = {
  purpose: 'press' | 'announcement' | 'preview';
  volume: number;
  /** Called after a failure has been logged. */
  onError?: () => void;
};

export type Playback = PlaybackOptions & {
  /** Null for speech. */
  soundId: number | null;
  expectedDurationMs: number;
  stop: () => void;
};

/** Tracks the one sound or utterance that may play at a time. */
export function createPlaybackChannel() {
  const store = createMemoryStore<{ playback: Playback | null }>({ playback: null });
  let endTimer: ReturnType<typeof setTimeout> | undefined;
  /** Outlives the timeout, because a playback that exceeds it may still be audible. */
  let stopPrevious: (() => void) | null = null;

  const getPlayback = () => store.getState().playback;

  function clearPlayback(): void {
    clearTimeout(endTimer);
    store.setState({ playback: null });
  }

  function stopPlayback(): void {
    const stop = stopPrevious;
    stopPrevious = null;
    clearPlayback();
    stop?.();
  }

  return {
    store,
    getPlayback,
    stopPlayback,
    beginPlayback: (playback: Playback) => {
      stopPlayback();
      stopPrevious = playback.stop;
      // An interrupted audio session or a dead speech engine never reports the end.
      endTimer = setTimeout(clearPlayback, playback.expectedDurationMs + END_TIMEOUT_MARGIN_MS);
      store.setState({ playback });
    },
    /** Does nothing when `playback` has been replaced. */
    endPlayback: (playback: Playback) => {
      if (getPlayback() === playback)
        clearPlayback();
    },
  };
}

export type PlaybackChannel = ReturnType<typeof createPlaybackChannel>;
