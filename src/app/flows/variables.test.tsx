import type { TestApp } from '../../../dev/testing/render-app';
import { FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { tapPageLink } from '../../../dev/testing/page-actions';
import { advanceTime, renderKiosk, runAndSettle, touchScreen } from '../../../dev/testing/render-app';
import { INPUT_BINDINGS, STATUS_BINDINGS } from '../../../dev/testing/variables-panel';

type RoleName = keyof typeof FAKE_VARIABLE_IDS;

const RECONNECT_TIMEOUT_MS = 30_000;

const renderBoundKiosk = () => renderKiosk({ settings: { variables: INPUT_BINDINGS, statusVariables: STATUS_BINDINGS } });
const getServerValue = ({ server }: TestApp, role: RoleName) => server.variables.get(FAKE_VARIABLE_IDS[role])?.value;

async function restartServer({ server }: TestApp, whileStopped?: () => Promise<void>): Promise<void> {
  await runAndSettle(() => server.stop());
  await whileStopped?.();
  server.start();
  await advanceTime(RECONNECT_TIMEOUT_MS);
}

async function followLinkToDefaultPage(app: TestApp): Promise<void> {
  await touchScreen();
  await tapPageLink(app, 101);
}

describe('page variable', () => {
  it('changes the page within two seconds', async () => {
    const app = await renderBoundKiosk();
    await app.pushValue('page', '102');
    await advanceTime(2000);
    expect(app.getVisiblePageId()).toBe(102);
  });

  it('does not return to a page that was left, after a server restart', async () => {
    const app = await renderKiosk({ settings: { variables: { ...INPUT_BINDINGS, clearPageAfterUse: false } } });
    await app.pushValue('page', '104');
    await followLinkToDefaultPage(app);
    await restartServer(app);
    expect(getServerValue(app, 'page')).toBe('104');
    expect(app.getVisiblePageId()).toBe(101);
  });

  it('is cleared by the idle return', async () => {
    const app = await renderKiosk({ settings: { variables: INPUT_BINDINGS, pages: { idleReturnSeconds: 10 } } });
    await app.pushValue('page', '104');
    await advanceTime(9000);
    expect(getServerValue(app, 'page')).toBe('104');
    await advanceTime(1000);
    await advanceTime();
    expect(getServerValue(app, 'page')).toBe('');
  });

  it('is cleared when a pushed page that a relaunch resumed is left', async () => {
    const firstLaunch = await renderBoundKiosk();
    await firstLaunch.pushValue('page', '104');
    const app = await firstLaunch.relaunch();
    expect(app.getVisiblePageId()).toBe(104);
    await followLinkToDefaultPage(app);
    expect(getServerValue(app, 'page')).toBe('');
  });
});

it('reapplies the page and brightness that changed while the server was stopped', async () => {
  const app = await renderBoundKiosk();
  await restartServer(app, async () => {
    await app.pushValue('page', '103');
    await app.pushValue('brightness', '0.3');
  });
  await advanceTime();
  expect(app.getVisiblePageId()).toBe(103);
  expect(app.device.state.brightness).toBeCloseTo(0.3);
});

describe('doorbell', () => {
  async function ringDoorbell(app: TestApp): Promise<void> {
    await app.pushValue('page', '104');
    await app.pushValue('sound', '3');
  }

  it('chimes and shows its camera on two rings in a row', async () => {
    const app = await renderBoundKiosk();
    await ringDoorbell(app);
    await followLinkToDefaultPage(app);
    expect(app.getVisiblePageId()).toBe(101);

    await ringDoorbell(app);
    expect(app.getVisiblePageId()).toBe(104);
    expect(app.getPlayedSoundIds()).toEqual([3, 3]);
  });

  it('stays silent for a ring during an outage and chimes on the next one', async () => {
    const app = await renderBoundKiosk();
    await restartServer(app, () => ringDoorbell(app));
    expect(app.getPlayedSoundIds()).toEqual([]);

    await ringDoorbell(app);
    expect(app.getPlayedSoundIds()).toEqual([3]);
  });
});

describe('status variables', () => {
  it('report the battery and the page after launch', async () => {
    const app = await renderBoundKiosk();
    expect([getServerValue(app, 'battery'), getServerValue(app, 'currentPage')]).toEqual(['80', '101']);
  });

  it('do not report a page that failed to load', async () => {
    const app = await renderBoundKiosk();
    await app.pushValue('page', '102');
    await app.pushValue('page', '999');
    expect(app.getEventCodes()).toContain('pageNotFound');
    expect(getServerValue(app, 'currentPage')).toBe('102');
  });
});

it('ignores a 1 MB value and keeps the connection', async () => {
  const app = await renderBoundKiosk();
  await app.pushValue('sound', `SPEECH: ${'a'.repeat(1_000_000)}`);
  await app.pushValue('sound', 'SPEECH: Door open');
  expect(app.device.services.speech.spokenTexts).toEqual(['Door open']);
  expect(app.getEventCodes()).toEqual(['variableUpdate', 'valueIgnored', 'connected']);
});
