import { FAKE_SERVER, FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { advanceTimers } from '../../../dev/testing/advance-timers';
import { createServerWithValues, startVariablesPanel } from '../../../dev/testing/variables-panel';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

describe('page variable', () => {
  it('shows the page that the server pushes', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue('page', ' 102 ');
    expect(panel.showPage.mock.calls).toEqual([[102]]);
  });

  it('logs and ignores a value that is not a page ID', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue('page', 'kitchen');
    expect(panel.showPage).not.toHaveBeenCalled();
    expect(panel.getVariableEvents()).toMatchObject([{ code: 'valueIgnored', variableId: FAKE_VARIABLE_IDS.page, value: 'kitchen' }]);
  });

  it('does nothing on an empty value', async () => {
    const panel = await startVariablesPanel({ server: createServerWithValues({ page: '102' }) });
    await panel.pushValue('page', '');
    expect(panel.showPage.mock.calls).toEqual([[102]]);
    expect(panel.getVariableEvents()).toMatchObject([{ code: 'variableUpdate', value: '102' }]);
  });

  it('applies a value that changed during an outage', async () => {
    const panel = await startVariablesPanel();
    await panel.runOutage(() => panel.pushValue('page', '103'));
    expect(panel.showPage.mock.calls).toEqual([[103]]);
  });

  it('does not reapply an unchanged value after an outage', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue('page', '102');
    await panel.runOutage();
    expect(panel.showPage).toHaveBeenCalledTimes(1);
  });

  it('does not reapply an unchanged value after a relaunch', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue('page', '102');
    const relaunchedPanel = await panel.relaunch();
    expect(relaunchedPanel.stores.session.getState().connectionState).toBe('connected');
    expect(relaunchedPanel.showPage).not.toHaveBeenCalled();
  });
});

describe('brightness variable', () => {
  it('records the level with the time of its change', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue('brightness', '30%');
    expect(panel.stores.runtime.getState().serverBrightness).toEqual({ value: 0.3, updatedAt: Date.now() });
  });

  it('does not restart the override after an outage', async () => {
    const panel = await startVariablesPanel({ server: createServerWithValues({ brightness: '0.3' }) });
    const updatedAt = Date.now();
    await panel.runOutage();
    expect(panel.stores.runtime.getState().serverBrightness).toEqual({ value: 0.3, updatedAt });
  });

  it('keeps the override when the value is not a level', async () => {
    const panel = await startVariablesPanel({ server: createServerWithValues({ brightness: '0.3' }) });
    await panel.pushValue('brightness', 'dim');
    expect(panel.stores.runtime.getState().serverBrightness?.value).toBe(0.3);
    expect(panel.getVariableEvents()[0]).toMatchObject({ code: 'valueIgnored', value: 'dim' });
  });

  it('ends the override on an empty value', async () => {
    const panel = await startVariablesPanel({ server: createServerWithValues({ brightness: '0.3' }) });
    await panel.pushValue('brightness', '');
    expect(panel.stores.runtime.getState().serverBrightness).toBeNull();
  });

  it('ends the override when the variable is unbound', async () => {
    const panel = await startVariablesPanel({ server: createServerWithValues({ brightness: '0.3' }) });
    panel.stores.updateSettings('variables', { brightnessVarId: null });
    expect(panel.stores.runtime.getState().serverBrightness).toBeNull();
  });
});

describe('sound variable', () => {
  it('plays a sound before anything is persisted', async () => {
    const panel = await startVariablesPanel();
    const writeStorage = jest.spyOn(panel.device.services.storage, 'set');
    await panel.pushValue('sound', '3');
    expect(panel.playSound.mock.calls).toEqual([[3]]);
    expect(panel.playSound.mock.invocationCallOrder[0]).toBeLessThan(Math.min(...writeStorage.mock.invocationCallOrder));
  });

  it('speaks the text after the prefix', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue('sound', 'SPEECH: Door open');
    expect(panel.speakText.mock.calls).toEqual([['Door open']]);
  });

  it('logs an unknown sound ID and plays nothing', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue('sound', '250');
    expect(panel.playSound).not.toHaveBeenCalled();
    expect(panel.getVariableEvents()).toMatchObject([{ code: 'soundMissing', value: '250' }]);
  });

  it.each(['3', 'SPEECH: Door open'])('never plays %j when it is read on connect', async (value) => {
    const panel = await startVariablesPanel({ server: createServerWithValues({ sound: value }) });
    expect([...panel.playSound.mock.calls, ...panel.speakText.mock.calls]).toEqual([]);
  });

  it('never plays the value of a variable that is added', async () => {
    const panel = await startVariablesPanel();
    panel.server.deleteVariable(FAKE_VARIABLE_IDS.sound);
    panel.server.addVariable({ id: FAKE_VARIABLE_IDS.sound, name: 'panel_sound', value: '3', readOnly: false });
    await advanceTimers();
    expect(panel.playSound).not.toHaveBeenCalled();
  });

  it('does not pass the secret to the speech engine', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue('sound', `SPEECH: key ${FAKE_SERVER.secret}`);
    expect(panel.speakText.mock.calls).toEqual([['key ••••']]);
  });
});

describe.each(['page', 'brightness', 'sound'] as const)('storage of the %s variable', (role) => {
  it('holds only an excerpt of a 1 MB value, which is ignored', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue(role, `SPEECH: ${'a'.repeat(1_000_000)}`);
    expect(panel.speakText).not.toHaveBeenCalled();
    expect(panel.getVariableEvents()).toMatchObject([{ code: 'valueIgnored' }]);
    expect([...panel.device.state.storedValues.values()].join().length).toBeLessThan(5000);
  });

  it('never holds the secret', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue(role, `key ${FAKE_SERVER.secret}`);
    expect(panel.stores.runtime.getState().lastVariableValues[FAKE_VARIABLE_IDS[role]]).toBe('key ••••');
    expect([...panel.device.state.storedValues.values()].join()).not.toContain(FAKE_SERVER.secret);
  });
});
