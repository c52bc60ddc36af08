import type { FakeIndigo } from './fake-indigo';
import type { DeviceServices, Orientation } from '@/platform/platform-services';
import { createHash, randomUUID } from 'node:crypto';
import { createFakeAudio, createFakeSpeech } from './fake-audio';
import { createFakeFileSystem } from './fake-file-system';

export const SYSTEM_BRIGHTNESS = 0.65;

/** Like a signal, with a listener count for leak tests. */
function createEventSource<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    listeners,
    emit: (value: Value) => [...listeners].forEach(listener => listener(value)),
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createDeviceState() {
  return {
    storedValues: new Map<string, string>(),
    secureValues: new Map<string, string>(),
    isActive: true,
    brightness: SYSTEM_BRIGHTNESS,
    isKeptAwake: false,
    orientation: 'landscapeLeft' as Orientation,
    lockedOrientation: null as Orientation | null,
    batteryLevel: 0.8 as number | null,
    /** The files that the next use of the document picker returns. */
    filesToPick: [] as { name: string; content: Uint8Array | string }[],
    sharedFiles: [] as { uri: string; mimeType: string; text: string }[],
  };
}

/** Creates an in-memory device on the network of `server`. Inject a failure with `jest.spyOn` on one of its `services`. */
export function createFakeDevice(server: Pick<FakeIndigo, 'fetch' | 'createWebSocket'>) {
  const state = createDeviceState();
  const fileSystem = createFakeFileSystem();
  const activeChanges = createEventSource<boolean>();
  const memoryWarnings = createEventSource();
  const uncaughtErrors = createEventSource<unknown>();
  const connectivityChanges = createEventSource<boolean>();
  const setBrightness = async (level: number): Promise<void> => void (state.brightness = level);

  const services = {
    operatingSystem: 'ios' as DeviceServices['operatingSystem'],
    appVersion: '1.0.0' as string,
    storage: {
      getString: key => state.storedValues.get(key),
      set: (key, value) => void state.storedValues.set(key, value),
      remove: key => void state.storedValues.delete(key),
    },
    secureStorage: {
      getItem: async key => state.secureValues.get(key) ?? null,
      setItem: async (key, value) => void state.secureValues.set(key, value),
      deleteItem: async key => void state.secureValues.delete(key),
    },
    crypto: { computeSha256: async text => createHash('sha256').update(text).digest('hex'), createRandomId: (): string => randomUUID() },
    appState: { isActive: () => state.isActive, onActiveChange: activeChanges.subscribe, onMemoryWarning: memoryWarnings.subscribe },
    handleUncaughtErrors: uncaughtErrors.subscribe,
    brightness: { getLevel: async () => state.brightness, setLevel: setBrightness, restoreLevel: setBrightness },
    keepAwake: { activate: async () => void (state.isKeptAwake = true), deactivate: async () => void (state.isKeptAwake = false) },
    orientation: {
      getCurrent: async () => state.orientation,
      lock: async orientation => void (state.lockedOrientation = orientation),
      unlock: async () => void (state.lockedOrientation = null),
    },
    audio: createFakeAudio(fileSystem),
    speech: createFakeSpeech(),
    haptics: { playSelection: () => {}, playError: () => {} },
    fileSystem,
    documentPicker: {
      pickFiles: async () => state.filesToPick.splice(0).map(({ name, content }) => {
        const uri = `file:///cache/picked/${randomUUID()}`;
        fileSystem.files.set(uri, typeof content === 'string' ? new TextEncoder().encode(content) : content);
        return { name, uri };
      }),
    },
    sharing: {
      shareFile: async (uri, mimeType) => {
        state.sharedFiles.push({ uri, mimeType, text: new TextDecoder().decode(await fileSystem.readBytes(uri)) });
      },
    },
    network: { onConnectivityChange: connectivityChanges.subscribe },
    battery: { getLevel: async () => state.batteryLevel },
    clock: { uses24HourFormat: (): boolean => true },
    systemSettings: { openHomeAppSettings: async () => {} },
    splashScreen: { hide: () => {} },
    fetch: server.fetch,
    createWebSocket: server.createWebSocket,
  } satisfies DeviceServices;

  return {
    services,
    state,
    setActive: (isActive: boolean) => {
      state.isActive = isActive;
      activeChanges.emit(isActive);
    },
    emitMemoryWarning: memoryWarnings.emit,
    emitUncaughtError: uncaughtErrors.emit,
    emitConnectivityChange: connectivityChanges.emit,
    getListenerCount: () => activeChanges.listeners.size + memoryWarnings.listeners.size + connectivityChanges.listeners.size,
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
