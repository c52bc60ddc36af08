import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_SERVER } from '../../../dev/fakes/fake-indigo';
import { enterPin, renderKioskWithPin, TEST_PIN } from '../../../dev/testing/pin-actions';
import { advanceTime, openSettings, pressButton, querySettings, renderKiosk, runAndSettle, touchScreen } from '../../../dev/testing/render-app';

const queryPrompt = () => screen.queryByText('Enter your PIN');
const getSecretField = () => screen.getByLabelText('API key or local secret');

async function openPrompt() {
  const app = await renderKioskWithPin();
  await openSettings();
  return app;
}

async function enterWrongPin(attemptCount: number): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++)
    await enterPin('0000', 'Unlock');
}

async function submitSecret(secret: string): Promise<void> {
  await runAndSettle(() => fireEvent.changeText(getSecretField(), secret));
  await pressButton('Reset PIN');
  await advanceTime();
}

describe('the PIN prompt', () => {
  it('opens Settings only after the correct PIN', async () => {
    await openPrompt();
    expect(querySettings()).toBeNull();

    await enterPin(TEST_PIN, 'Unlock');
    expect(querySettings()).toBeOnTheScreen();
  });

  it('asks again each time Settings opens', async () => {
    await openPrompt();
    await enterPin(TEST_PIN, 'Unlock');
    await pressButton('Back to kiosk');

    await openSettings();

    expect(queryPrompt()).toBeOnTheScreen();
  });

  it('says how many tries are left after a wrong PIN', async () => {
    await openPrompt();

    await enterWrongPin(2);

    expect(screen.getByText('Wrong PIN. 3 tries left.')).toBeOnTheScreen();
  });

  it('plays a haptic for each digit and for a wrong PIN', async () => {
    const { device } = await openPrompt();
    const playSelection = jest.spyOn(device.services.haptics, 'playSelection');
    const playError = jest.spyOn(device.services.haptics, 'playError');

    await enterWrongPin(1);

    expect(playSelection).toHaveBeenCalledTimes(4);
    expect(playError).toHaveBeenCalledTimes(1);
  });

  it('deletes a mistyped digit', async () => {
    await openPrompt();
    await enterPin('259', 'Delete last digit');

    await enterPin('80', 'Unlock');

    expect(querySettings()).toBeOnTheScreen();
  });

  it('does not submit fewer than four digits', async () => {
    await openPrompt();

    await enterPin('258');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });

  it('ignores a ninth digit', async () => {
    await openPrompt();

    await enterPin('123456789');

    expect(screen.getByLabelText('8 digits entered')).toBeOnTheScreen();
  });

  it('returns to the kiosk on Close', async () => {
    await openPrompt();

    await pressButton('Close');

    expect(queryPrompt()).toBeNull();
    expect(querySettings()).toBeNull();
  });

  it('returns to the kiosk 30 s after the last touch', async () => {
    await openPrompt();
    await advanceTime(20_000);
    await touchScreen({ x: 10, y: 10 }, 'overlay');
    await advanceTime(29_999);
    expect(queryPrompt()).toBeOnTheScreen();

    await advanceTime(1);
    expect(queryPrompt()).toBeNull();
  });
});

describe('the lockout', () => {
  it('disables the keypad after five wrong tries', async () => {
    await openPrompt();

    await enterWrongPin(5);

    expect(screen.getByText('Try again in 60 seconds.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  it('keeps counting down past the 30 s timeout', async () => {
    await openPrompt();
    await enterWrongPin(5);

    await advanceTime(59_000);

    expect(screen.getByText('Try again in 1 second.')).toBeOnTheScreen();
  });

  it('accepts the PIN again after 60 s', async () => {
    await openPrompt();
    await enterWrongPin(5);
    await advanceTime(60_000);

    await enterPin(TEST_PIN, 'Unlock');

    expect(querySettings()).toBeOnTheScreen();
  });

  it('survives a relaunch', async () => {
    const app = await openPrompt();
    await enterWrongPin(5);

    await app.relaunch(() => jest.advanceTimersByTime(15_000));
    await openSettings();

    expect(screen.getByText('Try again in 45 seconds.')).toBeOnTheScreen();
  });
});

describe('a storage failure', () => {
  it.each([['set', renderKioskWithPin], ['not set', renderKiosk]])('keeps Settings closed when the read fails and a PIN is %s', async (_name, renderApp) => {
    const { device } = await renderApp();
    jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValue(new Error('The keychain is unavailable.'));

    await openSettings();

    expect(screen.getByText('The PIN can’t be checked')).toBeOnTheScreen();
    expect(querySettings()).toBeNull();
  });

  it('shows the prompt again when a retry can read the PIN', async () => {
    const { device } = await openPrompt();
    jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('The keychain is unavailable.'));
    await enterPin(TEST_PIN, 'Unlock');

    await pressButton('Try again');

    expect(queryPrompt()).toBeOnTheScreen();
  });

  it('asks for the stored PIN when the runtime flag was lost', async () => {
    const app = await renderKioskWithPin();
    await app.relaunch(() => app.readStores().runtime.setState({ hasPin: false }));

    await openSettings();

    expect(queryPrompt()).toBeOnTheScreen();
  });

  it('reconnects through "Reset PIN" after secure storage was lost', async () => {
    const app = await renderKioskWithPin();
    const relaunchedApp = await app.relaunch(() => app.device.state.secureValues.clear());
    await openSettings();
    await pressButton('Reset PIN');

    await submitSecret(FAKE_SERVER.secret);
    await pressButton('Back to kiosk');

    expect(relaunchedApp.getVisiblePageId()).toBe(101);
  });
});

describe('"Forgot PIN?"', () => {
  async function openRecovery() {
    const app = await openPrompt();
    await pressButton('Forgot PIN?');
    return app;
  }

  it('opens Settings without a PIN for a pasted secret with spaces around it', async () => {
    await openRecovery();

    await submitSecret(` ${FAKE_SERVER.secret}\n`);

    expect(screen.getByText('No PIN')).toBeOnTheScreen();
  });

  it('keeps a refused secret in the field and says how many tries are left', async () => {
    await openRecovery();

    await submitSecret('wrong-key');

    expect(screen.getByText(/didn’t accept this key.*4 tries left/)).toBeOnTheScreen();
    expect(getSecretField()).toHaveDisplayValue('wrong-key');
  });

  it('names an unreachable server', async () => {
    const { server } = await openRecovery();
    await runAndSettle(() => server.stop());

    await submitSecret(FAKE_SERVER.secret);

    expect(screen.getByText(/Nothing answered at http:\/\/indigo\.test:8176/)).toBeOnTheScreen();
  });

  it.each([['  ', /^Enter your API key/], ['clé', /a character that can’t be sent/]])('explains the input %j without counting a try', async (text, expectedMessage) => {
    const app = await openRecovery();

    await submitSecret(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.readStores().runtime.getState().failedAttempts).toBe(0);
  });

  it('opens Settings when the PIN is cleared after the form was left', async () => {
    const { device } = await openRecovery();
    jest.spyOn(device.services.secureStorage, 'deleteItem').mockImplementation(async (key) => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      device.state.secureValues.delete(key);
    });
    await submitSecret(FAKE_SERVER.secret);
    await pressButton('Back');

    await advanceTime(1000);

    expect(querySettings()).toBeOnTheScreen();
  });

  it('cannot be submitted during the lockout', async () => {
    await openPrompt();
    await enterWrongPin(5);

    await pressButton('Forgot PIN?');

    expect(screen.getByRole('button', { name: 'Reset PIN' })).toBeDisabled();
  });

  it('returns to the kiosk five minutes after the last keystroke', async () => {
    await openRecovery();
    await advanceTime(4 * 60_000);
    await runAndSettle(() => fireEvent.changeText(getSecretField(), 'marker'));
    await advanceTime(5 * 60_000 - 1);
    expect(screen.getByText('Reset your PIN')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.queryByText('Reset your PIN')).toBeNull();
  });
});
