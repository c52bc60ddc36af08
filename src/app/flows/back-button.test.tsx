import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { setField } from '../../../dev/testing/form-actions';
import { renderKioskWithPin } from '../../../dev/testing/pin-actions';
import { openSettings, pressButton, querySettings, renderKiosk, runAndSettle } from '../../../dev/testing/render-app';

let handlers = [];

beforeEach(() => {
  handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers = handlers.filter(candidate => candidate !== handler) };
  });
});

/** Calls the handlers as Android does, newest first. Resolves with false when the app would exit. */
async function pressBack(): Promise<boolean> {
  let isConsumed = false;
  await runAndSettle(() => isConsumed = handlers.some(handler => handler()));
  return isConsumed;
}

it('does nothing on the kiosk', async () => {
  const app = await renderKiosk();

  expect(await pressBack()).toBe(true);
  expect(app.getVisiblePageId()).toBe(101);
});

it('goes from a section to the list, then to the kiosk, and no further', async () => {
  await renderKiosk();
  await openSettings('General');

  await pressBack();
  expect(querySettings()).toBeOnTheScreen();

  await pressBack();
  expect(querySettings()).toBeNull();
  expect(await pressBack()).toBe(true);
});

it('closes only the open sheet', async () => {
  await renderKiosk();
  await openSettings('General');
  await pressButton('Reset Sconce');

  await pressBack();

  expect(screen.queryByText('Reset Sconce?')).toBeNull();
  expect(screen.getByRole('heading', { name: 'General' })).toBeOnTheScreen();
});

it('closes only the layer over the page', async () => {
  await renderKiosk();
  await openSettings('Display');
  await pressButton('Adjust on the page');

  await pressBack();

  expect(screen.getByRole('button', { name: 'Adjust on the page' })).toBeOnTheScreen();
});

it('asks before it drops typed text', async () => {
  await renderKiosk();
  await openSettings('Connection');
  await setField('Host', 'other.test');

  await pressBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves the PIN prompt without opening Settings', async () => {
  await renderKioskWithPin();
  await openSettings();

  await pressBack();

  expect([screen.queryByText('Enter your PIN'), querySettings()]).toEqual([null, null]);
});
