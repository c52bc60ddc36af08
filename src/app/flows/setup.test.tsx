import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FAKE_SERVER, FakeIndigo } from '../../../dev/fakes/fake-indigo';
import { getField, getFieldValue, runConnectionTest, setField, settleRequests } from '../../../dev/testing/form-actions';
import { advanceTime, pressButton, renderFirstRun, runAndSettle } from '../../../dev/testing/render-app';

const VALID_FIELDS = { 'Host': FAKE_SERVER.host, 'API key': FAKE_SERVER.secret, 'Default page ID': '101' };
const getStartButton = () => screen.getByRole('button', { name: 'Start kiosk' });

async function renderSetup(fields: Record<string, string> = {}, server = new FakeIndigo()) {
  const app = await renderFirstRun(server);
  await advanceTime(2000);
  for (const [label, text] of Object.entries(fields))
    await setField(label, text);
  return app;
}

describe('first run', () => {
  it('shows Setup after the splash, and at once on a relaunch', async () => {
    const app = await renderFirstRun();
    expect(screen.queryByLabelText('Host')).toBeNull();
    await advanceTime(2000);
    expect(screen.getByLabelText('Host')).toBeOnTheScreen();

    await app.relaunch();

    expect(screen.getByLabelText('Host')).toBeOnTheScreen();
  });

  it('shows the default page with no chrome after a valid setup', async () => {
    const app = await renderSetup(VALID_FIELDS);
    await runConnectionTest();

    await pressButton('Start kiosk');
    await settleRequests();

    expect(app.getVisiblePageId()).toBe(101);
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  it('keeps the secret in secure storage only', async () => {
    const { device } = await renderSetup(VALID_FIELDS);
    await runConnectionTest();

    await pressButton('Start kiosk');
    await settleRequests();

    expect([...device.state.secureValues.values()].join()).toContain(FAKE_SERVER.secret);
    expect([...device.state.storedValues.values()].join()).not.toContain(FAKE_SERVER.secret);
  });

  it('stays in Setup with its input when secure storage refuses the secret', async () => {
    const { device } = await renderSetup(VALID_FIELDS);
    await runConnectionTest();
    jest.spyOn(device.services.secureStorage, 'setItem').mockRejectedValue(new Error('Keystore unavailable'));

    await pressButton('Start kiosk');
    await settleRequests();

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(getStartButton()).toBeEnabled();
  });
});

describe('test connection', () => {
  it('names the page and says how to open Settings', async () => {
    await renderSetup(VALID_FIELDS);

    await runConnectionTest();

    expect(screen.getByText('Found the page “Hallway”.')).toBeOnTheScreen();
    expect(screen.getByText(/tap the top-right corner five times/)).toBeOnTheScreen();
  });

  it.each([
    ['API key', 'wrong-key', 'Authentication refused'],
    ['Port', '9999', 'Server unreachable'],
    ['Default page ID', '999', 'Page not found'],
  ])('with the %s "%s" shows "%s" and leaves Start kiosk disabled', async (label, text, expectedTitle) => {
    await renderSetup({ ...VALID_FIELDS, [label]: text });

    await runConnectionTest();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  it('names an untrusted certificate', async () => {
    const server = new FakeIndigo();
    server.fetch = () => Promise.reject(new Error('fetch failed: The certificate for this server is invalid.'));
    await renderSetup(VALID_FIELDS, server);

    await runConnectionTest();

    expect(screen.getByText('Certificate not trusted')).toBeOnTheScreen();
  });

  it.each([
    ['Host', '', /Enter the address of your Indigo server/],
    ['Host', '192.168.1', /Enter an address such as/],
    ['Port', '65536', 'Enter a port from 1 to 65535.'],
    ['API key', ' ', 'Enter your API key.'],
    ['API key', 'clé', /a character that can’t be sent/],
    ['Default page ID', 'Hallway', 'Enter an ID of up to 10 digits.'],
  ])('with the %s "%s" names the problem and sends nothing', async (label, text, expectedMessage) => {
    const { server } = await renderSetup({ ...VALID_FIELDS, [label]: text });

    await runConnectionTest();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('passes once the invalid fields are corrected', async () => {
    await renderSetup();
    await runConnectionTest();

    await setField('Host', `${FAKE_SERVER.origin}/web/controlpage.html?id=101&api-key=${FAKE_SERVER.secret}`);
    await runConnectionTest();

    expect(getStartButton()).toBeEnabled();
  });

  it.each(['Host', 'Port', 'API key', 'Default page ID'])('must be repeated after an edit of %s', async (label) => {
    await renderSetup(VALID_FIELDS);
    await runConnectionTest();

    await setField(label, `${getFieldValue(label)}1`);
    await settleRequests();

    expect(getStartButton()).toBeDisabled();
  });

  it('stays valid when a field is left unchanged', async () => {
    await renderSetup(VALID_FIELDS);
    await runConnectionTest();

    await runAndSettle(() => fireEvent(screen.getByLabelText('Host'), 'blur'));
    await settleRequests();

    expect(getStartButton()).toBeEnabled();
  });

  it('discards a result that arrives after an edit', async () => {
    const server = new FakeIndigo();
    const { fetch } = server;
    server.fetch = (url, request) => new Promise(resolve => setTimeout(resolve, 1000)).then(() => fetch(url, request));
    await renderSetup(VALID_FIELDS, server);
    await runConnectionTest();

    await setField('Default page ID', '999');
    await advanceTime(2000);

    expect(getStartButton()).toBeDisabled();
  });

  it('mentions the Local Network permission only on iOS', async () => {
    await renderSetup({ ...VALID_FIELDS, Port: '9999' });

    await runConnectionTest();

    expect(screen.queryAllByText(/Local Network/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  it('runs again when the permission prompt closes, only on iOS', async () => {
    const { server, device } = await renderSetup(VALID_FIELDS);
    server.stop();
    await runConnectionTest();
    server.start();

    await runAndSettle(() => device.setActive(true));
    await settleRequests();

    expect(screen.getByText(Platform.OS === 'ios' ? 'Connected' : 'Server unreachable')).toBeOnTheScreen();
  });
});

describe('host field', () => {
  it('distributes a pasted page URL over the fields, and masks its secret', async () => {
    await renderSetup();

    await setField('Host', ' HTTPS://Indigo.Test:9000/web/controlpage.html?id=102&api-key=a%2Bb ');

    expect(['Host', 'Port', 'API key', 'Default page ID'].map(getFieldValue)).toEqual(['indigo.test', '9000', 'a+b', '102']);
    expect(screen.getByRole('switch', { name: 'Use HTTPS' })).toBeChecked();
    expect(getField('API key')).toHaveProp('secureTextEntry', true);
  });

  it('does not change text while it is typed, and splits it for the test', async () => {
    await renderSetup({ ...VALID_FIELDS, Host: '', Port: '1' });
    const address = 'http://Indigo.test:8176';

    for (const character of address)
      await setField('Host', getFieldValue('Host') + character);
    expect(getFieldValue('Host')).toBe(address);

    await runConnectionTest();
    expect(getStartButton()).toBeEnabled();
  });
});

describe('page picker', () => {
  it('fills in the page ID from a server that is not saved yet', async () => {
    const app = await renderSetup({ ...VALID_FIELDS, 'Default page ID': '' });

    await pressButton('Choose');
    await settleRequests();
    await pressButton('Garage');

    expect(getFieldValue('Default page ID')).toBe('103');
    expect(app.readStores().runtime.getState().knownPages).toEqual({});
  });

  it('asks for the host and the key first, and not for the page ID', async () => {
    await renderSetup();

    await pressButton('Choose');

    expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual(['Enter the address of your Indigo server.', 'Enter your API key.']);
  });

  it('names a refused key', async () => {
    await renderSetup({ ...VALID_FIELDS, 'API key': 'wrong-key' });

    await pressButton('Choose');
    await settleRequests();

    expect(screen.getByText('Authentication refused')).toBeOnTheScreen();
  });

  it('says when the server has no pages', async () => {
    const { server } = await renderSetup(VALID_FIELDS);
    server.pages.clear();

    await pressButton('Choose');
    await settleRequests();

    expect(screen.getByText('No control pages')).toBeOnTheScreen();
  });

  it('shows the failure of a retry in place of the earlier empty list', async () => {
    const { server } = await renderSetup(VALID_FIELDS);
    server.pages.clear();
    await pressButton('Choose');
    await settleRequests();
    server.stop();

    await pressButton('Try again');
    await settleRequests();

    expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
  });

  it('lists the pages on a retry after a failure', async () => {
    const { server } = await renderSetup(VALID_FIELDS);
    server.stop();
    await pressButton('Choose');
    await settleRequests();
    server.start();

    await pressButton('Try again');
    await settleRequests();

    expect(screen.getByRole('button', { name: 'Garage' })).toBeOnTheScreen();
  });
});
