import { createFakeDevice } from '../../dev/fakes/fake-device';
import { FakeIndigo } from '../../dev/fakes/fake-indigo';
import { DEFAULT_SETTINGS } from './settings-schema';
import { createStores } from './stores';

function createStorage(settingsDocument?: unknown) {
  const { storage } = createFakeDevice(new FakeIndigo()).services;
  if (settingsDocument !== undefined)
    storage.set('settings', typeof settingsDocument === 'string' ? settingsDocument : JSON.stringify(settingsDocument));
  return storage;
}

const loadStores = state => createStores(createStorage({ formatVersion: 1, state }));

describe('persistence', () => {
  it('starts from the defaults', () => {
    expect(createStores(createStorage()).settings.getState()).toEqual(DEFAULT_SETTINGS);
  });

  it('restores a changed setting on the next launch', () => {
    const storage = createStorage();

    createStores(storage).updateSettings('display', { scale: 2 });

    expect(createStores(storage).settings.getState().display).toEqual({ ...DEFAULT_SETTINGS.display, scale: 2 });
  });

  it('stores runtime state apart from the settings', () => {
    const storage = createStorage();

    createStores(storage).runtime.setState({ currentPageId: 102 });

    expect(storage.getString('settings')).toBeUndefined();
    expect(createStores(storage).runtime.getState().currentPageId).toBe(102);
  });
});

describe('invalid stored data', () => {
  it('resets only the invalid setting', () => {
    const { settings } = loadStores({ display: { scale: 99, offsetX: 12 }, dimming: { enabled: true } });

    expect(settings.getState()).toMatchObject({ display: { scale: 1, offsetX: 12 }, dimming: { enabled: true } });
  });

  it('logs the path of the invalid setting', () => {
    const { eventLog } = loadStores({ display: { scale: 'large' } });

    expect(eventLog.getState().events).toMatchObject([{ code: 'settingReset', value: 'display.scale' }]);
  });

  it('drops only the invalid item of a list', () => {
    const { settings } = loadStores({ pages: { allowedPageIds: [102, 'kitchen', 103] } });

    expect(settings.getState().pages.allowedPageIds).toEqual([102, 103]);
  });

  it.each(['{"formatVersion":', '[]', '{"formatVersion":1,"state":7}'])('uses the defaults for the document %s', (text) => {
    expect(createStores(createStorage(text)).settings.getState()).toEqual(DEFAULT_SETTINGS);
  });
});

describe('data from a newer format version', () => {
  const newerText = JSON.stringify({ formatVersion: 2, state: { display: { scale: 2, zoomCurve: 'linear' } } });

  it('supplies the settings that this version understands', () => {
    expect(createStores(createStorage(newerText)).settings.getState().display.scale).toBe(2);
  });

  it('is not overwritten', () => {
    const storage = createStorage(newerText);

    createStores(storage).updateSettings('display', { scale: 3 });

    expect(storage.getString('settings')).toBe(newerText);
  });

  it('does not stop this version from keeping its own changes', () => {
    const storage = createStorage(newerText);

    createStores(storage).updateSettings('display', { scale: 3 });

    expect(createStores(storage).settings.getState().display.scale).toBe(3);
  });
});

describe('logEvent', () => {
  function logValue(value: string) {
    const stores = createStores(createStorage());
    stores.credentials.setState({ credential: { origin: 'http://indigo.test', secret: 'open sesame/1' } });
    stores.logEvent({ code: 'valueIgnored', value });
    return stores.eventLog.getState().events[0].value;
  }

  it.each([
    ['key open sesame/1 here', 'key •••• here'],
    ['/page?key=open%20sesame%2F1', '/page?key=••••'],
    ['/page?API-KEY=another&id=1', '/page?API-KEY=••••&id=1'],
  ])('masks the secret in %j', (value, expectedValue) => {
    expect(logValue(value)).toBe(expectedValue);
  });

  it('masks the secret before it shortens the value', () => {
    expect(logValue(`${'x'.repeat(112)}open sesame/1`)).not.toContain('open');
  });
});
