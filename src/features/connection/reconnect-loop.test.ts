import type { TestConnection } from '../../../dev/testing/start-connection';
import fc from 'fast-check';
import { OPEN_TIMEOUT_MS } from '@/lib/indigo/feed-socket';
import { FAKE_SERVER } from '../../../dev/fakes/fake-indigo';
import { advanceTimers } from '../../../dev/testing/advance-timers';
import { startConnection } from '../../../dev/testing/start-connection';

type Action = (connection: TestConnection) => unknown;

const RETRY_TRIGGERS: Record<string, Action> = {
  'a touch': ({ touchScreen }) => touchScreen(),
  'returning to the foreground': ({ device }) => device.setActive(true),
  'the network returning': ({ device }) => device.emitConnectivityChange(true),
  'Reconnect': ({ controller }) => controller.reconnect(),
};

/** Returns the seconds that pass before each of the next `attemptCount` attempts. */
async function measureDelays({ getAttemptCount }: TestConnection, attemptCount: number): Promise<number[]> {
  const delays: number[] = [];
  while (delays.length < attemptCount) {
    const previousCount = getAttemptCount();
    const startTime = Date.now();
    while (getAttemptCount() === previousCount)
      await advanceTimers(1000);
    delays.push((Date.now() - startTime) / 1000);
  }
  return delays;
}

async function startOutage(durationMs: number): Promise<TestConnection> {
  const connection = await startConnection();
  connection.server.stop();
  await advanceTimers(durationMs);
  return connection;
}

async function startWithRevokedSecret(): Promise<TestConnection> {
  const connection = await startConnection();
  connection.server.secret = 'another-secret';
  connection.server.dropConnections();
  await advanceTimers(1000);
  return connection;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('an outage', () => {
  it('is retried after 1, 2, 4… up to 30 seconds', async () => {
    expect(await measureDelays(await startOutage(0), 8)).toEqual([1, 2, 4, 8, 16, 30, 30, 30]);
  });

  it('starts the backoff again after a connection', async () => {
    const connection = await startOutage(100_000);
    connection.server.start();
    await advanceTimers(30_000);

    connection.server.stop();

    expect(await measureDelays(connection, 2)).toEqual([1, 2]);
  });

  it('keeps backing off while sockets open and then drop without a message', async () => {
    const connection = await startConnection();
    connection.server.secret = 'another-secret';
    jest.spyOn(connection.platform, 'fetch').mockRejectedValue(new Error('Could not connect to the server.'));

    connection.server.dropConnections();

    expect(await measureDelays(connection, 4)).toEqual([1, 2, 4, 8]);
  });

  it('fills three log entries in an hour', async () => {
    const { getEventCodes } = await startOutage(3_600_000);

    expect(getEventCodes()).toEqual(['reconnectAttempt', 'disconnected', 'connected']);
  });

  it.each(Object.entries(RETRY_TRIGGERS))('ends at once on %s', async (_name, triggerRetry) => {
    const connection = await startOutage(100_000);
    connection.server.start();

    triggerRetry(connection);
    await advanceTimers();

    expect(connection.getState()).toBe('connected');
  });

  it('lets an attempt in flight continue under rapid touches', async () => {
    const { server, touchScreen, getAttemptCount } = await startOutage(100_000);
    server.mode = 'silent';
    const previousCount = getAttemptCount();

    for (let elapsedMs = 0; elapsedMs < OPEN_TIMEOUT_MS; elapsedMs += 100) {
      touchScreen();
      await advanceTimers(100);
    }

    expect(getAttemptCount()).toBe(previousCount + 1);
  });

  it('replaces a stalled attempt when the network returns', async () => {
    const { server, device, touchScreen, getState } = await startOutage(100_000);
    server.mode = 'silent';
    touchScreen();
    await advanceTimers(2000);
    server.start();

    device.emitConnectivityChange(true);
    await advanceTimers();

    expect(getState()).toBe('connected');
  });

  it.each([500, 503])('does not read status %i as a refused secret', async (status) => {
    const { server, getState } = await startConnection();
    server.forcedStatus = status;

    server.dropConnections();
    await advanceTimers(60_000);

    expect(getState()).toBe('reconnecting');
  });
});

describe('a revoked secret', () => {
  it('becomes authFailed once HTTP confirms it', async () => {
    const { getState, getEventCodes } = await startWithRevokedSecret();

    expect([getState(), getEventCodes()[0]]).toEqual(['authFailed', 'authFailed']);
  });

  it('is retried at the 30 s cap', async () => {
    expect(await measureDelays(await startWithRevokedSecret(), 3)).toEqual([30, 30, 30]);
  });

  it('stays authFailed through the retries', async () => {
    const { stores } = await startWithRevokedSecret();
    const handleStateChange = jest.fn();
    stores.session.subscribe(session => session.connectionState, handleStateChange);

    await advanceTimers(120_000);

    expect(handleStateChange).not.toHaveBeenCalled();
  });

  it('recovers when the 401 passes', async () => {
    const { server, getState } = await startWithRevokedSecret();
    server.secret = FAKE_SERVER.secret;

    await advanceTimers(30_000);

    expect(getState()).toBe('connected');
  });

  it('ignores a 401 that arrives after the socket has connected', async () => {
    const { server, platform, getState } = await startOutage(0);
    jest.spyOn(platform, 'fetch').mockImplementation(() => new Promise(resolve => setTimeout(resolve, 5000, { status: 401, text: async () => '' })));
    await advanceTimers(1000);
    server.start();

    await advanceTimers(6000);

    expect(getState()).toBe('connected');
  });
});

describe('overlapping faults and triggers', () => {
  it('keep at most one variable socket, and end connected', async () => {
    const actions: Action[] = [
      ...Object.values(RETRY_TRIGGERS),
      ({ server }) => server.stop(),
      ({ server }) => server.start(),
      ({ server }) => server.dropConnections(),
      ({ server }) => server.mode = 'silent',
      ({ server }) => server.secret = 'another-secret',
      ...[0, 900, 11_000].map(durationMs => () => advanceTimers(durationMs)),
    ];

    await fc.assert(fc.asyncProperty(fc.array(fc.constantFrom(...actions), { maxLength: 40, size: 'max' }), async (steps) => {
      const connection = await startConnection();
      const { server } = connection;
      for (const runStep of steps) {
        await runStep(connection);
        expect([...server.connections].filter(({ url }) => url.endsWith('/variable-feed')).length).toBeLessThanOrEqual(1);
      }

      server.secret = FAKE_SERVER.secret;
      server.start();
      await advanceTimers(90_000);
      expect([connection.getState(), server.connections.size, jest.getTimerCount()]).toEqual(['connected', 1, 1]);
      connection.stop();
    }), { seed: 1, numRuns: 150 });
  });
});
