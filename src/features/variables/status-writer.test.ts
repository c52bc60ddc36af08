import { FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { advanceTimers } from '../../../dev/testing/advance-timers';
import { createServerWithValues, startVariablesPanel, STATUS_BINDINGS } from '../../../dev/testing/variables-panel';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

const MINUTE_MS = 60_000;

const startStatusPanel = (server = createServerWithValues({})) => startVariablesPanel({ server, settings: { statusVariables: STATUS_BINDINGS } });

async function showPage({ stores }: Awaited<ReturnType<typeof startStatusPanel>>, pageId: number): Promise<void> {
  stores.session.setState({ visiblePage: { pageId, detectedSize: { width: 1024, height: 704 } } });
  await advanceTimers();
}

describe('battery variable', () => {
  it('receives a changed level as a whole percentage within a minute', async () => {
    const panel = await startStatusPanel();
    panel.device.state.batteryLevel = 0.5699999928;
    await advanceTimers(MINUTE_MS);
    expect(panel.getServerValue('battery')).toBe('57');
  });

  it('is written once while the level stays the same', async () => {
    const panel = await startStatusPanel();
    await advanceTimers(5 * MINUTE_MS);
    expect(panel.server.variableWrites).toEqual([{ variableId: FAKE_VARIABLE_IDS.battery, value: '80' }]);
  });

  it('is written again on connect', async () => {
    const panel = await startStatusPanel();
    await panel.runOutage(() => panel.pushValue('battery', '0'));
    expect(panel.getServerValue('battery')).toBe('80');
  });

  it('is written when it is bound', async () => {
    const panel = await startVariablesPanel();
    panel.stores.updateSettings('statusVariables', STATUS_BINDINGS);
    await advanceTimers();
    expect(panel.getServerValue('battery')).toBe('80');
  });

  it('keeps its value when the device reports no level', async () => {
    const panel = await startStatusPanel();
    panel.device.state.batteryLevel = null;
    await advanceTimers(MINUTE_MS);
    expect(panel.getServerValue('battery')).toBe('80');
  });

  it('logs a failed read and continues to poll', async () => {
    const panel = await startStatusPanel();
    jest.spyOn(panel.device.services.battery, 'getLevel').mockRejectedValueOnce(new Error('Battery service unavailable.'));
    panel.device.state.batteryLevel = 0.5;
    await advanceTimers(2 * MINUTE_MS);
    expect(panel.stores.eventLog.getState().events[0]).toMatchObject({ code: 'deviceCallFailed', value: 'Battery service unavailable.' });
    expect(panel.getServerValue('battery')).toBe('50');
  });

  it('is reported and not written when it is read-only', async () => {
    const server = createServerWithValues({});
    server.addVariable({ id: FAKE_VARIABLE_IDS.battery, name: 'isDaylight', value: 'true', readOnly: true });
    const panel = await startStatusPanel(server);
    expect(server.variableWrites).toEqual([]);
    expect(panel.getVariableEvents()).toMatchObject([{ code: 'variableWriteFailed', variableId: FAKE_VARIABLE_IDS.battery }]);
  });

  it('is reported and not written when it is missing', async () => {
    const server = createServerWithValues({});
    server.deleteVariable(FAKE_VARIABLE_IDS.battery);
    const panel = await startStatusPanel(server);
    expect(server.variableWrites).toEqual([]);
    expect(panel.getVariableEvents()).toMatchObject([{ code: 'variableMissing', variableId: FAKE_VARIABLE_IDS.battery }]);
  });

  it('is not written when stored settings also bind it as an input', async () => {
    const panel = await startVariablesPanel({ settings: { statusVariables: { batteryVarId: FAKE_VARIABLE_IDS.page } } });
    await advanceTimers(MINUTE_MS);
    expect(panel.server.variableWrites).toEqual([]);
  });
});

describe('current page variable', () => {
  it('follows the visible page', async () => {
    const panel = await startStatusPanel();
    await showPage(panel, 101);
    await showPage(panel, 102);
    expect(panel.getServerValue('currentPage')).toBe('102');
  });

  it('receives on connect a page that was shown during an outage', async () => {
    const panel = await startStatusPanel();
    await panel.runOutage(() => showPage(panel, 105));
    expect(panel.getServerValue('currentPage')).toBe('105');
  });
});
