import type { ComponentType, Ref } from 'react';
import type { WebViewProps } from 'react-native-webview';
import type { Unsubscribe } from '@/lib/signal';

export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
};

export type SecureStorage = {
  /** Rejects when the keychain or keystore is unavailable. Resolves with null when `key` has no value. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

export const ORIENTATIONS = ['portraitUp', 'portraitDown', 'landscapeLeft', 'landscapeRight'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export type SoundSource = {
  id: number;
  /** A bundled asset module or an absolute file URI. */
  file: number | string;
};

export type AudioStatus
  = | { type: 'loaded'; durationMs: number }
    | { type: 'finished' }
    | { type: 'failed'; message: string };

export type AudioPlayer = {
  /** Plays from the start at `volume` (0 to 1). */
  play: (volume: number) => Promise<void>;
  stop: () => void;
  release: () => void;
};

export type SpeechRequest = {
  text: string;
  volume: number;
  /** Called when the utterance finishes or is stopped. */
  onEnd: () => void;
  onError: (message: string) => void;
};

export type FileSystem = {
  /** Returns the absolute URI of `relativePath` in the app's documents directory. */
  getDocumentUri: (relativePath: string) => string;
  /** Returns the size in bytes, or null when the file does not exist. */
  getSize: (uri: string) => number | null;
  /** Creates missing parent directories and replaces an existing file. */
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (uri: string) => void;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Writes `text` as UTF-8 to the cache directory and returns the file's URI. */
  writeCacheFile: (fileName: string, text: string) => string;
};

/** `uri` addresses a temporary copy, which the caller deletes. */
export type PickedFile = { name: string; uri: string };

export type SocketHandlers = {
  onOpen: () => void;
  /** `data` is a string for a text frame. */
  onMessage: (data: unknown) => void;
  /** Also called when the connection cannot be established. */
  onClose: () => void;
};

export type Socket = {
  send: (text: string) => void;
  close: () => void;
};

export type HttpRequest = {
  headers: Record<string, string>;
  signal: AbortSignal;
  credentials: 'omit';
  redirect: 'manual';
};

export type HttpResponse = Pick<Response, 'status' | 'text'>;

/** The services that controllers use. None of them needs React. */
export type DeviceServices = {
  operatingSystem: 'ios' | 'android';
  appVersion: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  crypto: {
    /** Resolves with a hexadecimal digest. */
    computeSha256: (text: string) => Promise<string>;
    createRandomId: () => string;
  };
  appState: {
    isActive: () => boolean;
    onActiveChange: (listener: (isActive: boolean) => void) => Unsubscribe;
    onMemoryWarning: (listener: () => void) => Unsubscribe;
  };
  /** Reports an error that nothing caught to `listener`, and keeps the app running. */
  handleUncaughtErrors: (listener: (error: unknown) => void) => Unsubscribe;
  brightness: {
    getLevel: () => Promise<number>;
    setLevel: (level: number) => Promise<void>;
    /** Returns control to the system. `level` is what `getLevel` gave before the first `setLevel`. */
    restoreLevel: (level: number) => Promise<void>;
  };
  keepAwake: {
    activate: () => Promise<void>;
    deactivate: () => Promise<void>;
  };
  orientation: {
    getCurrent: () => Promise<Orientation>;
    lock: (orientation: Orientation) => Promise<void>;
    unlock: () => Promise<void>;
  };
  audio: {
    /** Configures the audio session. Call it before the first player is created. */
    initialize: () => Promise<void>;
    /** `onStatus` is called asynchronously. An undecodable file may report no status at all. */
    createPlayer: (source: SoundSource, onStatus: (status: AudioStatus) => void) => AudioPlayer;
  };
  speech: {
    /** Starts the speech engine. Android ignores `stop` until then. */
    initialize: () => Promise<void>;
    /** Queues behind an utterance in progress. */
    speak: (request: SpeechRequest) => void;
    stop: () => Promise<void>;
  };
  haptics: {
    playSelection: () => void;
    playError: () => void;
  };
  fileSystem: FileSystem;
  documentPicker: {
    /** Resolves with an empty array when the picker is cancelled. */
    pickFiles: (options: { mimeType: string; multiple: boolean }) => Promise<PickedFile[]>;
  };
  sharing: {
    shareFile: (uri: string, mimeType: string) => Promise<void>;
  };
  network: {
    onConnectivityChange: (listener: (isConnected: boolean) => void) => Unsubscribe;
  };
  battery: {
    /** Resolves with a level from 0 to 1, or null when the device reports none. */
    getLevel: () => Promise<number | null>;
  };
  clock: {
    uses24HourFormat: () => boolean;
  };
  systemSettings: {
    /** Android only: opens the system setting that selects the home app. */
    openHomeAppSettings: () => Promise<void>;
  };
  splashScreen: {
    hide: () => void;
  };
  fetch: (url: string, request: HttpRequest) => Promise<HttpResponse>;
  createWebSocket: (url: string, headers: Record<string, string>, handlers: SocketHandlers) => Socket;
};

export type WebViewHandle = {
  injectJavaScript: (script: string) => void;
};

export type PlatformWebViewProps = WebViewProps & { ref?: Ref<WebViewHandle> };

export type TimePickerProps = {
  accessibilityLabel: string;
  /** "HH:mm" in 24-hour format. */
  value: string;
  /** `value` formatted for display, for platforms whose picker has no inline control. */
  formattedValue: string;
  onChange: (value: string) => void;
};

/** Everything that an entry point passes to `<App>`. */
export type PlatformServices = DeviceServices & {
  WebView: ComponentType<PlatformWebViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
};
