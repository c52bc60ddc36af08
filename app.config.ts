import type { ExpoConfig } from 'expo/config';
import type { ConfigPlugin } from 'expo/config-plugins';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import { version } from './package.json';

const APPLICATION_ID = 'app.sconce.kiosk';
const INK_COLOR = '#1B1B1B';
const HANDLED_CONFIG_CHANGES = ['density', 'fontScale', 'layoutDirection', 'locale', 'navigation'];

const withKioskManifest: ConfigPlugin = config => withAndroidManifest(config, (modConfig) => {
  const { manifest } = modConfig.modResults;

  // Android 16 ignores a rotation lock on tablets without this property.
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults), {
    property: [{ $: { 'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY', 'android:value': 'true' } }],
  });

  // expo-speech shuts its engine down for good when the activity is destroyed, so a changed system setting must not recreate it.
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
  const configChanges = activity.$['android:configChanges']?.split('|') ?? [];
  activity.$['android:configChanges'] = [...new Set([...configChanges, ...HANDLED_CONFIG_CHANGES])].join('|');

  // Linking.sendIntent resolves its intent first, which needs package visibility.
  manifest.queries = [{ intent: [{ action: [{ $: { 'android:name': 'android.settings.HOME_SETTINGS' } }] }] }];
  return modConfig;
});

const config: ExpoConfig = {
  name: 'Sconce',
  slug: 'sconce',
  description: 'A kiosk for Indigo control pages',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#000000',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // An iPad ignores a rotation lock in an app that supports multitasking.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS ignores NSAllowsArbitraryLoads when a narrower key stands beside it.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: 'Sconce connects to your Indigo server on your home network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: INK_COLOR,
    },
    // The owner can choose Sconce as the home app, so that it starts after a reboot.
    intentFilters: [{ action: 'MAIN', category: ['HOME', 'DEFAULT'] }],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/images/splash-icon.png', imageWidth: 240, backgroundColor: '#09090B' }],
  ],
};

export default withKioskManifest(config);
