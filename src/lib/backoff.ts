export const MAX_BACKOFF_DELAY_MS = 30_000;

/** Returns 1, 2, 4… seconds for `attemptIndex` 0, 1, 2…, up to 30 seconds. */
export function getBackoffDelay(attemptIndex: number): number {
  return Math.min(MAX_BACKOFF_DELAY_MS, 1000 * 2 ** attemptIndex);
}

/** Returns a function that records a failure and returns how many directly preceded it. A gap of `stablePeriodMs` resets the count. */
export function createRepeatCounter(stablePeriodMs: number): () => number {
  let lastFailedAt = -Infinity;
  let repeatCount = 0;
  return () => {
    // The difference is negative after the clock is set back.
    repeatCount = Math.abs(Date.now() - lastFailedAt) < stablePeriodMs ? repeatCount + 1 : 0;
    lastFailedAt = Date.now();
    return repeatCount;
  };
}
