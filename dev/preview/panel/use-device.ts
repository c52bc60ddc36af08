import type { RefObject } from 'react';
import type { DeviceConditions, DeviceControls, DeviceEvent, DeviceState, PreviewWindow } from '../device-controls';
import { useCallback, useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 200;

export type Device = Omit<DeviceControls, 'getState'> & { state: DeviceState; events: DeviceEvent[] };

/** Returns the simulated device of the app in `frameRef`, or null while the app is starting. */
export function useDevice(frameRef: RefObject<HTMLIFrameElement | null>): Device | null {
  const [device, setDevice] = useState<Device | null>(null);

  const readDevice = useCallback(function readDevice(): void {
    const { deviceControls, deviceEvents = [] } = (frameRef.current?.contentWindow ?? {}) as Partial<PreviewWindow>;
    if (!deviceControls) {
      setDevice(null);
      return;
    }
    const setConditions = (changes: Partial<DeviceConditions>) => {
      deviceControls.setConditions(changes);
      readDevice();
    };
    setDevice({ ...deviceControls, setConditions, state: deviceControls.getState(), events: [...deviceEvents] });
  }, [frameRef]);

  useEffect(() => {
    const timer = setInterval(readDevice, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readDevice]);

  return device;
}
