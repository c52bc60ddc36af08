import { FAKE_SERVER } from '../../dev/fakes/fake-indigo';
import { advanceTimers } from '../../dev/testing/advance-timers';
import { createTestContext } from '../../dev/testing/test-context';
import { createCredentialLoader, getServerAccess, onServerAccessChange, saveServerConnection } from './credentials';
import { createStores } from './stores';

const SAVED_ACCESS = { origin: FAKE_SERVER.origin, secret: FAKE_SERVER.secret };

beforeEach(() => jest.useFakeTimers());

async function launchStores(platform) {
  const stores = createStores(platform.storage);
  createCredentialLoader({ stores, platform }).start();
  await advanceTimers();
  return stores;
}

describe('getServerAccess', () => {
  it.each([{ host: 'other.test' }, { port: 8177 }, { useHttps: true }])('withholds the secret after the change %j', async (change) => {
    const { stores } = await createTestContext();

    stores.updateSettings('server', change);

    expect(getServerAccess(stores)).toBeNull();
  });
});

describe('saveServerConnection', () => {
  const saveHost = (context, host) => saveServerConnection(context, { server: { ...context.stores.settings.getState().server, host } }, 'new-secret');

  it('never pairs the old secret with the new server', async () => {
    const context = await createTestContext();
    const accessValues = [];
    onServerAccessChange(context.stores, access => accessValues.push(access));

    await saveHost(context, 'other.test');

    expect(accessValues).toEqual([null, { origin: 'http://other.test:8176', secret: 'new-secret' }]);
  });

  it('forgets the state of the previous server', async () => {
    const context = await createTestContext({ runtime: { currentPageId: 102, hasPin: true } });

    await saveHost(context, 'other.test');

    expect(context.stores.runtime.getState()).toMatchObject({ currentPageId: null, hasPin: true });
  });

  it('keeps the state when only the secret changes', async () => {
    const context = await createTestContext({ runtime: { currentPageId: 102 } });

    await saveHost(context, FAKE_SERVER.host);

    expect(context.stores.runtime.getState().currentPageId).toBe(102);
  });

  it('changes nothing when secure storage rejects the write', async () => {
    const context = await createTestContext();
    jest.spyOn(context.platform.secureStorage, 'setItem').mockRejectedValue(new Error('Keystore unavailable.'));

    await expect(saveHost(context, 'other.test')).rejects.toThrow('Keystore unavailable.');

    expect(getServerAccess(context.stores)).toEqual(SAVED_ACCESS);
  });
});

describe('credential loader', () => {
  it('restores the saved secret', async () => {
    const { platform } = await createTestContext();

    expect(getServerAccess(await launchStores(platform))).toEqual(SAVED_ACCESS);
  });

  it('does not reopen Setup when the runtime data is damaged', async () => {
    const { platform } = await createTestContext();
    platform.storage.set('runtime', '{"formatVer');

    expect((await launchStores(platform)).runtime.getState().configured).toBe(true);
  });

  it('deletes the secret and PIN hash that a previous install left in the keychain', async () => {
    const { platform, device } = await createTestContext();
    device.state.secureValues.set('pinHash', 'digest');
    device.state.storedValues.clear();

    await launchStores(platform);

    expect(device.state.secureValues.size).toBe(0);
  });

  it('reads again after secure storage was unavailable', async () => {
    const { platform } = await createTestContext();
    jest.spyOn(platform.secureStorage, 'getItem').mockRejectedValueOnce(new Error('The device is locked.'));
    const stores = await launchStores(platform);
    expect(stores.credentials.getState()).toEqual({ isLoaded: true, credential: null });

    await advanceTimers(10_000);

    expect(getServerAccess(stores)).toEqual(SAVED_ACCESS);
  });
});
