import { FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { advanceTimers } from '../../../dev/testing/advance-timers';
import { createServerWithValues, startVariablesPanel } from '../../../dev/testing/variables-panel';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

const OTHER_VARIABLE = { id: 3001, name: 'hall_page', value: '105', readOnly: false };

function startWithOtherVariable() {
  const server = createServerWithValues({});
  server.addVariable({ ...OTHER_VARIABLE });
  return startVariablesPanel({ server });
}

it('changes no store on an update of an unbound variable', async () => {
  const panel = await startWithOtherVariable();
  const handleStoreChange = jest.fn();
  const { settings, runtime, session, eventLog } = panel.stores;
  [settings, runtime, session, eventLog, panel.controller.boundVariables].forEach(store => store.subscribe(handleStoreChange));
  panel.server.pushVariable({ variableId: OTHER_VARIABLE.id, value: '102' });
  await advanceTimers();
  expect(panel.controller.findVariable(OTHER_VARIABLE.id)).toMatchObject({ variable: { value: '102' } });
  expect(handleStoreChange).not.toHaveBeenCalled();
});

it('leaves no timer after it stops', async () => {
  const panel = await startVariablesPanel();
  panel.stop();
  expect(jest.getTimerCount()).toBe(0);
});

describe('a deleted or hidden variable', () => {
  it('is logged as missing', async () => {
    const panel = await startVariablesPanel();
    panel.server.deleteVariable(FAKE_VARIABLE_IDS.page);
    await advanceTimers();
    expect(panel.getVariableEvents()).toMatchObject([{ code: 'variableMissing', variableId: FAKE_VARIABLE_IDS.page }]);
  });

  it.each([['103', [102, 103]], ['102', [102]]])('that returns with the value %j has shown the pages %j', async (value, expectedPageIds) => {
    const panel = await startVariablesPanel({ server: createServerWithValues({ page: '102' }) });
    panel.server.deleteVariable(FAKE_VARIABLE_IDS.page);
    panel.server.addVariable({ id: FAKE_VARIABLE_IDS.page, name: 'panel_page', value, readOnly: false });
    await advanceTimers();
    expect(panel.showPage.mock.calls.flat()).toEqual(expectedPageIds);
  });
});

describe('rebinding', () => {
  it('applies the value of the new variable', async () => {
    const panel = await startWithOtherVariable();
    panel.stores.updateSettings('variables', { pageVarId: OTHER_VARIABLE.id });
    expect(panel.showPage.mock.calls).toEqual([[105]]);
  });

  it('stops following the previous variable', async () => {
    const panel = await startWithOtherVariable();
    panel.stores.updateSettings('variables', { pageVarId: OTHER_VARIABLE.id });
    await panel.pushValue('page', '102');
    expect(panel.showPage).not.toHaveBeenCalledWith(102);
  });

  it('applies an unchanged value to a variable that is bound again', async () => {
    const panel = await startVariablesPanel({ server: createServerWithValues({ brightness: '0.3' }) });
    panel.stores.updateSettings('variables', { brightnessVarId: null });
    panel.stores.updateSettings('variables', { brightnessVarId: FAKE_VARIABLE_IDS.brightness });
    expect(panel.stores.runtime.getState().serverBrightness?.value).toBe(0.3);
  });

  it('uses the value read on connect, not one from before the outage', async () => {
    const panel = await startWithOtherVariable();
    await panel.runOutage(() => {
      panel.server.pushVariable({ variableId: OTHER_VARIABLE.id, value: '103' });
      panel.stores.updateSettings('variables', { pageVarId: OTHER_VARIABLE.id });
    });
    expect(panel.showPage.mock.calls).toEqual([[103]]);
  });

  it('does not apply the previous server\'s values to bindings that arrive with a new server', async () => {
    const panel = await startWithOtherVariable();
    panel.stores.settings.setState(({ server, variables }) => ({
      server: { ...server, host: 'other.test' },
      variables: { ...variables, pageVarId: OTHER_VARIABLE.id },
    }));
    expect(panel.showPage).not.toHaveBeenCalled();
  });
});

describe('variable names', () => {
  it('are stored for bound variables only', async () => {
    const panel = await startWithOtherVariable();
    panel.stores.updateSettings('variables', { brightnessVarId: null, soundVarId: null });
    expect(panel.stores.runtime.getState().variableNames).toEqual({ [FAKE_VARIABLE_IDS.page]: 'panel_page' });
  });

  it('follow a rename', async () => {
    const panel = await startVariablesPanel();
    const patch = [['change', 'name', ['panel_page', 'hall_page']]];
    panel.server.broadcastData(JSON.stringify({ message: 'patch', objectType: 'indigo.Variable', objectId: FAKE_VARIABLE_IDS.page, patch }));
    await advanceTimers();
    expect(panel.stores.runtime.getState().variableNames[FAKE_VARIABLE_IDS.page]).toBe('hall_page');
  });
});
