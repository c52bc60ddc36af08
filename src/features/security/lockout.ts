import type { Unsubscribe } from '@/lib/signal';
import type { ControllerContext } from '@/stores/controller';
import type { RuntimeState } from '@/stores/runtime-schema';
import type { Stores } from '@/stores/stores';
import { clamp } from '@/lib/clamp';
import { combineSubscriptions } from '@/lib/signal';

export const MAX_ATTEMPT_COUNT = 5;
export const LOCKOUT_DURATION_MS = 60_000;
export const NO_FAILED_ATTEMPTS = { failedAttempts: 0, lockedUntil: null } satisfies Partial<RuntimeState>;

type RuntimeStore = Stores['runtime'];

/** Counts a wrong PIN or secret. The last permitted attempt starts the lockout. */
export function recordFailedAttempt(runtime: RuntimeStore): void {
  const failedAttempts = runtime.getState().failedAttempts + 1;
  runtime.setState({ failedAttempts, lockedUntil: failedAttempts >= MAX_ATTEMPT_COUNT ? Date.now() + LOCKOUT_DURATION_MS : null });
}

/**
 * Returns the remaining lockout in milliseconds, and ends a lockout that has expired.
 * More than `maxRemainingMs` can remain only after the clock was set back, in which case `lockedUntil` moves with it.
 */
export function refreshLockout(runtime: RuntimeStore, maxRemainingMs = LOCKOUT_DURATION_MS): number {
  const { lockedUntil } = runtime.getState();
  if (lockedUntil === null)
    return 0;

  const now = Date.now();
  const remainingMs = clamp(lockedUntil - now, 0, maxRemainingMs);
  if (remainingMs === 0)
    runtime.setState(NO_FAILED_ATTEMPTS);
  else if (now + remainingMs < lockedUntil)
    runtime.setState({ lockedUntil: now + remainingMs });
  return remainingMs;
}

/** Calls `listener` with the remaining whole seconds of the lockout: at once, and whenever they may have changed. */
export function watchLockout({ stores, platform }: ControllerContext, listener: (remainingSeconds: number) => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateCountdown(maxRemainingMs?: number): void {
    clearTimeout(timer);
    const remainingMs = refreshLockout(stores.runtime, maxRemainingMs);
    listener(Math.ceil(remainingMs / 1000));
    if (remainingMs > 0) {
      const delayMs = remainingMs % 1000 || 1000;
      timer = setTimeout(updateCountdown, delayMs, remainingMs - delayMs);
    }
  }

  updateCountdown();
  return combineSubscriptions([
    stores.runtime.subscribe(runtime => runtime.lockedUntil !== null, () => updateCountdown()),
    platform.appState.onActiveChange(() => updateCountdown()),
    () => clearTimeout(timer),
  ]);
}
