import type { TestSetup } from '../../../dev/testing/test-context';
import { fireEvent, screen } from '@testing-library/react-native';
import { SYSTEM_BRIGHTNESS } from '../../../dev/fakes/fake-device';
import { FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { advanceTime, openSettings, pressButton, renderKiosk, runAndSettle, touchScreen } from '../../../dev/testing/render-app';

const getOverlay = () => screen.getByTestId('dimming-overlay');
const queryShade = () => screen.queryByTestId('dimming-shade', { includeHiddenElements: true });
const setClock = (hours: number, minutes = 0) => jest.setSystemTime(new Date(2030, 0, 15, hours, minutes));

async function renderPanel(dimming?: NonNullable<TestSetup['settings']>['dimming']) {
  const app = await renderKiosk({ settings: { dimming, variables: { brightnessVarId: FAKE_VARIABLE_IDS.brightness, pageVarId: FAKE_VARIABLE_IDS.page } } });
  return {
    ...app,
    getLevel: () => app.device.state.brightness,
  };
}

describe('brightness variable', () => {
  it.each([['0.3', 0.3], ['1.5', 1]])('set to %s gives the level %d', async (value, expectedLevel) => {
    const panel = await renderPanel();
    await panel.pushValue('brightness', value);
    expect(panel.getLevel()).toBe(expectedLevel);
    expect(queryShade()).toBeNull();
  });

  it('adds the black overlay below the device minimum', async () => {
    const panel = await renderPanel();
    await panel.pushValue('brightness', '0.02');
    expect(panel.getLevel()).toBe(0.05);
    expect(queryShade()).toHaveStyle({ opacity: 0.98 });
  });

  it('ends its override with an empty value', async () => {
    const panel = await renderPanel();
    await panel.pushValue('brightness', '0.3');
    await panel.pushValue('brightness', '');
    expect(panel.getLevel()).toBe(0.8);
  });

  it('does not apply an expired value after a relaunch at night', async () => {
    const panel = await renderPanel({ enabled: true });
    await panel.pushValue('brightness', '1');
    await panel.relaunch(() => setClock(23));
    expect(panel.getLevel()).toBe(0.1);
  });
});

it('dims at 23:00 and returns to the default at 06:00', async () => {
  setClock(23);
  const panel = await renderPanel({ enabled: true, startTime: '22:00', endTime: '06:00', dimLevel: 0.1, defaultBrightness: 0.8 });
  expect(panel.getLevel()).toBe(0.1);

  jest.setSystemTime(new Date(2030, 0, 16, 5, 59));
  await advanceTime(59_999);
  expect(panel.getLevel()).toBe(0.1);

  await advanceTime(1);
  expect(panel.getLevel()).toBe(0.8);
});

it('restores the system brightness when the app leaves the foreground', async () => {
  const panel = await renderPanel();
  await runAndSettle(() => panel.device.setActive(false));
  expect(panel.getLevel()).toBe(SYSTEM_BRIGHTNESS);
});

describe('a black screen', () => {
  beforeEach(() => setClock(23));

  it('wakes on touch-down and takes that touch until its release', async () => {
    const panel = await renderPanel({ enabled: true, dimLevel: 0 });
    expect(getOverlay()).toHaveStyle({ pointerEvents: 'auto' });

    fireEvent(getOverlay(), 'responderGrant');
    await touchScreen();
    expect([panel.getLevel(), queryShade()]).toEqual([0.5, null]);
    expect(getOverlay()).toHaveStyle({ pointerEvents: 'auto' });

    fireEvent(getOverlay(), 'responderRelease', { preventDefault: () => {} });
    expect(getOverlay()).toHaveStyle({ pointerEvents: 'none' });
  });

  it('wakes when the server changes the page', async () => {
    const panel = await renderPanel({ enabled: true, dimLevel: 0, wakeOnPageChange: true });
    await panel.pushValue('page', '104');
    expect(panel.getLevel()).toBe(0.5);
  });

  it('is readable only while Settings is open', async () => {
    const panel = await renderPanel({ enabled: true, dimLevel: 0, wakeOnTouch: false });
    await openSettings();
    expect([panel.getLevel(), queryShade()]).toEqual([0.5, null]);

    await pressButton('Back to kiosk');
    expect(queryShade()).toHaveStyle({ opacity: 1 });
  });
});

describe('dimming section', () => {
  it('shows the level, its source and the next change', async () => {
    const panel = await renderPanel({ enabled: true });
    await openSettings('Dimming');
    await panel.pushValue('brightness', '0.4');

    expect(screen.getByTestId('brightness-now')).toHaveTextContent('40%');
    expect(screen.getByText('Set by Indigo')).toBeOnTheScreen();
    expect(screen.getByText('Dims to 10% at 22:00')).toBeOnTheScreen();
  });

  it('saves a new start time', async () => {
    const panel = await renderPanel({ enabled: true });
    await openSettings('Dimming');
    fireEvent.changeText(screen.getByLabelText('Start time'), '21:30');

    expect(panel.readSettings().dimming.startTime).toBe('21:30');
    expect(screen.getByText('Dims to 10% at 21:30')).toBeOnTheScreen();
  });

  it('refuses an end time that equals the start time', async () => {
    const panel = await renderPanel({ enabled: true });
    await openSettings('Dimming');
    fireEvent.changeText(screen.getByLabelText('End time'), '22:00');

    expect(screen.getByText(/Start and end can’t be the same/)).toBeOnTheScreen();
    expect(panel.readSettings().dimming.endTime).toBe('06:00');
  });

  it('previews a dragged level and saves it on release', async () => {
    const panel = await renderPanel({ enabled: true });
    await openSettings('Dimming');

    fireEvent(screen.getByLabelText('Dim level'), 'slidingStart', 0.1);
    fireEvent(screen.getByLabelText('Dim level'), 'valueChange', 0.15);
    expect(panel.getLevel()).toBe(0.15);

    fireEvent(screen.getByLabelText('Dim level'), 'slidingComplete', 0.15);
    expect(panel.getLevel()).toBe(0.8);
    expect(panel.readSettings().dimming.dimLevel).toBe(0.15);
  });
});
