import type { Orientation } from '@/platform/platform-services';

export type DeviceEvent
  = | { type: 'brightness'; value: number }
    | { type: 'sound'; value: number }
    | { type: 'speech'; value: string };

/** What tests and the control panel set. It survives a relaunch, which `operatingSystem` and `appVersion` require. */
export type DeviceConditions = {
  operatingSystem: 'ios' | 'android';
  appVersion: string;
  batteryLevel: number | null;
  /** While false, the app's requests, sockets and page loads fail. */
  isConnected: boolean;
  isActive: boolean;
  uses24HourFormat: boolean;
};

/** What the app has set since launch. */
export type DeviceOutputs = {
  brightness: number;
  isKeptAwake: boolean;
  lockedOrientation: Orientation | null;
};

export type DeviceState = DeviceConditions & DeviceOutputs;

export type DeviceControls = {
  getState: () => DeviceState;
  setConditions: (changes: Partial<DeviceConditions>) => void;
  sendMemoryWarning: () => void;
  /** Simulates the end of the web content process of every web view. */
  terminateWebViews: () => void;
};

/** The window of the app's document, once the app has started. */
export type PreviewWindow = typeof window & {
  deviceEvents: DeviceEvent[];
  deviceControls: DeviceControls;
};
