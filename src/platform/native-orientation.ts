import type { DeviceServices, Orientation } from './platform-services';
import * as ScreenOrientation from 'expo-screen-orientation';
import { ORIENTATIONS } from './platform-services';

const NATIVE_ORIENTATIONS: Record<Orientation, { orientation: ScreenOrientation.Orientation; lock: ScreenOrientation.OrientationLock }> = {
  portraitUp: { orientation: ScreenOrientation.Orientation.PORTRAIT_UP, lock: ScreenOrientation.OrientationLock.PORTRAIT_UP },
  portraitDown: { orientation: ScreenOrientation.Orientation.PORTRAIT_DOWN, lock: ScreenOrientation.OrientationLock.PORTRAIT_DOWN },
  landscapeLeft: { orientation: ScreenOrientation.Orientation.LANDSCAPE_LEFT, lock: ScreenOrientation.OrientationLock.LANDSCAPE_LEFT },
  landscapeRight: { orientation: ScreenOrientation.Orientation.LANDSCAPE_RIGHT, lock: ScreenOrientation.OrientationLock.LANDSCAPE_RIGHT },
};

export const nativeOrientation: DeviceServices['orientation'] = {
  getCurrent: async () => {
    const currentOrientation = await ScreenOrientation.getOrientationAsync();
    const orientation = ORIENTATIONS.find(name => NATIVE_ORIENTATIONS[name].orientation === currentOrientation);
    if (!orientation)
      throw new Error(`The device reported the unknown orientation ${currentOrientation}.`);
    return orientation;
  },
  lock: orientation => ScreenOrientation.lockAsync(NATIVE_ORIENTATIONS[orientation].lock),
  unlock: () => ScreenOrientation.unlockAsync(),
};
