import { getServerAccess, SECURE_STORAGE_KEYS } from '@/stores/credentials';
import { FAKE_SERVER } from '../../../dev/fakes/fake-indigo';
import { createTestContext } from '../../../dev/testing/test-context';
import { loadPinStatus, savePin, verifyPin } from './pin';
import { recoverAccess } from './pin-recovery';

async function createContextWithPin() {
  const context = await createTestContext({ settings: { pages: { allowedPageIds: [102] } } });
  await savePin(context, '1234');
  return context;
}

async function createContextWithOpenServer() {
  const context = await createContextWithPin();
  jest.spyOn(context.platform, 'fetch').mockResolvedValue({ status: 200, text: async () => '[]' });
  return context;
}

describe('recoverAccess', () => {
  it('clears the PIN for the saved secret', async () => {
    const context = await createContextWithPin();

    expect(await recoverAccess(context, FAKE_SERVER.secret)).toEqual({ isAccepted: true, isPinCleared: true });
    expect(await loadPinStatus(context)).toBe('notSet');
  });

  it('keeps the settings', async () => {
    const context = await createContextWithPin();
    const expectedSettings = context.stores.settings.getState();

    await recoverAccess(context, FAKE_SERVER.secret);

    expect(context.stores.settings.getState()).toEqual(expectedSettings);
  });

  it('takes another secret that the server accepts, without replacing the saved one', async () => {
    const context = await createContextWithPin();
    context.server.secret = 'personal-key';

    expect(await recoverAccess(context, 'personal-key')).toMatchObject({ isAccepted: true });
    expect(getServerAccess(context.stores)?.secret).toBe(FAKE_SERVER.secret);
  });

  it('refuses the saved secret once the server has revoked it', async () => {
    const context = await createContextWithPin();
    context.server.secret = 'new-key';

    expect(await recoverAccess(context, FAKE_SERVER.secret)).toEqual({ isAccepted: false, reason: 'authRefused' });
    expect(await loadPinStatus(context)).toBe('set');
  });

  it('saves the secret again when secure storage was lost', async () => {
    const context = await createContextWithPin();
    context.device.state.secureValues.clear();
    context.stores.credentials.setState({ credential: null });

    await recoverAccess(context, FAKE_SERVER.secret);

    expect(context.device.state.secureValues.get(SECURE_STORAGE_KEYS.credential)).toContain(FAKE_SERVER.secret);
  });

  it('accepts the secret when secure storage rejects every call', async () => {
    const context = await createContextWithPin();
    context.stores.credentials.setState({ credential: null });
    for (const method of ['getItem', 'setItem', 'deleteItem'] as const)
      jest.spyOn(context.platform.secureStorage, method).mockRejectedValue(new Error('The keystore is unavailable.'));

    expect(await recoverAccess(context, FAKE_SERVER.secret)).toEqual({ isAccepted: true, isPinCleared: false });
  });

  it('shares its attempts and its lockout with the PIN', async () => {
    const context = await createContextWithPin();
    for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++)
      await verifyPin(context, '0000');

    await recoverAccess(context, 'wrong-key');

    expect(await recoverAccess(context, FAKE_SERVER.secret)).toEqual({ isAccepted: false, reason: 'lockedOut' });
    expect(await verifyPin(context, '1234')).toBe('lockedOut');
  });

  it('does not count an unreachable server as a failed attempt', async () => {
    const context = await createContextWithPin();
    context.server.stop();

    expect(await recoverAccess(context, FAKE_SERVER.secret)).toEqual({ isAccepted: false, reason: 'unreachable' });
    expect(context.stores.runtime.getState().failedAttempts).toBe(0);
  });

  it.each([[503, 'serverError'], [404, 'unexpectedReply'], [302, 'unexpectedReply']])('neither accepts nor counts a %i reply', async (status, reason) => {
    const context = await createContextWithPin();
    context.server.forcedStatus = status;

    expect(await recoverAccess(context, FAKE_SERVER.secret)).toEqual({ isAccepted: false, reason });
    expect(context.stores.runtime.getState().failedAttempts).toBe(0);
  });

  it('counts an arbitrary secret as wrong when the server accepts every secret', async () => {
    const context = await createContextWithOpenServer();

    expect(await recoverAccess(context, 'anything')).toEqual({ isAccepted: false, reason: 'authDisabled' });
    expect(context.stores.runtime.getState().failedAttempts).toBe(1);
  });

  it('takes the saved secret when the server accepts every secret', async () => {
    expect(await recoverAccess(await createContextWithOpenServer(), FAKE_SERVER.secret)).toMatchObject({ isAccepted: true });
  });
});
