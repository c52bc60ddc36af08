import { createTestContext } from '../../../dev/testing/test-context';
import { createDisplayController, lockCurrentOrientation } from './display-controller';

const settlePromises = () => new Promise(setImmediate);

describe('display controller', () => {
  it('keeps the screen awake until it stops', async () => {
    const context = await createTestContext();

    const stop = createDisplayController(context).start();
    expect(context.device.state.isKeptAwake).toBe(true);

    stop();
    expect(context.device.state.isKeptAwake).toBe(false);
  });

  it('restores the rotation lock at launch', async () => {
    const context = await createTestContext({ settings: { display: { lockedOrientation: 'portraitDown' } } });

    createDisplayController(context).start();

    expect(context.device.state.lockedOrientation).toBe('portraitDown');
  });

  it('unlocks the rotation when the setting is cleared', async () => {
    const context = await createTestContext({ settings: { display: { lockedOrientation: 'portraitUp' } } });
    createDisplayController(context).start();

    context.stores.updateSettings('display', { lockedOrientation: null });

    expect(context.device.state.lockedOrientation).toBeNull();
  });

  it('does not unlock the rotation at launch when no lock is set', async () => {
    const context = await createTestContext();
    const unlock = jest.spyOn(context.platform.orientation, 'unlock');

    createDisplayController(context).start();

    expect(unlock).not.toHaveBeenCalled();
  });

  it('logs each failed device call', async () => {
    const context = await createTestContext({ settings: { display: { lockedOrientation: 'portraitDown' } } });
    jest.spyOn(context.platform.keepAwake, 'activate').mockRejectedValue(new Error('No activity'));
    jest.spyOn(context.platform.orientation, 'lock').mockRejectedValue(new Error('Unsupported orientation'));

    createDisplayController(context).start();
    await settlePromises();

    expect(context.stores.eventLog.getState().events).toMatchObject([
      { code: 'deviceCallFailed', value: 'Unsupported orientation' },
      { code: 'deviceCallFailed', value: 'No activity' },
    ]);
  });

  it('repeats a failed keep-awake call when the app becomes active', async () => {
    const context = await createTestContext();
    jest.spyOn(context.platform.keepAwake, 'activate').mockRejectedValueOnce(new Error('No activity'));
    createDisplayController(context).start();

    context.device.setActive(true);

    expect(context.device.state.isKeptAwake).toBe(true);
  });
});

describe('lockCurrentOrientation', () => {
  it('stores the orientation that the device has', async () => {
    const context = await createTestContext();
    context.device.state.orientation = 'landscapeRight';

    await lockCurrentOrientation(context);

    expect(context.stores.settings.getState().display.lockedOrientation).toBe('landscapeRight');
  });

  it('stores nothing when the device refuses the lock', async () => {
    const context = await createTestContext();
    jest.spyOn(context.platform.orientation, 'lock').mockRejectedValue(new Error('Unsupported orientation'));

    expect(await lockCurrentOrientation(context)).toBe(false);
    expect(context.stores.settings.getState().display.lockedOrientation).toBeNull();
  });
});
