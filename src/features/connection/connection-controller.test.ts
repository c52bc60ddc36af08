import { saveServerConnection } from '@/stores/credentials';
import { FAKE_SERVER, FAKE_VARIABLE_IDS, FakeIndigo } from '../../../dev/fakes/fake-indigo';
import { advanceTimers } from '../../../dev/testing/advance-timers';
import { startConnection } from '../../../dev/testing/start-connection';
import { HEARTBEAT_INTERVAL_MS } from './variable-connection';

const PAGE_VARIABLE_ID = FAKE_VARIABLE_IDS.page;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('lifecycle', () => {
  it('does not connect before Setup is complete', async () => {
    const { getState, getAttemptCount } = await startConnection({ runtime: { configured: false } });

    expect([getState(), getAttemptCount()]).toEqual(['idle', 0]);
  });

  it('connects when Setup completes', async () => {
    const { stores, getState } = await startConnection({ runtime: { configured: false } });

    stores.runtime.setState({ configured: true });
    expect(getState()).toBe('connecting');

    await advanceTimers();
    expect(getState()).toBe('connected');
  });

  it('never sends the secret to a host that it was not saved for', async () => {
    const { stores, server, getState } = await startConnection();

    stores.updateSettings('server', { host: 'other.test' });
    await advanceTimers(60_000);

    expect(getState()).toBe('idle');
    expect(server.requests.filter(request => request.url.includes('other.test'))).toEqual([]);
  });

  it('forgets the variables of the previous server', async () => {
    const connection = await startConnection();

    await saveServerConnection(connection, { server: { ...connection.stores.settings.getState().server, host: 'other.test' } }, FAKE_SERVER.secret);

    expect(connection.controller.variableFeed.getVariable(PAGE_VARIABLE_ID)).toBeUndefined();
  });

  it.each(['running', 'stopped', 'silent'] as const)('leaves no timer, socket or listener when stopped with a %s server', async (mode) => {
    const server = new FakeIndigo();
    server.mode = mode;
    const { stop, device } = await startConnection({ server });

    stop();
    await advanceTimers();

    expect([jest.getTimerCount(), server.connections.size, device.getListenerCount()]).toEqual([0, 0, 0]);
  });
});

describe('variable feed', () => {
  it('emits an update after the variable reflects it', async () => {
    const { server, controller: { variableFeed } } = await startConnection();
    const observations: unknown[] = [];
    variableFeed.onEvent(event => observations.push(event, variableFeed.getVariable(PAGE_VARIABLE_ID)?.value));

    server.pushVariable({ variableId: PAGE_VARIABLE_ID, value: '102' });
    await advanceTimers();

    expect(observations).toEqual([{ type: 'update', variableId: PAGE_VARIABLE_ID, value: '102' }, '102']);
  });

  it('refuses a write while disconnected', async () => {
    const { server, controller } = await startConnection();
    server.stop();
    await advanceTimers();

    expect(controller.variableFeed.writeVariable(PAGE_VARIABLE_ID, '')).toBe(false);
  });

  it('handles 1,000 unbound updates a second without a store write', async () => {
    const { server, stores, feedEvents } = await startConnection();
    const handleWrite = jest.fn();
    [stores.settings, stores.runtime, stores.session, stores.eventLog].forEach(store => store.subscribe(handleWrite));

    for (let updateIndex = 0; updateIndex < 1000; updateIndex++) {
      server.pushVariable({ variableId: PAGE_VARIABLE_ID, value: String(updateIndex) });
      await advanceTimers(1);
    }

    expect(feedEvents.filter(event => event.type === 'update')).toHaveLength(1000);
    expect(handleWrite).not.toHaveBeenCalled();
  });
});

describe('heartbeat', () => {
  it.each([0, 1, HEARTBEAT_INTERVAL_MS - 1, HEARTBEAT_INTERVAL_MS])('detects within 10 s a server that goes silent after %i ms', async (delayMs) => {
    const { server, getState, getEventCodes } = await startConnection();
    await advanceTimers(delayMs);

    server.mode = 'silent';
    await advanceTimers(10_000);

    expect(getState()).toBe('reconnecting');
    expect(getEventCodes()).toContain('heartbeatTimeout');
  });

  it('keeps an idle connection without an event or a log entry', async () => {
    const { feedEvents, getEventCodes, getAttemptCount } = await startConnection();

    await advanceTimers(10 * 60_000);

    expect([getAttemptCount(), feedEvents, getEventCodes()]).toEqual([1, [{ type: 'list' }], ['connected']]);
  });

  it('counts an error as a reply, and does not log it', async () => {
    const { server, getEventCodes } = await startConnection();
    server.variables.clear();

    await advanceTimers(60_000);

    expect(getEventCodes()).toEqual(['connected']);
  });

  it('keeps the connection to a server with no variables', async () => {
    const server = new FakeIndigo();
    server.variables.clear();
    const { feedEvents, getState } = await startConnection({ server });

    await advanceTimers(60_000);

    expect([getState(), feedEvents]).toEqual(['connected', [{ type: 'list' }]]);
  });

  it('checks the socket at once on returning to the foreground', async () => {
    const { server, device, getState } = await startConnection();
    server.mode = 'silent';

    device.setActive(true);
    await advanceTimers(HEARTBEAT_INTERVAL_MS);

    expect(getState()).toBe('reconnecting');
  });
});

describe('known pages', () => {
  it('stores the names on connect', async () => {
    const { stores } = await startConnection();

    expect(stores.runtime.getState().knownPages[102]).toEqual({ name: 'Living room', size: null });
  });

  it('picks up a new name when Settings opens', async () => {
    const { stores, server } = await startConnection();
    server.pages.set(102, { id: 102, name: 'Lounge' });

    stores.session.setState({ isOverlayOpen: true });
    await advanceTimers();

    expect(stores.runtime.getState().knownPages[102]?.name).toBe('Lounge');
  });

  it('writes nothing for an unchanged list', async () => {
    const { stores, controller } = await startConnection();
    const runtimeBefore = stores.runtime.getState();

    controller.reconnect();
    await advanceTimers();

    expect(stores.runtime.getState()).toBe(runtimeBefore);
  });

  it('forgets an unlisted page unless the panel uses it', async () => {
    const { stores, server, controller } = await startConnection({ settings: { pages: { allowedPageIds: [103] } } });
    server.pages.clear();

    controller.reconnect();
    await advanceTimers();

    expect(Object.keys(stores.runtime.getState().knownPages)).toEqual(['101', '103']);
  });
});
