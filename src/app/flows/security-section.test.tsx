import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { enterPin, renderKioskWithPin, TEST_PIN } from '../../../dev/testing/pin-actions';
import { openSettings, pressButton, querySettings, renderKiosk } from '../../../dev/testing/render-app';

const SUGGESTION = 'Protect Settings with a PIN';

async function openPinEditor() {
  const app = await renderKiosk();
  await openSettings('Security');
  await pressButton('Set a PIN');
  return app;
}

async function openSectionWithPin() {
  const app = await renderKioskWithPin();
  await openSettings();
  await enterPin(TEST_PIN, 'Unlock');
  await pressButton('Security');
  return app;
}

async function enterNewPin(pin: string, confirmation = pin): Promise<void> {
  await enterPin(pin, 'Continue');
  await enterPin(confirmation, 'Save PIN');
}

async function reopenSettings(): Promise<void> {
  await pressButton('Back');
  await pressButton('Back to kiosk');
  await openSettings();
}

describe('setting a PIN', () => {
  it('does not lock the open Settings', async () => {
    await openPinEditor();

    await enterNewPin('1357');

    expect(screen.getByRole('button', { name: 'Change PIN' })).toBeOnTheScreen();
  });

  it('locks Settings from the next time it opens', async () => {
    await openPinEditor();
    await enterNewPin('13572468');

    await reopenSettings();
    expect(querySettings()).toBeNull();

    await enterPin('13572468', 'Unlock');
    expect(querySettings()).toBeOnTheScreen();
  });

  it('starts again when the confirmation differs', async () => {
    const app = await openPinEditor();

    await enterNewPin('1357', '1358');

    expect(screen.getByText('The PINs didn’t match. Start again.')).toBeOnTheScreen();
    expect(app.readStores().runtime.getState().hasPin).toBe(false);
  });

  it('reports a failed write and saves on the next try', async () => {
    const app = await openPinEditor();
    jest.spyOn(app.device.services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('The keychain is unavailable.'));
    await enterNewPin('1357');
    expect(screen.getByText(/didn’t save the PIN/)).toBeOnTheScreen();

    await enterPin('1357', 'Save PIN');
    expect(app.readStores().runtime.getState().hasPin).toBe(true);
  });
});

describe('an existing PIN', () => {
  it('is replaced by "Change PIN"', async () => {
    await openSectionWithPin();
    await pressButton('Change PIN');
    await enterNewPin('9876');
    await reopenSettings();

    await enterPin('9876', 'Unlock');

    expect(querySettings()).toBeOnTheScreen();
  });

  it('is removed after a confirmation', async () => {
    await openSectionWithPin();
    await pressButton('Turn off PIN');
    await pressButton('Turn off');

    await reopenSettings();

    expect(querySettings()).toBeOnTheScreen();
  });

  it('stays when the removal is cancelled', async () => {
    const app = await openSectionWithPin();
    await pressButton('Turn off PIN');

    await pressButton('Cancel');

    expect(app.readStores().runtime.getState().hasPin).toBe(true);
  });

  it('reports a failed removal', async () => {
    const { device } = await openSectionWithPin();
    jest.spyOn(device.services.secureStorage, 'deleteItem').mockRejectedValue(new Error('The keystore is unavailable.'));
    await pressButton('Turn off PIN');

    await pressButton('Turn off');

    expect(screen.getByText(/didn’t remove the PIN/)).toBeOnTheScreen();
  });
});

describe('the PIN suggestion', () => {
  it('leads to the Security section', async () => {
    await renderKiosk();
    await openSettings();

    await pressButton(SUGGESTION);

    expect(screen.getByRole('button', { name: 'Set a PIN' })).toBeOnTheScreen();
  });

  it('is absent while there is a PIN', async () => {
    await openSectionWithPin();

    await pressButton('Back');

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });
});

describe('"Lock this device"', () => {
  it('gives only the steps of this operating system', async () => {
    await renderKiosk();
    await openSettings('Security');

    const shownSteps = ['Turn on Guided Access', 'Turn on app pinning', 'Choose home app'].filter(text => screen.queryByText(text));

    expect(shownSteps).toEqual(Platform.OS === 'ios' ? ['Turn on Guided Access'] : ['Turn on app pinning', 'Choose home app']);
  });

  if (Platform.OS === 'android') {
    it('opens the system setting for the home app', async () => {
      const { device } = await renderKiosk();
      const openHomeAppSettings = jest.spyOn(device.services.systemSettings, 'openHomeAppSettings');
      await openSettings('Security');

      await pressButton('Choose home app');

      expect(openHomeAppSettings).toHaveBeenCalledTimes(1);
    });

    it('says where the setting is when it does not open', async () => {
      const { device } = await renderKiosk();
      jest.spyOn(device.services.systemSettings, 'openHomeAppSettings').mockRejectedValue(new Error('No activity found.'));
      await openSettings('Security');

      await pressButton('Choose home app');

      expect(screen.getByText(/Apps › Default apps/)).toBeOnTheScreen();
    });
  }
});
