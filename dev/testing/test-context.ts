import type { FakeDevice } from '../fakes/fake-device';
import type { SettingsOverrides } from '../settings-overrides';
import type { RuntimeState } from '@/stores/runtime-schema';
import { saveServerConnection } from '@/stores/credentials';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { createStores } from '@/stores/stores';
import { createFakeDevice } from '../fakes/fake-device';
import { FAKE_SERVER, FakeIndigo } from '../fakes/fake-indigo';
import { applySettingsOverrides } from '../settings-overrides';

export type TestSetup = {
  settings?: SettingsOverrides;
  runtime?: Partial<RuntimeState>;
  server?: FakeIndigo;
};

/** Creates stores on a fake device that has completed Setup, with 101 as its default page. */
export async function createTestContext({ settings = {}, runtime, server = new FakeIndigo() }: TestSetup = {}) {
  const device: FakeDevice = createFakeDevice(server);
  const platform = device.services;
  const stores = createStores(platform.storage);
  const serverConfig = { ...DEFAULT_SETTINGS.server, host: FAKE_SERVER.host, port: FAKE_SERVER.port, defaultPageId: 101 };

  await saveServerConnection({ stores, platform }, { server: { ...serverConfig, ...settings.server } }, FAKE_SERVER.secret);
  applySettingsOverrides(stores, settings);
  stores.runtime.setState({ configured: true, lastSplashVersion: platform.appVersion, ...runtime });

  return { stores, platform, device, server };
}
