import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { dependencies } from '../../package.json';

const projectDirectory = path.join(__dirname, '../..');
const { modResults } = JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: projectDirectory,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  encoding: 'utf8',
}))._internal;

describe('generated Info.plist', () => {
  const { infoPlist } = modResults.ios;

  it('allows HTTP with no narrower key that would disable it', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('asks only for the local network permission', () => {
    expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])('omits %s', (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  });

  it('requires full screen, so that an iPad obeys the rotation lock', () => {
    expect(infoPlist.UIRequiresFullScreen).toBe(true);
  });

  it('supports all four orientations', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });
});

describe('generated Android manifest', () => {
  const { manifest } = modResults.android.manifest;
  const [application] = manifest.application;

  function readLibraryPermissions() {
    return Object.keys(dependencies)
      .map(name => path.join(projectDirectory, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap(manifestPath => [...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)])
      .map(match => match[1]);
  }

  it('allows HTTP in a release build', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  it('asks only for permissions in use, including those that libraries merge in', () => {
    const entries = manifest['uses-permission'].map(entry => entry.$);
    const removedNames = entries.filter(entry => entry['tools:node'] === 'remove').map(entry => entry['android:name']);
    const declaredNames = new Set([...entries.map(entry => entry['android:name']), ...readLibraryPermissions()]);

    expect([...declaredNames].filter(name => !removedNames.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  it('keeps the app data out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('declares no background service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  it('keeps the rotation lock working on Android 16 tablets', () => {
    expect(application.property).toEqual([
      { $: { 'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY', 'android:value': 'true' } },
    ]);
  });

  it('keeps its activity when the font size, display size or language changes', () => {
    expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(expect.arrayContaining(['orientation', 'fontScale', 'density', 'locale']));
  });

  it('can be chosen as the home app', () => {
    const categoryLists = application.activity[0]['intent-filter'].map(filter => filter.category.map(category => category.$['android:name']));

    expect(categoryLists).toContainEqual(['android.intent.category.HOME', 'android.intent.category.DEFAULT']);
  });
});
