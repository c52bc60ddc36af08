import type { DeviceConditions, DeviceControls, DeviceEvent, DeviceOutputs } from '../device-controls';
import { createSignal } from '@/lib/signal';
import { createMemoryStore } from '@/stores/persisted-store';
import packageJson from '../../../package.json';

const CONDITIONS_KEY = 'deviceConditions';
const MAX_EVENT_COUNT = 200;

const DEFAULT_CONDITIONS: DeviceConditions = {
  operatingSystem: 'ios',
  appVersion: packageJson.version,
  batteryLevel: 0.8,
  isConnected: true,
  isActive: true,
  uses24HourFormat: true,
};

export const deviceConditions = createMemoryStore<DeviceConditions>({
  ...DEFAULT_CONDITIONS,
  ...JSON.parse(localStorage.getItem(CONDITIONS_KEY) ?? '{}') as Partial<DeviceConditions>,
});
deviceConditions.subscribe(conditions => localStorage.setItem(CONDITIONS_KEY, JSON.stringify(conditions)));

export const deviceOutputs = createMemoryStore<DeviceOutputs>({ brightness: 1, isKeptAwake: false, lockedOrientation: null });
export const memoryWarningSignal = createSignal();
export const webViewTerminationSignal = createSignal();

const deviceEvents: DeviceEvent[] = [];

export function recordDeviceEvent(event: DeviceEvent): void {
  deviceEvents.push(event);
  if (deviceEvents.length > MAX_EVENT_COUNT)
    deviceEvents.shift();
}

export function resetDeviceConditions(overrides?: Partial<DeviceConditions>): void {
  deviceConditions.setState({ ...DEFAULT_CONDITIONS, ...overrides });
}

export function exposeDeviceControls(): void {
  const deviceControls: DeviceControls = {
    getState: () => ({ ...deviceConditions.getState(), ...deviceOutputs.getState() }),
    setConditions: changes => deviceConditions.setState(changes),
    sendMemoryWarning: () => memoryWarningSignal.emit(),
    terminateWebViews: () => webViewTerminationSignal.emit(),
  };
  Object.assign(window, { deviceEvents, deviceControls });
}
