import { createStores } from '@/stores/stores';
import { createTestContext } from '../../../dev/testing/test-context';
import { recordFailedAttempt, refreshLockout, watchLockout } from './lockout';

const HOUR_MS = 3_600_000;

async function createContextAfterFailures(failureCount: number) {
  const context = await createTestContext();
  for (let attemptIndex = 0; attemptIndex < failureCount; attemptIndex++)
    recordFailedAttempt(context.stores.runtime);
  return context;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('refreshLockout', () => {
  it('permits a fifth attempt after four failures', async () => {
    const { stores } = await createContextAfterFailures(4);

    expect(refreshLockout(stores.runtime)).toBe(0);
  });

  it('locks for 60 s after five failures', async () => {
    const { stores } = await createContextAfterFailures(5);

    expect(refreshLockout(stores.runtime)).toBe(60_000);
  });

  it('continues the lockout after a relaunch', async () => {
    const { platform } = await createContextAfterFailures(5);
    jest.advanceTimersByTime(20_000);

    expect(refreshLockout(createStores(platform.storage).runtime)).toBe(40_000);
  });

  it('grants five new attempts when the lockout has expired', async () => {
    const { stores } = await createContextAfterFailures(5);
    jest.advanceTimersByTime(60_000);

    refreshLockout(stores.runtime);

    expect(stores.runtime.getState()).toMatchObject({ failedAttempts: 0, lockedUntil: null });
  });

  it('ends the lockout within 60 s after the clock was set back', async () => {
    const { stores } = await createContextAfterFailures(5);
    jest.setSystemTime(Date.now() - HOUR_MS);
    expect(refreshLockout(stores.runtime)).toBe(60_000);

    jest.advanceTimersByTime(60_000);
    expect(refreshLockout(stores.runtime)).toBe(0);
  });
});

describe('watchLockout', () => {
  it('counts down each second to zero', async () => {
    const listener = jest.fn();
    watchLockout(await createContextAfterFailures(5), listener);

    jest.advanceTimersByTime(60_000);

    expect([...new Set(listener.mock.calls.flat())]).toEqual(Array.from({ length: 61 }, (_, index) => 60 - index));
  });

  it('reports a lockout that starts later', async () => {
    const context = await createContextAfterFailures(4);
    const listener = jest.fn();
    watchLockout(context, listener);

    recordFailedAttempt(context.stores.runtime);

    expect(listener).toHaveBeenLastCalledWith(60);
  });

  it('does not extend the countdown when the clock is set back during it', async () => {
    const listener = jest.fn();
    watchLockout(await createContextAfterFailures(5), listener);
    jest.advanceTimersByTime(45_000);

    jest.setSystemTime(Date.now() - HOUR_MS);
    jest.advanceTimersByTime(15_000);

    expect(listener).toHaveBeenLastCalledWith(0);
  });

  it('includes the time in the background when the app becomes active', async () => {
    const context = await createContextAfterFailures(5);
    const listener = jest.fn();
    watchLockout(context, listener);

    jest.setSystemTime(Date.now() + 50_000);
    context.device.setActive(true);

    expect(listener).toHaveBeenLastCalledWith(10);
  });

  it('releases its timer and listener when unsubscribed', async () => {
    const context = await createContextAfterFailures(5);

    watchLockout(context, jest.fn())();

    expect(jest.getTimerCount()).toBe(0);
    expect(context.device.getListenerCount()).toBe(0);
  });
});
