import type { PlatformServices } from './platform-services';
import { nativeApplicationVersion } from 'expo-application';
import { getBatteryLevelAsync } from 'expo-battery';
import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { nativeAudio, nativeSpeech } from './native-audio';
import { nativeDocumentPicker, nativeFileSystem, nativeSharing } from './native-files';
import { handleNativeUncaughtErrors, nativeAppState } from './native-lifecycle';
import { createNativeWebSocket, nativeFetch, nativeNetwork } from './native-network';
import { nativeOrientation } from './native-orientation';
import { createNativeStorage, nativeSecureStorage } from './native-storage';
import { NativeTimePicker, uses24HourFormat } from './native-time-picker';

const KEEP_AWAKE_TAG = 'sconce';

/** Haptics are optional, and most wall tablets have no vibration motor. */
function ignoreHapticsError(): void {}

/** Also holds the native splash screen until the app hides it. */
export function createNativePlatform(): PlatformServices {
  void SplashScreen.preventAutoHideAsync();

  return {
    operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: nativeApplicationVersion ?? 'unknown',
    storage: createNativeStorage(),
    secureStorage: nativeSecureStorage,
    crypto: {
      computeSha256: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
      createRandomId: () => randomUUID(),
    },
    appState: nativeAppState,
    handleUncaughtErrors: handleNativeUncaughtErrors,
    brightness: {
      getLevel: getBrightnessAsync,
      setLevel: setBrightnessAsync,
      // Android overrides the brightness for one window, whereas iOS changes the device's own level.
      restoreLevel: level => Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(level),
    },
    keepAwake: {
      activate: async () => {
        // Android sets the window's flag only while no tag is held, and the tag outlives a destroyed activity.
        await deactivateKeepAwake(KEEP_AWAKE_TAG);
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      },
      deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
    },
    orientation: nativeOrientation,
    audio: nativeAudio,
    speech: nativeSpeech,
    haptics: {
      playSelection: () => void selectionAsync().catch(ignoreHapticsError),
      playError: () => void notificationAsync(NotificationFeedbackType.Error).catch(ignoreHapticsError),
    },
    fileSystem: nativeFileSystem,
    documentPicker: nativeDocumentPicker,
    sharing: nativeSharing,
    network: nativeNetwork,
    battery: {
      getLevel: async () => {
        const level = await getBatteryLevelAsync();
        return level < 0 ? null : level;
      },
    },
    clock: { uses24HourFormat },
    systemSettings: { openHomeAppSettings: () => Linking.sendIntent('android.settings.HOME_SETTINGS') },
    splashScreen: { hide: SplashScreen.hide },
    fetch: nativeFetch,
    createWebSocket: createNativeWebSocket,
    WebView: WebView as PlatformServices['WebView'],
    TimePicker: NativeTimePicker,
  };
}
