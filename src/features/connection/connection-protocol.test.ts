import type { MockServer } from '../../../dev/mock-server';
import type { VariableFeedEvent } from '@/lib/indigo/variable-feed';
import type { Unsubscribe } from '@/lib/signal';
import { saveServerConnection } from '@/stores/credentials';
import { generateVariables, TEST_SECRET, VARIABLE_IDS } from '../../../dev/mock-server';
import { setUpServer } from '../../../dev/mock-server/testing/set-up-server';
import { waitUntil } from '../../../dev/mock-server/testing/wait-until';
import { nodeNetwork } from '../../../dev/testing/node-network';
import { createTestContext } from '../../../dev/testing/test-context';
import { createConnectionController } from './connection-controller';

const variableId = VARIABLE_IDS.page;
let server: MockServer;
let stopController: Unsubscribe;

afterEach(() => stopController());
setUpServer(startedServer => server = startedServer);

async function startController(secret = TEST_SECRET) {
  const { stores, platform } = await createTestContext();
  const context = { stores, platform: { ...platform, ...nodeNetwork } };
  await saveServerConnection(context, { server: { ...stores.settings.getState().server, host: '127.0.0.1', port: server.port } }, secret);
  const controller = createConnectionController(context);
  const events: VariableFeedEvent[] = [];
  controller.variableFeed.onEvent(event => events.push(event));
  stopController = controller.start();
  const waitForEventCount = (eventCount: number) => waitUntil(() => events.length >= eventCount);
  const getState = () => stores.session.getState().connectionState;
  return { ...controller.variableFeed, stores, events, waitForEventCount, getState };
}

async function connectController() {
  const connection = await startController();
  await connection.waitForEventCount(1);
  return connection;
}

describe('the connection controller against the mock server', () => {
  it('reads 5,000 variables as one event', async () => {
    const variables = generateVariables(5000);
    server.addVariables(variables);

    const { events, getVariable } = await connectController();

    expect(events).toEqual([{ type: 'list' }]);
    expect(variables.filter(({ id, name }) => getVariable(id)?.name !== name)).toEqual([]);
  });

  it('decodes a change, a rename, a hidden variable and its return', async () => {
    const { events, waitForEventCount, getVariable } = await connectController();

    server.pushVariable({ variableId, value: '102' });
    server.renameVariable(variableId, 'hall_page');
    server.setVariableHidden(variableId, true);
    server.setVariableHidden(variableId, false);
    await waitForEventCount(5);

    expect(events.map(event => event.type)).toEqual(['list', 'update', 'rename', 'delete', 'add']);
    expect(getVariable(variableId)).toEqual({ id: variableId, name: 'hall_page', value: '102', readOnly: false });
  });

  it('writes a value as text', async () => {
    const { writeVariable, waitForEventCount } = await connectController();

    writeVariable(variableId, '"quoted" \\ é');
    await waitForEventCount(2);

    expect(server.getVariable(variableId)?.value).toBe('"quoted" \\ é');
  });

  it('reads the variables again after a restart', async () => {
    const { waitForEventCount, getVariable } = await connectController();
    await server.stop();
    server.pushVariable({ variableId, value: '103' });

    await server.restart();
    await waitForEventCount(2);

    expect(getVariable(variableId)?.value).toBe('103');
  });

  it('tells a wrong secret from a dropped socket', async () => {
    const { getState } = await startController('wrong');

    await waitUntil(() => getState() === 'authFailed');
  });

  it('has one socket after 50 drops in a row', async () => {
    const { stores, waitForEventCount, getState } = await connectController();

    for (let dropCount = 1; dropCount <= 50; dropCount++) {
      server.dropSockets();
      await waitUntil(() => getState() === 'reconnecting');
      stores.session.setState({ lastTouchAt: dropCount });
      await waitForEventCount(dropCount + 1);
    }

    expect(server.getOpenSocketCount('variable-feed')).toBe(1);
  });

  it.each([
    ['malformed', '{"message":', '{"message":'],
    ['binary', new Uint8Array([0, 255]), '(binary)'],
    ['unknown', '{"message":"dance"}', '{"message":"dance"}'],
    ['1 MB', 'x'.repeat(1_000_000), `${'x'.repeat(120)}…`],
    ['secret-bearing', `{"error":"bad key ${TEST_SECRET}"}`, 'bad key ••••'],
  ])('logs a %s message briefly and stays connected', async (_kind, data, expectedValue) => {
    const { stores, events, waitForEventCount } = await connectController();

    server.sendRaw(data);
    server.pushVariable({ variableId, value: '102' });
    await waitForEventCount(2);

    expect(events[1]?.type).toBe('update');
    expect(stores.eventLog.getState().events[0]).toMatchObject({ code: 'invalidMessage', value: expectedValue });
  });

  it('stays connected after a 1 MB value', async () => {
    const { events, waitForEventCount } = await connectController();

    server.pushVariable({ variableId, value: 'x'.repeat(1_000_000) });
    server.pushVariable({ variableId, value: '102' });
    await waitForEventCount(3);

    expect(events[2]).toEqual({ type: 'update', variableId, value: '102' });
  });
});
