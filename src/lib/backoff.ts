export const MAX_BACKOFF_DELAY_MS = 30_000;

/** Returns 1, 2, 4… seconds for `attemptIndex` 0, 1, 2…, up to 30 seconds. */
export function getBackoffDelay(attemptIndex: number): number {
  return Math.min(MAX_BACKOFF_DELAY_MS, 1000 * 2 ** attemptIndex);
}
