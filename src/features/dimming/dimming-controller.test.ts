import type { TestSetup } from '../../../dev/testing/test-context';
import { SYSTEM_BRIGHTNESS } from '../../../dev/fakes/fake-device';
import { advanceTimers } from '../../../dev/testing/advance-timers';
import { createTestContext } from '../../../dev/testing/test-context';
import { CLOCK_CHECK_INTERVAL_MS, createDimmingController } from './dimming-controller';

const SCHEDULED: TestSetup = { settings: { dimming: { enabled: true } } };

async function startDimming(setup?: TestSetup) {
  const context = await createTestContext(setup);
  const controller = createDimmingController(context);
  const stop = controller.start();
  await advanceTimers();
  return {
    ...context,
    controller,
    stop,
    getLevel: () => context.device.state.brightness,
    setServerValue: (value: number) => context.stores.runtime.setState({ serverBrightness: { value, updatedAt: Date.now() } }),
    touchScreen: () => context.stores.session.setState({ lastTouchAt: Date.now() }),
    setActive: async (isActive: boolean) => {
      context.device.setActive(isActive);
      await advanceTimers();
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2030, 0, 15, 23, 0) }));
afterEach(() => jest.restoreAllMocks());

describe('device brightness', () => {
  it('is set synchronously on a server value', async () => {
    const panel = await startDimming();
    panel.setServerValue(0.3);
    expect(panel.getLevel()).toBe(0.3);
  });

  it('does not return to an ended override when the schedule is turned off', async () => {
    const panel = await startDimming(SCHEDULED);
    panel.setServerValue(0);
    await advanceTimers(8 * 3_600_000);

    panel.stores.updateSettings('dimming', { enabled: false });

    expect(panel.getLevel()).toBe(0.8);
  });

  it('is not changed before Setup is complete', async () => {
    const panel = await startDimming({ runtime: { configured: false } });
    expect(panel.getLevel()).toBe(SYSTEM_BRIGHTNESS);
  });

  it('is not set again for an unchanged level', async () => {
    const panel = await startDimming(SCHEDULED);
    const setLevel = jest.spyOn(panel.platform.brightness, 'setLevel');
    await advanceTimers(10 * CLOCK_CHECK_INTERVAL_MS);
    expect(setLevel).not.toHaveBeenCalled();
  });

  it('stays at the system level in the background', async () => {
    const panel = await startDimming();
    await panel.setActive(false);
    panel.setServerValue(0.3);
    expect(panel.getLevel()).toBe(SYSTEM_BRIGHTNESS);
  });

  it('returns to a system level that was chosen in the background', async () => {
    const panel = await startDimming();
    await panel.setActive(false);
    panel.device.state.brightness = 0.4;
    await panel.setActive(true);
    await panel.setActive(false);
    expect(panel.getLevel()).toBe(0.4);
  });

  it('keeps the system level across overlapping foreground changes', async () => {
    const panel = await startDimming();
    [false, true, false, true].forEach(panel.device.setActive);
    await advanceTimers();
    expect(panel.getLevel()).toBe(0.8);

    await panel.setActive(false);
    expect(panel.getLevel()).toBe(SYSTEM_BRIGHTNESS);
  });

  it('keeps the system level when restoring it fails', async () => {
    const panel = await startDimming();
    jest.spyOn(panel.platform.brightness, 'restoreLevel').mockRejectedValueOnce(new Error('No window'));
    await panel.setActive(false);
    await panel.setActive(true);
    await panel.setActive(false);
    expect(panel.getLevel()).toBe(SYSTEM_BRIGHTNESS);
  });

  it('is set although the system level cannot be read', async () => {
    const panel = await startDimming();
    await panel.setActive(false);
    jest.spyOn(panel.platform.brightness, 'getLevel').mockRejectedValueOnce(new Error('No window'));
    await panel.setActive(true);
    expect(panel.getLevel()).toBe(0.8);
  });

  it('logs and retries a failed call', async () => {
    const panel = await startDimming();
    jest.spyOn(panel.platform.brightness, 'setLevel').mockRejectedValueOnce(new Error('No window'));
    panel.setServerValue(0.3);

    await advanceTimers(1000);

    expect(panel.stores.eventLog.getState().events).toMatchObject([{ code: 'deviceCallFailed', value: 'No window' }]);
    expect(panel.getLevel()).toBe(0.3);
  });

  it('is restored, with no timer left, when the controller stops', async () => {
    const panel = await startDimming(SCHEDULED);
    panel.touchScreen();
    panel.stop();
    expect(panel.getLevel()).toBe(SYSTEM_BRIGHTNESS);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('schedule', () => {
  it('applies a boundary on time', async () => {
    jest.setSystemTime(new Date(2030, 0, 15, 21, 59, 53));
    const panel = await startDimming(SCHEDULED);
    await advanceTimers(6999);
    expect(panel.getLevel()).toBe(0.8);

    await advanceTimers(1);
    expect(panel.getLevel()).toBe(0.1);
  });

  it.each([15, 16])('follows a clock jump to noon on day %d', async (day) => {
    const panel = await startDimming(SCHEDULED);
    jest.setSystemTime(new Date(2030, 0, day, 12, 0));
    await advanceTimers(CLOCK_CHECK_INTERVAL_MS);
    expect(panel.getLevel()).toBe(0.8);
  });

  it('follows a time-zone change that Date does not report', async () => {
    const { DateTimeFormat } = Intl;
    let timeZone = 'Europe/London';
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
    jest.setSystemTime(Date.parse('2030-01-15T23:00Z'));
    const panel = await startDimming(SCHEDULED);
    expect(panel.getLevel()).toBe(0.1);

    timeZone = 'America/Los_Angeles';
    await advanceTimers(CLOCK_CHECK_INTERVAL_MS);
    expect(panel.getLevel()).toBe(0.8);
  });

  it('applies a boundary that passed in the background', async () => {
    const panel = await startDimming(SCHEDULED);
    await panel.setActive(false);
    jest.setSystemTime(new Date(2030, 0, 16, 7, 0));
    await panel.setActive(true);
    expect(panel.getLevel()).toBe(0.8);
  });
});

describe('waking', () => {
  it('lasts until 30 s after the last touch', async () => {
    const panel = await startDimming(SCHEDULED);
    panel.touchScreen();
    await advanceTimers(20_000);
    panel.touchScreen();
    await advanceTimers(29_999);
    expect(panel.getLevel()).toBe(0.5);

    await advanceTimers(1);
    expect(panel.getLevel()).toBe(0.1);
  });

  it('does not delay dimming that follows a touch on a bright screen', async () => {
    const panel = await startDimming();
    panel.touchScreen();
    panel.setServerValue(0.1);
    expect(panel.getLevel()).toBe(0.1);
  });

  it('is off when its switch is off', async () => {
    const panel = await startDimming({ settings: { dimming: { enabled: true, wakeOnTouch: false } } });
    panel.touchScreen();
    expect(panel.controller.outputStore.getState()).toMatchObject({ deviceLevel: 0.1, blocksTouches: false });
  });

  it.each([[false, 0.1], [true, 0.5]])('on a page push with wakeOnPageChange %s gives %d', async (wakeOnPageChange, expectedLevel) => {
    const panel = await startDimming({ settings: { dimming: { enabled: true, wakeOnPageChange } } });
    panel.controller.handlePagePush();
    expect(panel.getLevel()).toBe(expectedLevel);
  });

  it('on a page push is extended by a touch, also without wake on touch', async () => {
    const panel = await startDimming({ settings: { dimming: { enabled: true, wakeOnPageChange: true, wakeOnTouch: false } } });
    panel.controller.handlePagePush();
    await advanceTimers(20_000);
    panel.touchScreen();
    await advanceTimers(20_000);
    expect(panel.getLevel()).toBe(0.5);
  });
});
