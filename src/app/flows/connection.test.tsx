import { screen } from '@testing-library/react-native';
import { FAKE_SERVER, FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { getFieldValue, runConnectionTest, setField, settleRequests, toggleSwitch } from '../../../dev/testing/form-actions';
import { advanceTime, openSettings, pressButton, renderKiosk, runAndSettle, touchScreen } from '../../../dev/testing/render-app';

const BOUND_PAGE_VARIABLE = { settings: { variables: { pageVarId: FAKE_VARIABLE_IDS.page } } };
const queryDot = () => screen.queryByLabelText('Not connected to the server');

async function renderConnectionSection() {
  const app = await renderKiosk();
  await openSettings('Connection');
  return app;
}

async function renderWithRevokedSecret() {
  const app = await renderKiosk();
  app.server.secret = 'new-secret';
  await runAndSettle(() => app.server.dropConnections());
  await advanceTime(1000);
  return app;
}

async function renderWithMissingSecret() {
  const app = await renderKiosk({ settings: { pages: { allowedPageIds: [102] } } });
  return app.relaunch(() => app.device.state.secureValues.clear());
}

async function saveSecret(secret: string): Promise<void> {
  await setField('API key', secret);
  await runConnectionTest();
  await pressButton('Save');
  await settleRequests();
}

describe('an outage', () => {
  it('shows the dot and logs the reconnect attempts', async () => {
    const app = await renderKiosk();
    expect(queryDot()).toBeNull();

    await runAndSettle(() => app.server.stop());
    await advanceTime(3000);

    expect(queryDot()).toBeOnTheScreen();
    expect(app.getEvents()).toContainEqual(expect.objectContaining({ code: 'reconnectAttempt', count: 2 }));
  });

  it('ends with the dot hidden and the variables applied again', async () => {
    const app = await renderKiosk(BOUND_PAGE_VARIABLE);
    await runAndSettle(() => app.server.stop());
    app.server.pushVariable({ variableId: FAKE_VARIABLE_IDS.page, value: '103' });

    app.server.start();
    await advanceTime(1000);
    await advanceTime();

    expect(queryDot()).toBeNull();
    expect(app.getVisiblePageId()).toBe(103);
  });

  it('ends on a touch of the kiosk', async () => {
    const { server } = await renderKiosk();
    await runAndSettle(() => server.stop());
    await advanceTime(100_000);
    server.start();

    await touchScreen();

    expect(queryDot()).toBeNull();
  });

  it('leaves one socket and the same page after 50 drops', async () => {
    const app = await renderKiosk(BOUND_PAGE_VARIABLE);
    await app.pushValue('page', '103');

    for (let dropCount = 0; dropCount < 50; dropCount++) {
      await runAndSettle(() => app.server.dropConnections());
      await advanceTime(1000);
    }

    expect([app.server.connections.size, app.getVisiblePageId()]).toEqual([1, 103]);
  });
});

describe('a revoked secret', () => {
  it('keeps the page, and shows the banner only in Settings', async () => {
    const app = await renderWithRevokedSecret();
    expect(app.getVisiblePageId()).toBe(101);
    expect(screen.queryByText('Authentication refused')).toBeNull();

    await openSettings();

    expect(screen.getByText('Authentication refused')).toBeOnTheScreen();
  });

  it('is replaced from the banner', async () => {
    await renderWithRevokedSecret();
    await openSettings('Authentication refused');

    await saveSecret('new-secret');

    expect(screen.getByText('Receiving live updates from indigo.test:8176.')).toBeOnTheScreen();
  });
});

describe('a secret that is missing from secure storage', () => {
  it('is logged, and asked for in Settings', async () => {
    const app = await renderWithMissingSecret();

    await openSettings();

    expect(app.getEventCodes()).toContain('secretMissing');
    expect(screen.getByText('Key or secret missing')).toBeOnTheScreen();
  });

  it('is entered again with the other settings kept', async () => {
    const app = await renderWithMissingSecret();
    await openSettings('Connection');

    await saveSecret(FAKE_SERVER.secret);

    expect(screen.getByText(/Receiving live updates/)).toBeOnTheScreen();
    expect(app.readSettings().pages.allowedPageIds).toEqual([102]);
  });
});

describe('the Connection section', () => {
  it('never puts the saved secret in its field', async () => {
    await renderConnectionSection();

    expect(getFieldValue('API key')).toBe('');
    expect(screen.queryByRole('button', { name: 'Show what you typed' })).toBeNull();
  });

  it('clears a typed secret once it is saved', async () => {
    await renderConnectionSection();

    await saveSecret(FAKE_SERVER.secret);

    expect(getFieldValue('API key')).toBe('');
  });

  it('saves a new default page with the saved secret', async () => {
    const app = await renderConnectionSection();
    await setField('Default page ID', '102');
    await runConnectionTest();

    await pressButton('Save');
    await settleRequests();

    expect(app.readSettings().server).toMatchObject({ defaultPageId: 102, lastVerifiedAt: expect.any(Number) });
  });

  it.each([
    ['host', () => setField('Host', 'other.test')],
    ['port', () => setField('Port', '9000')],
    ['HTTPS setting', () => toggleSwitch('Use HTTPS')],
  ])('asks for the secret again after a change of the %s, and sends nothing', async (_name, changeAddress) => {
    const { server } = await renderConnectionSection();
    server.requests.length = 0;

    await changeAddress();
    await runConnectionTest();
    await pressButton('Choose');

    expect(screen.getByText('Enter your API key.')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('leaves the working connection in place after a failed test', async () => {
    const { device } = await renderConnectionSection();

    await saveSecret('wrong-key');

    expect(screen.getByText(/Receiving live updates/)).toBeOnTheScreen();
    expect([...device.state.secureValues.values()].join()).toContain(FAKE_SERVER.secret);
  });

  it('asks before it discards an edit', async () => {
    await renderConnectionSection();
    await setField('Port', '9000');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not ask after a save', async () => {
    await renderConnectionSection();
    await setField('Default page ID', '102');
    await saveSecret(FAKE_SERVER.secret);

    await pressButton('Back');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('replaces the socket on Reconnect', async () => {
    const { server } = await renderConnectionSection();
    const [previousSocket] = server.connections;

    await pressButton('Reconnect');

    expect(server.connections.size).toBe(1);
    expect([...server.connections][0]).not.toBe(previousSocket);
  });

  it('offers the saved page list while the server is down', async () => {
    const { server } = await renderConnectionSection();
    await runAndSettle(() => server.stop());

    await pressButton('Choose');
    await settleRequests();

    expect(screen.getByText('Showing the saved list')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Garage' })).toBeOnTheScreen();
  });
});
