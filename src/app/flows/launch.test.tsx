import { screen } from '@testing-library/react-native';
import { advanceTime, renderFirstRun } from '../../../dev/testing/render-app';

describe('splash', () => {
  it('shows the version for two seconds after a fresh install', async () => {
    await renderFirstRun();
    await advanceTime(1999);
    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.queryByText('Version 1.0.0')).toBeNull();
  });

  it('is skipped on a relaunch of the same version', async () => {
    const app = await renderFirstRun();
    await advanceTime(2000);

    await app.relaunch();

    expect(screen.queryByText('Version 1.0.0')).toBeNull();
  });

  it('shows again after an update', async () => {
    const app = await renderFirstRun();
    await advanceTime(2000);

    await app.relaunch(() => {
      app.device.services.appVersion = '1.1.0';
    });

    expect(screen.getByText('Version 1.1.0')).toBeOnTheScreen();
  });
});
