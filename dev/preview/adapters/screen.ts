import type { DeviceServices } from '@/platform/platform-services';
import { deviceOutputs, recordDeviceEvent } from './simulated-device';

const MAX_SHADE_OPACITY = 0.85;

/** Simulates the backlight with a black layer above the app, which lets input through. */
export function createBrightness(): DeviceServices['brightness'] {
  const shade = document.createElement('div');
  shade.dataset.testid = 'backlight-shade';
  shade.style.cssText = 'position:fixed;inset:0;z-index:2147483647;background:black;opacity:0;pointer-events:none';
  document.body.append(shade);

  async function setLevel(level: number): Promise<void> {
    // The eye barely notices the top of a backlight's range, hence the square.
    shade.style.opacity = String(MAX_SHADE_OPACITY * (1 - level) ** 2);
    deviceOutputs.setState({ brightness: level });
    recordDeviceEvent({ type: 'brightness', value: level });
  }

  return { getLevel: async () => deviceOutputs.getState().brightness, setLevel, restoreLevel: setLevel };
}

export const keepAwake: DeviceServices['keepAwake'] = {
  activate: async () => deviceOutputs.setState({ isKeptAwake: true }),
  deactivate: async () => deviceOutputs.setState({ isKeptAwake: false }),
};

export const orientation: DeviceServices['orientation'] = {
  getCurrent: async () => window.innerWidth > window.innerHeight ? 'landscapeLeft' : 'portraitUp',
  lock: async lockedOrientation => deviceOutputs.setState({ lockedOrientation }),
  unlock: async () => deviceOutputs.setState({ lockedOrientation: null }),
};
