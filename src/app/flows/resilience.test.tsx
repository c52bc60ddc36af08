import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { ScreenStackItem } from 'react-native-screens';
import { PressOverlay } from '@/features/press-feedback';
import { advanceTime, openSettings, renderKiosk, runAndSettle } from '../../../dev/testing/render-app';

jest.mock('@/features/press-feedback', () => ({ ...jest.requireActual('@/features/press-feedback'), PressOverlay: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

describe('a screen that throws while rendering', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    PressOverlay.mockImplementation(() => {
      throw new Error('Render failed.');
    });
  });

  it('is replaced by a recovery notice and logged', async () => {
    const app = await renderKiosk();

    expect(screen.getByText('Back in a moment')).toBeOnTheScreen();
    expect(app.getEventCodes()).toContain('renderFailed');
  });

  it('returns to the page with no touch', async () => {
    const app = await renderKiosk();
    PressOverlay.mockReturnValue(null);

    await advanceTime(1000);
    await advanceTime();

    expect(app.getVisiblePageId()).toBe(101);
  });

  it('waits longer after a repeated failure', async () => {
    await renderKiosk();
    await advanceTime(1000);
    PressOverlay.mockReturnValue(null);

    await advanceTime(1999);
    expect(screen.getByText('Back in a moment')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.queryByText('Back in a moment')).toBeNull();
  });
});

describe('kiosk screen', () => {
  beforeEach(() => PressOverlay.mockReturnValue(null));

  it('logs an uncaught error', async () => {
    const app = await renderKiosk();

    await runAndSettle(() => app.device.emitUncaughtError(new Error('Timer callback failed.')));

    expect(app.getEventCodes()).toContain('uncaughtError');
  });

  it('hides the status bar', async () => {
    await renderKiosk();

    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.hidden).toBe(true);
  });

  it('hides the navigation bar and the home indicator', async () => {
    await renderKiosk();

    expect(screen.UNSAFE_getByType(ScreenStackItem).props).toMatchObject({ navigationBarHidden: true, homeIndicatorHidden: true });
  });

  it('stays attached beneath Settings, which no gesture dismisses', async () => {
    await renderKiosk();

    await openSettings();

    expect(screen.UNSAFE_getAllByType(ScreenStackItem)[1].props).toMatchObject({ stackPresentation: 'transparentModal', gestureEnabled: false });
  });
});
