import type { TestPage } from '../../../dev/testing/test-web-view';
import type { DisplaySettings } from '@/stores/settings-schema';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { FakeIndigo } from '../../../dev/fakes/fake-indigo';
import { submitField, toggleSwitch } from '../../../dev/testing/form-actions';
import { PICK_POINT, tapElement } from '../../../dev/testing/page-capture';
import { advanceTime, openSettings, pressButton, renderKiosk, runAndSettle, setWindowSize, TABLET_SIZE } from '../../../dev/testing/render-app';

const CAMERA_RECTANGLE = { x: 520, y: 112, width: 476, height: 248 };

function getConfiguration(page: TestPage | undefined) {
  return page?.getCommands('configure').at(-1)?.configuration ?? page?.scriptOptions.configuration;
}

async function openDisplay(display: Partial<DisplaySettings> = {}, server?: FakeIndigo) {
  setWindowSize(TABLET_SIZE);
  const app = await renderKiosk({ settings: { display }, server });
  await openSettings('Display');
  return {
    ...app,
    getStoredDisplay: () => app.readSettings().display,
    getPageLayout: () => getConfiguration(app.getVisiblePage())?.layout,
  };
}

async function dragPage(translationX: number, translationY: number): Promise<void> {
  await runAndSettle(() => fireGestureHandler(getByGestureTestId('adjust-pan'), [
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX, translationY },
  ]));
}

describe('overview', () => {
  it('shows the effective scale of the visible page', async () => {
    await openDisplay();

    expect(screen.getByText('Hallway on this screen')).toBeOnTheScreen();
    expect(screen.getByText('115%')).toBeOnTheScreen();
    expect(screen.getByText('The whole page is visible.')).toBeOnTheScreen();
  });

  it.each([[590, /^50% of the page is visible/], [5000, /^The page is off the screen/]])('reports the cropping at offset %d', async (offsetX, expectedText) => {
    await openDisplay({ offsetX });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no adjusting or picking without a live page', async () => {
    const server = new FakeIndigo();
    server.stop();
    await openDisplay({}, server);

    expect(screen.getByText('No live page')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Adjust on the page' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Pick the video box' })).toBeNull();
  });
});

describe('size and position', () => {
  it('sends the fit mode to the page', async () => {
    const app = await openDisplay();

    await runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name: 'Fill' })));

    expect(app.getPageLayout()).toMatchObject({ fitMode: 'fill' });
  });

  it('sends a typed page size to the page', async () => {
    const app = await openDisplay();

    await submitField('Page width', '1,200');
    await submitField('Page height', '600');

    expect(app.getPageLayout()).toMatchObject({ width: 1200, height: 600 });
  });

  it('keeps the stored size and the typed text when the text is out of range', async () => {
    const app = await openDisplay({ width: 800 });

    await submitField('Page width', '50');

    expect(screen.getByText('Page width must be a whole number from 100 to 10,000.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Page width')).toHaveDisplayValue('50');
    expect(app.getStoredDisplay().width).toBe(800);
  });

  it('detects a dimension again when its field is emptied', async () => {
    const app = await openDisplay({ width: 800, height: 600 });

    await submitField('Page width', ' ');

    expect(app.getStoredDisplay()).toMatchObject({ width: null, height: 600 });
  });

  it('detects both dimensions again on "Use the detected size"', async () => {
    const app = await openDisplay({ width: 800, height: 600 });

    await pressButton('Use the detected size');

    expect(app.getStoredDisplay()).toMatchObject({ width: null, height: null });
  });

  it('previews the scale while the slider is dragged, and stores it on release', async () => {
    const app = await openDisplay({ fitMode: 'none' });

    await runAndSettle(() => fireEvent(screen.getByLabelText('Scale'), 'slidingStart', 0.5));
    await runAndSettle(() => fireEvent(screen.getByLabelText('Scale'), 'valueChange', 0.77));
    expect(screen.getByText('200%')).toBeOnTheScreen();
    expect(app.getStoredDisplay().scale).toBe(1);

    await runAndSettle(() => fireEvent(screen.getByLabelText('Scale'), 'slidingComplete', 0.77));
    expect(app.getStoredDisplay().scale).toBe(2);
  });

  it('sends a negative offset to the page', async () => {
    const app = await openDisplay();

    await submitField('Offset Y', '-40');

    expect(app.getPageLayout()).toMatchObject({ offsetX: 0, offsetY: -40 });
  });

  it('gives the offsets a keypad with a minus sign', async () => {
    await openDisplay();

    expect(screen.getByLabelText('Offset X')).toHaveProp('keyboardType', Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric');
  });

  it('resets the layout after a confirmation, and keeps the rotation lock and the video boxes', async () => {
    const keptSettings = { lockedOrientation: 'landscapeLeft' as const, frameBoxes: [{ pageId: 101, rectangle: CAMERA_RECTANGLE }] };
    const app = await openDisplay({ ...keptSettings, fitMode: 'fill', width: 800, scale: 2, offsetX: 30 });

    await pressButton('Reset size and position');
    await pressButton('Reset');

    expect(app.getStoredDisplay()).toEqual({ ...DEFAULT_SETTINGS.display, ...keptSettings });
  });

  it('clears invalid text on a reset', async () => {
    await openDisplay();
    await submitField('Offset X', 'left');

    await pressButton('Reset size and position');
    await pressButton('Reset');

    expect(screen.getByLabelText('Offset X')).toHaveDisplayValue('0');
  });
});

describe('rotation lock', () => {
  const toggleLock = () => toggleSwitch('Lock rotation');

  it('locks the current orientation again after a relaunch', async () => {
    const app = await openDisplay();
    await toggleLock();

    await app.relaunch(() => Object.assign(app.device.state, { orientation: 'portraitUp', lockedOrientation: null }));

    expect(app.device.state.lockedOrientation).toBe('landscapeLeft');
  });

  it('unlocks the rotation when it is switched off', async () => {
    const app = await openDisplay({ lockedOrientation: 'portraitUp' });

    await toggleLock();

    expect(app.device.state.lockedOrientation).toBeNull();
  });

  it('stays off and says so when the device refuses', async () => {
    const app = await openDisplay();
    jest.spyOn(app.device.services.orientation, 'lock').mockRejectedValue(new Error('Unsupported orientation'));

    await toggleLock();

    expect(screen.getByRole('switch', { name: 'Lock rotation' })).not.toBeChecked();
    expect(screen.getByText(/can’t lock this way up/)).toBeOnTheScreen();
  });
});

describe('adjusting on the page', () => {
  async function startAdjusting(display?: Partial<DisplaySettings>) {
    const app = await openDisplay(display);
    await pressButton('Adjust on the page');
    return app;
  }

  it('moves the page with a drag, without storing it', async () => {
    const app = await startAdjusting({ offsetX: 10 });

    await dragPage(30, -20);

    expect(app.getPageLayout()).toMatchObject({ offsetX: 40, offsetY: -20 });
    expect(app.getStoredDisplay()).toMatchObject({ offsetX: 10, offsetY: 0 });
  });

  it('scales the page about the centre of a pinch', async () => {
    const app = await startAdjusting();
    const focalPoint = { focalX: TABLET_SIZE.width / 2 + 100, focalY: TABLET_SIZE.height / 2 };

    await runAndSettle(() => fireGestureHandler(getByGestureTestId('adjust-pinch'), [
      { state: State.ACTIVE, scale: 1, ...focalPoint },
      { state: State.ACTIVE, scale: 1.5, ...focalPoint },
    ]));

    expect(app.getPageLayout()).toMatchObject({ scale: 1.5, offsetX: -50, offsetY: 0 });
  });

  it.each([
    ['Move left', { offsetX: 15 }],
    ['Move right', { offsetX: 25 }],
    ['Move up', { offsetY: -5 }],
    ['Move down', { offsetY: 5 }],
    ['Make smaller', { scale: 1.99, offsetX: 20 }],
    ['Make larger', { scale: 2.01, offsetX: 20 }],
    ['Center at normal size', { scale: 1, offsetX: 0 }],
  ])('applies the button "%s"', async (buttonName, expectedLayout) => {
    const app = await startAdjusting({ scale: 2, offsetX: 20 });

    await pressButton(buttonName);

    expect(app.getPageLayout()).toMatchObject(expectedLayout);
  });

  it('stores the draft on Save', async () => {
    const app = await startAdjusting();
    await dragPage(30.4, -20);

    await pressButton('Save');

    expect(app.getStoredDisplay()).toEqual({ ...DEFAULT_SETTINGS.display, offsetX: 30, offsetY: -20 });
  });

  it('restores the page on Cancel', async () => {
    const app = await startAdjusting();
    await dragPage(30, -20);

    await pressButton('Cancel');

    expect(app.getPageLayout()).toMatchObject({ offsetX: 0, offsetY: 0 });
  });

  it('drops the draft when Settings times out', async () => {
    const app = await startAdjusting();
    await dragPage(30, -20);

    await advanceTime(5 * 60_000);

    expect(app.getPageLayout()).toMatchObject({ offsetX: 0, offsetY: 0 });
  });
});

describe('video box', () => {
  const camera = { elementId: 'camera', designRectangle: CAMERA_RECTANGLE };

  it('asks the page for the box at the tapped point', async () => {
    const app = await openDisplay();
    await pressButton('Pick the video box');

    await tapElement(app.getVisiblePage(), camera);

    expect(app.getVisiblePage()?.commands).toContainEqual({ type: 'pickElement', purpose: 'frameBox', point: PICK_POINT });
  });

  it('replaces the box of the visible page only', async () => {
    const rectangle = { x: 0, y: 0, width: 100, height: 100 };
    const app = await openDisplay({ frameBoxes: [{ pageId: 101, rectangle }, { pageId: 102, rectangle }] });
    await pressButton('Pick the video box');
    await tapElement(app.getVisiblePage(), camera);

    await pressButton('Use this box');

    expect(app.getStoredDisplay().frameBoxes).toEqual([{ pageId: 102, rectangle }, { pageId: 101, rectangle: CAMERA_RECTANGLE }]);
  });

  it('cannot be confirmed after a tap on the background', async () => {
    const app = await openDisplay();
    await pressButton('Pick the video box');
    await tapElement(app.getVisiblePage(), camera);

    await tapElement(app.getVisiblePage(), null);

    expect(screen.getByText(/^There is no picture or box there/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this box' })).toBeDisabled();
  });

  it('returns the page to detection when its box is removed', async () => {
    const app = await openDisplay({ frameBoxes: [{ pageId: 101, rectangle: CAMERA_RECTANGLE }] });

    await pressButton('Remove the video box of Hallway');
    expect(getConfiguration(app.getVisiblePage())?.frameBox).toEqual(CAMERA_RECTANGLE);

    await pressButton('Remove');
    expect(getConfiguration(app.getVisiblePage())?.frameBox).toBeNull();
  });
});
