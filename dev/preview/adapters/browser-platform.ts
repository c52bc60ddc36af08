import type { PlatformServices } from '@/platform/platform-services';
import { BrowserWebView } from '../web-view/browser-web-view';
import { audio } from './audio';
import { documentPicker, sharing } from './file-dialogs';
import { fileSystem, loadStoredFiles } from './file-system';
import { createWebSocket, network, sendRequest } from './network';
import { createBrightness, keepAwake, orientation } from './screen';
import { deviceConditions, memoryWarningSignal } from './simulated-device';
import { speech } from './speech';
import { secureStorage, storage } from './storage';
import { TimePicker } from './time-picker';

async function computeSha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

const handleUncaughtErrors: PlatformServices['handleUncaughtErrors'] = (listener) => {
  const handleError = (event: ErrorEvent) => listener(event.error ?? event.message);
  window.addEventListener('error', handleError);
  return () => window.removeEventListener('error', handleError);
};

export async function createBrowserPlatform(): Promise<PlatformServices> {
  await loadStoredFiles();
  const { operatingSystem, appVersion } = deviceConditions.getState();

  return {
    operatingSystem,
    appVersion,
    storage,
    secureStorage,
    crypto: { computeSha256, createRandomId: () => crypto.randomUUID() },
    appState: {
      isActive: () => deviceConditions.getState().isActive,
      onActiveChange: listener => deviceConditions.subscribe(conditions => conditions.isActive, isActive => listener(isActive)),
      onMemoryWarning: memoryWarningSignal.subscribe,
    },
    handleUncaughtErrors,
    brightness: createBrightness(),
    keepAwake,
    orientation,
    audio,
    speech,
    fileSystem,
    documentPicker,
    sharing,
    network,
    battery: { getLevel: async () => deviceConditions.getState().batteryLevel },
    clock: { uses24HourFormat: () => deviceConditions.getState().uses24HourFormat },
    fetch: sendRequest,
    createWebSocket,
    WebView: BrowserWebView,
    TimePicker,
    // A desktop browser has no counterpart to these three.
    haptics: { playSelection: () => {}, playError: () => {} },
    systemSettings: { openHomeAppSettings: async () => {} },
    splashScreen: { hide: () => {} },
  };
}
