import type { SettingsOverrides } from '../settings-overrides';
import type { DeviceServices } from '@/platform/platform-services';
import type { RuntimeState } from '@/stores/runtime-schema';
import { saveServerConnection } from '@/stores/credentials';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { createStores } from '@/stores/stores';
import { PAGE_IDS, VARIABLE_IDS } from '../mock-server/demo-ids';
import { TEST_SECRET } from '../mock-server/test-login';
import { applySettingsOverrides } from '../settings-overrides';

export type DemoSetup = {
  /** The proxy's port on localhost. */
  port: number;
  secret?: string;
  settings?: SettingsOverrides;
  runtime?: Partial<RuntimeState>;
};

/** Leaves the storage as a completed Setup would, with the demo variables bound and the demo pages allowed. */
export async function loadDemoSetup(platform: DeviceServices, setup: DemoSetup): Promise<void> {
  const { port, secret = TEST_SECRET, settings = {}, runtime } = setup;
  const stores = createStores(platform.storage);

  await saveServerConnection({ stores, platform }, {
    server: { ...DEFAULT_SETTINGS.server, host: 'localhost', port, defaultPageId: PAGE_IDS.hallway, lastVerifiedAt: Date.now(), ...settings.server },
  }, secret);
  // The garage and front door pages stay off the allowlist, to demonstrate a blocked link and a server push.
  stores.updateSettings('pages', { allowedPageIds: [PAGE_IDS.livingRoom, PAGE_IDS.energy, PAGE_IDS.cameras] });
  stores.updateSettings('variables', { pageVarId: VARIABLE_IDS.page, brightnessVarId: VARIABLE_IDS.brightness, soundVarId: VARIABLE_IDS.sound });
  applySettingsOverrides(stores, settings);
  stores.runtime.setState({ configured: true, lastSplashVersion: platform.appVersion, ...runtime });
}
