import type { DemoSetup } from './demo-setup';
import type { DeviceConditions } from './device-controls';

export const INSTALL_REQUEST_KEY = 'installRequest';

/** Stored in sessionStorage, it makes the next launch start as a new install, which `demoSetup` then configures. */
export type InstallRequest = {
  device?: Partial<DeviceConditions>;
  demoSetup?: DemoSetup;
};

export function storeInstallRequest(request: InstallRequest): void {
  sessionStorage.setItem(INSTALL_REQUEST_KEY, JSON.stringify(request));
}

/** Removes the request, so that a reload is an ordinary relaunch. */
export function takeInstallRequest(): InstallRequest | null {
  const text = sessionStorage.getItem(INSTALL_REQUEST_KEY);
  sessionStorage.removeItem(INSTALL_REQUEST_KEY);
  return text === null ? null : JSON.parse(text) as InstallRequest;
}
