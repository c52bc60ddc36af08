import { DeviceLockGuide } from './device-lock-guide';
import { PinSettings } from './pin-settings';

export function SecuritySection() {
  return (
    <>
      <PinSettings />
      <DeviceLockGuide />
    </>
  );
}
