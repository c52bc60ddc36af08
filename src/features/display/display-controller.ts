import type { Controller, ControllerContext } from '@/stores/controller';
import { combineSubscriptions } from '@/lib/signal';

/** Locks the current orientation and stores it. Resolves with false, and stores nothing, when the device refuses. */
export async function lockCurrentOrientation(context: ControllerContext): Promise<boolean> {
  const { stores, platform } = context;
  try {
    const lockedOrientation = await platform.orientation.getCurrent();
    await platform.orientation.lock(lockedOrientation);
    stores.updateSettings('display', { lockedOrientation });
    return true;
  }
  catch (error) {
    stores.logDeviceError(error);
    return false;
  }
}

/** Keeps the screen awake and applies the rotation lock. */
export function createDisplayController(context: ControllerContext): Controller {
  const { stores, platform: { appState, keepAwake, orientation } } = context;

  function applyRotationLock(): void {
    const { lockedOrientation } = stores.settings.getState().display;
    (lockedOrientation ? orientation.lock(lockedOrientation) : orientation.unlock()).catch(stores.logDeviceError);
  }

  function applyScreenState(): void {
    keepAwake.activate().catch(stores.logDeviceError);
    // On iOS, unlocking excludes upside-down portrait, which the app supports until then.
    if (stores.settings.getState().display.lockedOrientation)
      applyRotationLock();
  }

  return {
    start: () => {
      applyScreenState();
      return combineSubscriptions([
        stores.settings.subscribe(settings => settings.display.lockedOrientation, applyRotationLock),
        // On Android both calls fail while the app has no activity, so they are repeated in the foreground.
        appState.onActiveChange(isActive => isActive && applyScreenState()),
        () => void keepAwake.deactivate().catch(stores.logDeviceError),
      ]);
    },
  };
}
