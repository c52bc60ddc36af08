import type { ElementOverride, PressFeedback } from '@/lib/page-bridge/press-feedback';
import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { FakeIndigo } from '../../../dev/fakes/fake-indigo';
import { setField } from '../../../dev/testing/form-actions';
import { tapElement } from '../../../dev/testing/page-capture';
import { advanceTime, openSettings, pressButton, renderKiosk, runAndSettle } from '../../../dev/testing/render-app';

const LIGHT_OVERRIDE: ElementOverride = { elementId: 'btnLight', animation: 'ripple', soundId: 3 };
const LOCK_OVERRIDE: ElementOverride = { elementId: '101:274,276,230x148', animation: 'pulse', soundId: null };
const BUTTON_RECTANGLE = { x: 20, y: 300, width: 80, height: 60 };
const TWO_FRAMES_MS = 34;

const getStyle = (testId: string) => getAnimatedStyle(screen.getAllByTestId(testId, { includeHiddenElements: true })[0]);
const typeElementId = (text: string) => setField('Element ID', text);

/** The editor's options follow those of the section. */
async function chooseAnimation(name: string): Promise<void> {
  const [lastOption] = screen.getAllByRole('radio', { name }).reverse();
  await runAndSettle(() => lastOption && fireEvent.press(lastOption));
}

async function launchKiosk(pressFeedback: Partial<PressFeedback> = {}, server?: FakeIndigo) {
  const app = await renderKiosk({ settings: { pressFeedback }, server });
  return {
    ...app,
    getStoredFeedback: () => app.readSettings().pressFeedback,
    pressElement: async (elementId: string) => {
      const message = { type: 'press', elementId, rectangle: BUTTON_RECTANGLE, cornerRadius: 0, point: { x: 60, y: 330 } } as const;
      await runAndSettle(() => app.getVisiblePage()?.postMessage(message));
      await advanceTime(TWO_FRAMES_MS);
    },
  };
}

async function openSection(pressFeedback?: Partial<PressFeedback>, server?: FakeIndigo) {
  const app = await launchKiosk(pressFeedback, server);
  await openSettings('Press feedback');
  return app;
}

async function openNewOverride(pressFeedback?: Partial<PressFeedback>, server?: FakeIndigo) {
  const app = await openSection(pressFeedback, server);
  await pressButton('Add override');
  return app;
}

describe('a press on the page', () => {
  it('plays the ripple and the sound of the override that the owner saved for the element', async () => {
    const app = await openNewOverride();
    await typeElementId('btnLight');
    await chooseAnimation('Ripple');
    await pressButton('Sound');
    await pressButton('Bubble');
    await pressButton('Done');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Back to kiosk');
    app.device.services.audio.playedSounds.length = 0;

    await app.pressElement('btnLight');

    expect(app.getPlayedSoundIds()).toEqual([3]);
    expect(getStyle('press-effect')).toMatchObject({ width: 100, height: 100, borderRadius: 50 });
    expect(getStyle('press-effect').opacity).toBeGreaterThan(0);
  });

  it('plays the defaults for an element without an override', async () => {
    const app = await launchKiosk({ defaultAnimation: 'flash', defaultSoundId: 2, overrides: [LIGHT_OVERRIDE] });

    await app.pressElement('btnFan');

    expect(app.getPlayedSoundIds()).toEqual([2]);
    expect(getStyle('press-effect')).toMatchObject({ width: BUTTON_RECTANGLE.width, height: BUTTON_RECTANGLE.height });
  });
});

describe('defaults', () => {
  it('sends the chosen animation to the page', async () => {
    const app = await openSection();

    await chooseAnimation('Pulse');

    expect(app.getVisiblePage()?.getCommands('configure').at(-1)?.configuration.pressFeedback.defaultAnimation).toBe('pulse');
  });

  it('previews all four animations without a touch', async () => {
    await openSection();

    await advanceTime(2100);

    expect(getStyle('sample-pulse').transform).toEqual([{ scale: expect.closeTo(1.1, 1) }]);
    expect(getStyle('sample-shrink').transform).toEqual([{ scale: expect.closeTo(0.9, 1) }]);
    expect(getStyle('sample-flash-effect').opacity).toBeCloseTo(0.5, 1);
    expect(getStyle('sample-ripple-effect').opacity).toBeCloseTo(0.43, 1);
  });

  it('plays and stores the chosen sound', async () => {
    const app = await openSection();
    await pressButton('Default sound');

    await pressButton('Chime');

    expect(app.getPlayedSoundIds()).toEqual([9]);
    expect(app.getStoredFeedback().defaultSoundId).toBe(9);
  });

  it('turns the sound off', async () => {
    const app = await openSection();
    await pressButton('Default sound');

    await pressButton('No sound');

    expect(app.getStoredFeedback().defaultSoundId).toBeNull();
  });

  it('reports a preview that cannot be played', async () => {
    const app = await openSection();
    await pressButton('Play Soft click');

    await runAndSettle(() => [...app.device.services.audio.players].forEach(player => player.emitStatus({ type: 'failed', message: 'No output' })));

    expect(screen.getByText(/^The sound couldn’t be played/)).toBeOnTheScreen();
  });

  it('previews the current sound', async () => {
    const app = await openSection({ defaultSoundId: 2 });

    await pressButton('Play Wood tap');

    expect(app.getPlayedSoundIds()).toEqual([2]);
  });
});

describe('override list', () => {
  it('has an empty state', async () => {
    await openSection();

    expect(screen.getByText('No overrides yet')).toBeOnTheScreen();
  });

  it('names an element without an ID by its page and position', async () => {
    await openSection({ overrides: [LOCK_OVERRIDE] });

    expect(screen.getByRole('button', { name: 'Hallway button at 274, 276' })).toHaveTextContent(/Pulse · No sound/);
  });

  it('marks a sound that is not in the library', async () => {
    await openSection({ overrides: [{ ...LIGHT_OVERRIDE, soundId: 104 }] });

    expect(screen.getByText('Ripple · Sound 104 (missing)')).toBeOnTheScreen();
  });
});

describe('override editor', () => {
  it('stores an ID that was pasted as a CSS selector without its prefix', async () => {
    const app = await openNewOverride();
    await typeElementId(' #btnLight ');

    await pressButton('Save');

    expect(app.getStoredFeedback().overrides).toEqual([{ elementId: 'btnLight', animation: 'shrink', soundId: 1 }]);
  });

  it('saves once a refused ID has been corrected', async () => {
    const app = await openNewOverride();
    await pressButton('Save');
    expect(screen.getByText('Enter the element’s ID, or pick it on the page.')).toBeOnTheScreen();

    await typeElementId('btnLight');
    await pressButton('Save');
    expect(app.getStoredFeedback().overrides).toHaveLength(1);
  });

  it('says that nothing was saved when the ID is invalid', async () => {
    await openNewOverride();
    await typeElementId(' ');

    await pressButton('Save');

    expect(screen.getByText('Not saved. Check the element ID.')).toBeOnTheScreen();
  });

  it('refuses an ID that is too long while it is typed', async () => {
    await openNewOverride();

    await typeElementId('a'.repeat(201));

    expect(screen.getByText('An element ID can have at most 200 characters.')).toBeOnTheScreen();
  });

  it('refuses an ID that another override has', async () => {
    const app = await openNewOverride({ overrides: [LIGHT_OVERRIDE] });
    await typeElementId('btnLight ');

    await pressButton('Save');

    expect(screen.getByText(/^This element already has an override/)).toBeOnTheScreen();
    expect(app.getStoredFeedback().overrides).toEqual([LIGHT_OVERRIDE]);
  });

  it('saves an edit under the same ID at the same index', async () => {
    const app = await openSection({ overrides: [LIGHT_OVERRIDE, LOCK_OVERRIDE] });
    await pressButton('btnLight');
    await chooseAnimation('Flash');

    await pressButton('Save');

    expect(app.getStoredFeedback().overrides).toEqual([{ ...LIGHT_OVERRIDE, animation: 'flash' }, LOCK_OVERRIDE]);
  });

  it('replaces the old ID when an override is given a new one', async () => {
    const app = await openSection({ overrides: [LIGHT_OVERRIDE] });
    await pressButton('btnLight');
    await typeElementId('btnFan');

    await pressButton('Save');

    expect(app.getStoredFeedback().overrides).toEqual([{ ...LIGHT_OVERRIDE, elementId: 'btnFan' }]);
  });

  it('deletes only after a confirmation', async () => {
    const app = await openSection({ overrides: [LIGHT_OVERRIDE, LOCK_OVERRIDE] });
    await pressButton('btnLight');

    await pressButton('Delete override');
    expect(app.getStoredFeedback().overrides).toHaveLength(2);

    await pressButton('Delete');
    expect(app.getStoredFeedback().overrides).toEqual([LOCK_OVERRIDE]);
  });

  it('closes without a question when nothing has changed', async () => {
    await openNewOverride();

    await pressButton('Close');

    expect(screen.queryByLabelText('Element ID')).toBeNull();
  });

  it('keeps typed text when the owner declines to discard it', async () => {
    await openNewOverride();
    await typeElementId('btnLi');

    await pressButton('Close');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Element ID')).toHaveDisplayValue('btnLi');
  });

  it('stores nothing when the owner discards the changes', async () => {
    const app = await openNewOverride();
    await typeElementId('btnLight');

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Element ID')).toBeNull();
    expect(app.getStoredFeedback().overrides).toEqual([]);
  });

  it('takes the ID of a picked element and keeps the rest of the draft', async () => {
    const app = await openNewOverride();
    await chooseAnimation('Flash');
    await pressButton('Pick on the page');
    await tapElement(app.getVisiblePage(), { elementId: LOCK_OVERRIDE.elementId, designRectangle: BUTTON_RECTANGLE });
    await pressButton('Use this button');

    await pressButton('Save');

    expect(app.getStoredFeedback().overrides).toEqual([{ elementId: LOCK_OVERRIDE.elementId, animation: 'flash', soundId: 1 }]);
  });

  it('keeps the typed ID when picking is cancelled', async () => {
    const app = await openNewOverride();
    await typeElementId('btnLi');
    await pressButton('Pick on the page');
    await tapElement(app.getVisiblePage(), { elementId: 'btnFan', designRectangle: BUTTON_RECTANGLE });

    await pressButton('Cancel');

    expect(screen.getByLabelText('Element ID')).toHaveDisplayValue('btnLi');
  });

  it('offers no picking without a live page', async () => {
    const server = new FakeIndigo();
    server.stop();

    await openNewOverride({}, server);

    expect(screen.getByRole('button', { name: 'Pick on the page' })).toBeDisabled();
  });
});
