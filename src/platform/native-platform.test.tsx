import * as Battery from 'expo-battery';
import * as Brightness from 'expo-brightness';
import * as Crypto from 'expo-crypto';
import * as KeepAwake from 'expo-keep-awake';
import * as Network from 'expo-network';
import * as ScreenOrientation from 'expo-screen-orientation';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { fetch } from 'expo/fetch';
import { AppState, Linking, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { WebView } from 'react-native-webview';
import { createNativePlatform } from './native-platform';
import { ORIENTATIONS } from './platform-services';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-battery');
jest.mock('expo-brightness');
jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: { SHA256: 'SHA-256' }, digestStringAsync: jest.fn() }));
jest.mock('expo-keep-awake');
jest.mock('expo-network');
jest.mock('expo-screen-orientation');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-splash-screen');
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(jest.requireActual('react-native-mmkv/src/createMMKV/createMockMMKV').createMockMMKV) }));

const platform = createNativePlatform();

it('names the operating system and the installed version', () => {
  expect(platform).toMatchObject({ operatingSystem: Platform.OS, appVersion: '1.2.3' });
});

it('passes the web view of react-native-webview', () => {
  expect(platform.WebView).toBe(WebView);
});

it('holds the native splash screen', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

describe('storage', () => {
  it('recovers a damaged file instead of discarding it', () => {
    expect(createMMKV).toHaveBeenCalledWith({ id: 'sconce', recoveryStrategy: 'recover-on-error' });
  });

  it('returns a value until it is removed', () => {
    platform.storage.set('key', 'value');
    expect(platform.storage.getString('key')).toBe('value');

    platform.storage.remove('key');
    expect(platform.storage.getString('key')).toBeUndefined();
  });

  it('keeps secure values on this device, readable after the first unlock', async () => {
    await platform.secureStorage.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
  });
});

describe('screen', () => {
  it('sets the brightness of the app, which needs no permission', async () => {
    await platform.brightness.setLevel(0.3);

    expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(0.3);
  });

  it('restores the level on iOS, and removes the override of the window on Android', async () => {
    Brightness.setBrightnessAsync.mockClear();

    await platform.brightness.restoreLevel(0.6);

    expect([Brightness.setBrightnessAsync.mock.calls, Brightness.restoreSystemBrightnessAsync.mock.calls])
      .toEqual(Platform.select({ ios: [[[0.6]], []], android: [[], [[]]] }));
  });

  it('releases a keep-awake tag from an earlier activity before it takes the lock', async () => {
    const calls = [];
    KeepAwake.deactivateKeepAwake.mockImplementationOnce(() => calls.push('deactivate'));
    KeepAwake.activateKeepAwakeAsync.mockImplementationOnce(() => calls.push('activate'));

    await platform.keepAwake.activate();

    expect(calls).toEqual(['deactivate', 'activate']);
  });

  it('releases the keep-awake lock that it took', async () => {
    await platform.keepAwake.activate();
    KeepAwake.deactivateKeepAwake.mockClear();

    await platform.keepAwake.deactivate();

    expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual([KeepAwake.activateKeepAwakeAsync.mock.lastCall]);
  });

  it.each(['PORTRAIT_UP', 'PORTRAIT_DOWN', 'LANDSCAPE_LEFT', 'LANDSCAPE_RIGHT'])('locks the current orientation %s', async (name) => {
    ScreenOrientation.getOrientationAsync.mockResolvedValue(ScreenOrientation.Orientation[name]);

    const orientation = await platform.orientation.getCurrent();
    await platform.orientation.lock(orientation);

    expect(ORIENTATIONS).toContain(orientation);
    expect(ScreenOrientation.lockAsync).toHaveBeenLastCalledWith(ScreenOrientation.OrientationLock[name]);
  });

  it('rejects an unknown orientation', async () => {
    ScreenOrientation.getOrientationAsync.mockResolvedValue(ScreenOrientation.Orientation.UNKNOWN);

    await expect(platform.orientation.getCurrent()).rejects.toThrow('unknown orientation');
  });
});

describe('network', () => {
  afterEach(() => jest.restoreAllMocks());

  it('passes the request options to expo/fetch', async () => {
    const request = { headers: {}, signal: new AbortController().signal, credentials: 'omit', redirect: 'manual' };

    await platform.fetch('http://indigo.test/', request);

    expect(fetch).toHaveBeenCalledWith('http://indigo.test/', request);
  });

  it('sends the headers in the socket handshake', () => {
    globalThis.WebSocket = jest.fn();

    platform.createWebSocket('ws://indigo.test/feed', { Authorization: 'Bearer key' }, {});

    expect(WebSocket).toHaveBeenCalledWith('ws://indigo.test/feed', null, { headers: { Authorization: 'Bearer key' } });
  });

  it('forwards the socket events', () => {
    globalThis.WebSocket = jest.fn();
    const events = [];
    platform.createWebSocket('ws://indigo.test/feed', {}, {
      onOpen: () => events.push('open'),
      onMessage: data => events.push(data),
      onClose: () => events.push('close'),
    });
    const [socket] = WebSocket.mock.instances;

    socket.onopen();
    socket.onmessage({ data: 'text' });
    socket.onclose();

    expect(events).toEqual(['open', 'text', 'close']);
  });

  it('counts a network without internet access as connected', () => {
    const listener = jest.fn();
    platform.network.onConnectivityChange(listener);

    Network.addNetworkStateListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(true);
  });
});

describe('lifecycle', () => {
  it('counts only the state "active" as active', () => {
    const listener = jest.fn();
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    platform.appState.onActiveChange(listener);

    ['inactive', 'background', 'active'].forEach(state => addEventListener.mock.lastCall[1](state));

    expect(listener.mock.calls).toEqual([[false], [false], [true]]);
  });

  it('reports a fatal error as non-fatal, so that the app keeps running', () => {
    const error = new Error('Timer callback failed.');
    const defaultHandler = jest.fn();
    const listener = jest.fn();
    globalThis.ErrorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler: jest.fn() };
    platform.handleUncaughtErrors(listener);

    ErrorUtils.setGlobalHandler.mock.lastCall[0](error, true);

    expect(listener).toHaveBeenCalledWith(error);
    expect(defaultHandler).toHaveBeenCalledWith(error, false);
  });
});

it.each([[0.42, 0.42], [-1, null]])('converts the battery level %d to %s', async (nativeLevel, expectedLevel) => {
  Battery.getBatteryLevelAsync.mockResolvedValue(nativeLevel);

  expect(await platform.battery.getLevel()).toBe(expectedLevel);
});

it('computes digests with SHA-256', async () => {
  await platform.crypto.computeSha256('text');

  expect(Crypto.digestStringAsync).toHaveBeenCalledWith('SHA-256', 'text');
});

it('opens the home app setting with its intent', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue(undefined);

  await platform.systemSettings.openHomeAppSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.HOME_SETTINGS');
});
