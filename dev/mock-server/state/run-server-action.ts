import type { ServerAction } from '../pages/page-types';
import type { ServerState } from './server-state';

export function runServerAction(action: ServerAction, { devices }: ServerState): void {
  switch (action.kind) {
    case 'toggle':
      return devices.update(action.deviceId, { isOn: !devices.get(action.deviceId).isOn });
    case 'turnOn':
    case 'turnOff':
      return devices.update(action.deviceId, { isOn: action.kind === 'turnOn' });
    case 'adjustLevel':
      return devices.update(action.deviceId, { level: (devices.get(action.deviceId).level ?? 0) + action.delta });
  }
}
