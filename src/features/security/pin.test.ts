import { SECURE_STORAGE_KEYS } from '@/stores/credentials';
import { createTestContext } from '../../../dev/testing/test-context';
import { clearPin, isValidPin, loadPinStatus, savePin, verifyPin } from './pin';

const PIN = '04719283';
const STORAGE_ERROR = new Error('The keychain is unavailable.');

async function createContextWithPin() {
  const context = await createTestContext();
  await savePin(context, PIN);
  return context;
}

describe('isValidPin', () => {
  it.each(['0000', '123456', '12345678'])('accepts %j', (text) => {
    expect(isValidPin(text)).toBe(true);
  });

  it.each(['', '123', '123456789', '12a4', '12 34', '1234\n', '-1234'])('rejects %j', (text) => {
    expect(isValidPin(text)).toBe(false);
  });
});

describe('savePin', () => {
  it('stores the digits nowhere', async () => {
    const { device } = await createContextWithPin();

    expect([...device.state.secureValues.values(), ...device.state.storedValues.values()].join()).not.toContain(PIN);
  });

  it('stores a different digest each time for the same PIN', async () => {
    const contexts = [await createContextWithPin(), await createContextWithPin()];

    const digests = contexts.map(({ device }) => JSON.parse(device.state.secureValues.get(SECURE_STORAGE_KEYS.pinHash) ?? '').digest);

    expect(new Set(digests).size).toBe(2);
  });

  it('replaces the previous PIN', async () => {
    const context = await createContextWithPin();

    await savePin(context, '5555');

    expect(await verifyPin(context, PIN)).toBe('refused');
    expect(await verifyPin(context, '5555')).toBe('accepted');
  });

  it('leaves Settings without a PIN when the first write fails', async () => {
    const context = await createTestContext();
    jest.spyOn(context.platform.secureStorage, 'setItem').mockRejectedValue(STORAGE_ERROR);

    expect(await savePin(context, PIN)).toBe(false);
    expect(await loadPinStatus(context)).toBe('notSet');
  });

  it('keeps the previous PIN when a change fails', async () => {
    const context = await createContextWithPin();
    jest.spyOn(context.platform.secureStorage, 'setItem').mockRejectedValue(STORAGE_ERROR);

    await savePin(context, '5555');

    expect(await verifyPin(context, PIN)).toBe('accepted');
  });

  it('throws for an invalid PIN', async () => {
    await expect(savePin(await createTestContext(), '123')).rejects.toThrow('4 to 8 digits');
  });
});

describe('verifyPin', () => {
  it.each(['4719283', '0471928', '04719284'])('refuses %s and counts the attempt', async (pin) => {
    const context = await createContextWithPin();

    expect(await verifyPin(context, pin)).toBe('refused');
    expect(context.stores.runtime.getState().failedAttempts).toBe(1);
  });

  it('resets the failed attempts on the correct PIN', async () => {
    const context = await createContextWithPin();
    await verifyPin(context, '0000');

    await verifyPin(context, PIN);

    expect(context.stores.runtime.getState().failedAttempts).toBe(0);
  });

  it('does not accept the correct PIN during the lockout', async () => {
    const context = await createContextWithPin();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++)
      await verifyPin(context, '0000');

    expect(await verifyPin(context, PIN)).toBe('lockedOut');
  });

  it('reports a failed read without counting an attempt', async () => {
    const context = await createContextWithPin();
    jest.spyOn(context.platform.secureStorage, 'getItem').mockRejectedValue(STORAGE_ERROR);

    expect(await verifyPin(context, PIN)).toBe('unreadable');
    expect(context.stores.runtime.getState().failedAttempts).toBe(0);
  });

  it('accepts no PIN when the hash is missing', async () => {
    const context = await createContextWithPin();
    context.device.state.secureValues.clear();

    expect(await verifyPin(context, PIN)).toBe('unreadable');
  });
});

describe('loadPinStatus', () => {
  it('restores hasPin from a stored hash', async () => {
    const context = await createContextWithPin();
    context.stores.runtime.setState({ hasPin: false });

    expect(await loadPinStatus(context)).toBe('set');
    expect(context.stores.runtime.getState().hasPin).toBe(true);
  });

  it('is unreadable when secure storage has lost the hash', async () => {
    const context = await createContextWithPin();
    context.device.state.secureValues.clear();

    expect(await loadPinStatus(context)).toBe('unreadable');
  });

  it('is unreadable when the hash is damaged', async () => {
    const context = await createTestContext();
    context.device.state.secureValues.set(SECURE_STORAGE_KEYS.pinHash, '{"salt":');

    expect(await loadPinStatus(context)).toBe('unreadable');
  });

  it.each([true, false])('is unreadable when the read fails and hasPin is %s', async (hasPin) => {
    const context = await createTestContext({ runtime: { hasPin } });
    jest.spyOn(context.platform.secureStorage, 'getItem').mockRejectedValue(STORAGE_ERROR);

    expect(await loadPinStatus(context)).toBe('unreadable');
  });

  it('logs the cause of a failed read', async () => {
    const context = await createContextWithPin();
    jest.spyOn(context.platform.secureStorage, 'getItem').mockRejectedValue(STORAGE_ERROR);

    await loadPinStatus(context);

    expect(context.stores.eventLog.getState().events).toMatchObject([{ code: 'deviceCallFailed', value: STORAGE_ERROR.message }]);
  });
});

describe('clearPin', () => {
  it('removes the hash and the flag', async () => {
    const context = await createContextWithPin();

    expect(await clearPin(context)).toBe(true);
    expect(await loadPinStatus(context)).toBe('notSet');
  });

  it.each([
    ['rejects', () => Promise.reject(STORAGE_ERROR)],
    ['resolves without deleting', () => Promise.resolve(undefined)],
  ])('keeps the PIN on when deleteItem %s', async (_name, deleteItem) => {
    const context = await createContextWithPin();
    jest.spyOn(context.platform.secureStorage, 'deleteItem').mockImplementation(deleteItem);

    expect(await clearPin(context)).toBe(false);
    expect(context.stores.runtime.getState().hasPin).toBe(true);
  });
});
