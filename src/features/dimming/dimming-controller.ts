import type { BrightnessState } from './resolve-brightness';
import type { ScreenOutput } from './screen-output';
import type { Controller, ControllerContext } from '@/stores/controller';
import type { Store } from '@/stores/persisted-store';
import { combineSubscriptions } from '@/lib/signal';
import { createMemoryStore } from '@/stores/persisted-store';
import { createBacklight } from './backlight';
import { createLocalClock } from './local-clock';
import { resolveBrightness } from './resolve-brightness';
import { isWakeable, resolveScreenOutput } from './screen-output';

export const WAKE_DURATION_MS = 30_000;
/** No event reports a change of the clock or the time zone. */
export const CLOCK_CHECK_INTERVAL_MS = 15_000;

export type DimmingController = Controller & {
  outputStore: Store<ScreenOutput>;
  handlePagePush: () => void;
  /** Shows `level` while Settings is open. Null ends the preview. */
  setPreviewLevel: (level: number | null) => void;
};

export function createDimmingController(context: ControllerContext): DimmingController {
  const { settings, runtime, session } = context.stores;
  const { appState } = context.platform;
  const backlight = createBacklight(context);
  const getSchedule = () => settings.getState().dimming;

  let brightness = readBrightness();
  let previewLevel: number | null = null;
  let isAwake = false;
  let isStarted = false;
  let wakeTimer: ReturnType<typeof setTimeout> | undefined;
  let scheduleTimer: ReturnType<typeof setTimeout> | undefined;
  const outputStore = createMemoryStore(readOutput());

  function readBrightness(): BrightnessState {
    return resolveBrightness({ schedule: getSchedule(), serverBrightness: runtime.getState().serverBrightness, clock: createLocalClock(Date.now()) });
  }

  function readOutput(): ScreenOutput {
    return resolveScreenOutput({ brightness, schedule: getSchedule(), isAwake, isOverlayOpen: session.getState().isOverlayOpen, previewLevel });
  }

  function isInControl(): boolean {
    return isStarted && appState.isActive() && runtime.getState().configured;
  }

  /** Settings ends the wake, so that a change made there shows as soon as it closes. */
  function canWake(): boolean {
    return isInControl() && isWakeable(brightness) && !session.getState().isOverlayOpen;
  }

  function applyOutput(): void {
    if (!canWake()) {
      isAwake = false;
      clearTimeout(wakeTimer);
    }
    const output = readOutput();
    if (isInControl())
      backlight.setLevel(output.deviceLevel);
    else
      void backlight.restoreSystemLevel();
    outputStore.setState(output);
  }

  function updateBrightness(): void {
    brightness = readBrightness();
    clearTimeout(scheduleTimer);
    if (brightness.nextChange && isInControl())
      scheduleTimer = setTimeout(updateBrightness, Math.min(brightness.nextChange.at - Date.now(), CLOCK_CHECK_INTERVAL_MS));
    applyOutput();
    // An override that a boundary has ended must not return when the owner changes the schedule.
    if (brightness.source !== 'server' && runtime.getState().serverBrightness)
      runtime.setState({ serverBrightness: null });
  }

  function setAwake(shouldBeAwake: boolean): void {
    isAwake = shouldBeAwake;
    clearTimeout(wakeTimer);
    if (isAwake)
      wakeTimer = setTimeout(setAwake, WAKE_DURATION_MS, false);
    applyOutput();
  }

  function handleTouch(): void {
    if (canWake() && (isAwake || getSchedule().wakeOnTouch))
      setAwake(true);
  }

  function setStarted(shouldBeStarted: boolean): void {
    isStarted = shouldBeStarted;
    updateBrightness();
  }

  return {
    outputStore,
    handlePagePush: () => {
      if (canWake() && getSchedule().wakeOnPageChange)
        setAwake(true);
    },
    setPreviewLevel: (level) => {
      previewLevel = level;
      applyOutput();
    },
    start: () => {
      setStarted(true);
      return combineSubscriptions([
        settings.subscribe(state => state.dimming, updateBrightness),
        runtime.subscribe(state => state.serverBrightness, updateBrightness),
        runtime.subscribe(state => state.configured, updateBrightness),
        session.subscribe(state => state.isOverlayOpen, applyOutput),
        session.subscribe(state => state.lastTouchAt, handleTouch),
        appState.onActiveChange(updateBrightness),
        () => setStarted(false),
      ]);
    },
  };
}
