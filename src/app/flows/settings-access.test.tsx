import { screen } from '@testing-library/react-native';
import { advanceTime, openSettings, pressButton, querySettings, renderKiosk, runAndSettle, setWindowSize, TABLET_SIZE, tapCorner, touchScreen } from '../../../dev/testing/render-app';

describe('corner gesture', () => {
  it('opens Settings on the fifth tap', async () => {
    await renderKiosk();
    await tapCorner(4);
    expect(querySettings()).toBeNull();

    await tapCorner(1);
    expect(querySettings()).toBeOnTheScreen();
  });

  it('ignores five taps that take longer than three seconds', async () => {
    await renderKiosk();
    await tapCorner(1);
    await advanceTime(3001);
    await tapCorner(4);

    expect(querySettings()).toBeNull();
  });

  it.each([{ x: 325, y: 20 }, { x: 380, y: 65 }])('ignores taps at %j, outside the corner', async (point) => {
    await renderKiosk();
    for (let tapIndex = 0; tapIndex < 5; tapIndex++)
      await touchScreen(point);

    expect(querySettings()).toBeNull();
  });

  it('blocks taps in the corner only for a second after a tap', async () => {
    await renderKiosk();
    expect(screen.queryByTestId('corner-tap-blocker')).toBeNull();

    await tapCorner(1);
    expect(screen.getByTestId('corner-tap-blocker')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.queryByTestId('corner-tap-blocker')).toBeNull();
  });
});

describe('settings', () => {
  it('returns to the kiosk on "Back to kiosk"', async () => {
    await renderKiosk();
    await openSettings();

    await pressButton('Back to kiosk');

    expect(querySettings()).toBeNull();
  });

  it('returns to the kiosk five minutes after the last touch', async () => {
    await renderKiosk();
    await openSettings();
    await advanceTime(4 * 60_000);
    await touchScreen({ x: 10, y: 10 }, 'overlay');
    await advanceTime(5 * 60_000 - 1);
    expect(querySettings()).toBeOnTheScreen();

    await advanceTime(1);
    expect(querySettings()).toBeNull();
  });

  it('pushes a section over the list on a phone', async () => {
    await renderKiosk();
    await openSettings('General');
    expect(querySettings()).toBeNull();

    await pressButton('Back');
    expect(querySettings()).toBeOnTheScreen();
  });

  it('keeps the open section beside the list when the window becomes wide', async () => {
    await renderKiosk();
    await openSettings('General');

    await runAndSettle(() => setWindowSize(TABLET_SIZE));

    expect(screen.getByRole('heading', { name: 'General' })).toBeOnTheScreen();
    expect(querySettings()).toBeOnTheScreen();
  });
});
