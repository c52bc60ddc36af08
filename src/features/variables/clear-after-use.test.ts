import { FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { advanceTimers } from '../../../dev/testing/advance-timers';
import { createServerWithValues, startVariablesPanel } from '../../../dev/testing/variables-panel';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

describe('sound variable', () => {
  it('rings twice in a row', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue('sound', '3');
    await panel.pushValue('sound', '3');
    expect(panel.playSound.mock.calls).toEqual([[3], [3]]);
  });

  it('is cleared after speech', async () => {
    const panel = await startVariablesPanel();
    await panel.pushValue('sound', 'SPEECH: Door open');
    expect(panel.getServerValue('sound')).toBe('');
  });

  it('plays the next ring after one that was missed during an outage', async () => {
    const panel = await startVariablesPanel();
    await panel.runOutage(() => panel.pushValue('sound', '3'));
    expect(panel.playSound).not.toHaveBeenCalled();
    await panel.pushValue('sound', '3');
    expect(panel.playSound.mock.calls).toEqual([[3]]);
  });

  it.each(['250', 'SPEECH:', 'away'])('keeps the unrecognised value %j', async (value) => {
    const panel = await startVariablesPanel();
    await panel.pushValue('sound', value);
    await panel.runOutage();
    expect(panel.server.variableWrites).toEqual([]);
  });

  it('keeps its value while the switch is off', async () => {
    const panel = await startVariablesPanel({ settings: { variables: { clearSoundAfterUse: false } } });
    await panel.pushValue('sound', '3');
    expect(panel.getServerValue('sound')).toBe('3');
  });

  it('is cleared, and not played again, when the switch is turned on', async () => {
    const panel = await startVariablesPanel({ settings: { variables: { clearSoundAfterUse: false } } });
    await panel.pushValue('sound', '3');
    panel.stores.updateSettings('variables', { clearSoundAfterUse: true });
    await advanceTimers();
    expect(panel.getServerValue('sound')).toBe('');
    expect(panel.playSound).toHaveBeenCalledTimes(1);
  });
});

describe('page variable', () => {
  const startOnPushedPage = () => startVariablesPanel({ server: createServerWithValues({ page: '104' }) });

  it('keeps its value while the pushed page is displayed', async () => {
    const panel = await startOnPushedPage();
    await panel.runOutage();
    expect(panel.getServerValue('page')).toBe('104');
  });

  it('shows the same page again after it was left', async () => {
    const panel = await startOnPushedPage();
    await panel.leavePushedPage(104);
    await panel.pushValue('page', '104');
    expect(panel.showPage.mock.calls).toEqual([[104], [104]]);
  });

  it('keeps its value while the switch is off', async () => {
    const panel = await startOnPushedPage();
    panel.stores.updateSettings('variables', { clearPageAfterUse: false });
    await panel.leavePushedPage(104);
    expect(panel.getServerValue('page')).toBe('104');
  });

  it.each(['103', 'kitchen'])('keeps the newer value %j when the earlier page is left', async (value) => {
    const panel = await startOnPushedPage();
    await panel.pushValue('page', value);
    await panel.leavePushedPage(104);
    expect(panel.getServerValue('page')).toBe(value);
  });

  it('is cleared on connect when the page was left during an outage', async () => {
    const panel = await startOnPushedPage();
    await panel.runOutage(() => panel.leavePushedPage(104));
    expect(panel.getServerValue('page')).toBe('');
  });

  it('is cleared after a relaunch when the page was left during an outage', async () => {
    const panel = await startOnPushedPage();
    panel.server.stop();
    await advanceTimers();
    await panel.leavePushedPage(104);
    panel.server.start();
    await panel.relaunch();
    expect(panel.getServerValue('page')).toBe('');
  });

  it('is cleared on connect when a silent server lost the write', async () => {
    const panel = await startOnPushedPage();
    panel.server.mode = 'silent';
    await panel.leavePushedPage(104);
    expect(panel.getServerValue('page')).toBe('104');
    await panel.runOutage();
    expect(panel.getServerValue('page')).toBe('');
  });

  it('keeps a command that arrived during the outage in which the page was left', async () => {
    const panel = await startOnPushedPage();
    await panel.runOutage(async () => {
      await panel.leavePushedPage(104);
      await panel.pushValue('page', '103');
    });
    await panel.runOutage();
    expect(panel.getServerValue('page')).toBe('103');
    expect(panel.showPage).toHaveBeenLastCalledWith(103);
  });
});

describe('three panels that share the variables', () => {
  async function startPanels() {
    const server = createServerWithValues({});
    return [await startVariablesPanel({ server }), await startVariablesPanel({ server }), await startVariablesPanel({ server })] as const;
  }

  it('each play both of two rings once', async () => {
    const panels = await startPanels();
    await panels[0].pushValue('sound', '3');
    await panels[0].pushValue('sound', '3');
    expect(panels.map(panel => panel.playSound.mock.calls.flat())).toEqual([[3, 3], [3, 3], [3, 3]]);
  });

  it('each show the page again after one of them left it', async () => {
    const panels = await startPanels();
    await panels[0].pushValue('page', '104');
    await panels[1].leavePushedPage(104);
    await panels[0].pushValue('page', '104');
    expect(panels.map(panel => panel.showPage.mock.calls.flat())).toEqual([[104, 104], [104, 104], [104, 104]]);
  });

  it('clear the page variable only once when they leave one after another', async () => {
    const panels = await startPanels();
    await panels[0].pushValue('page', '104');
    for (const panel of panels)
      await panel.leavePushedPage(104);
    expect(panels[0].server.variableWrites).toEqual([{ variableId: FAKE_VARIABLE_IDS.page, value: '' }]);
  });
});
