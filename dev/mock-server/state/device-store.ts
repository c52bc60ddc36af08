import type { ObjectStore } from './object-store';

/** `isOn` means locked for a lock and open for a door. `level` is a thermostat's setpoint. */
export type Device = { id: number; name: string; isOn: boolean; level?: number };

export type DeviceStore = ObjectStore<Device>;
