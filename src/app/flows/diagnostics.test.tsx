import { screen } from '@testing-library/react-native';
import { FAKE_SERVER, FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { tapPageLink } from '../../../dev/testing/page-actions';
import { advanceTime, openSettings, pressButton, renderKiosk, runAndSettle } from '../../../dev/testing/render-app';

const GARAGE_PAGE_ID = 103;

const renderKioskWithPageVariable = () => renderKiosk({ settings: { variables: { pageVarId: FAKE_VARIABLE_IDS.page } } });

describe('the Diagnostics section', () => {
  it('shows the app version', async () => {
    await renderKiosk();

    await openSettings('Diagnostics');

    expect(screen.getByText('1.0.0')).toBeOnTheScreen();
  });

  it('follows the connection state while it is open', async () => {
    const { server } = await renderKiosk();
    await openSettings('Diagnostics');
    expect(screen.getByText('Live updates are on.')).toBeOnTheScreen();

    await runAndSettle(() => server.stop());
    expect(screen.getByText('No answer. Sconce keeps trying.')).toBeOnTheScreen();
  });

  it('explains an empty log', async () => {
    const app = await renderKiosk();
    await app.relaunch(() => {
      app.server.mode = 'silent';
      app.readStores().eventLog.setState({ events: [] });
    });

    await openSettings('Diagnostics');

    expect(screen.getByText('Nothing has happened yet')).toBeOnTheScreen();
  });

  it('names the variable of an ignored value', async () => {
    const app = await renderKioskWithPageVariable();
    await app.pushValue('page', 'kitchen');

    await openSettings('Diagnostics');

    expect(screen.getByText('Value of panel_page ignored')).toBeOnTheScreen();
  });

  it('shows a repeated event once, with its count and times', async () => {
    const app = await renderKiosk();
    await tapPageLink(app, GARAGE_PAGE_ID);
    await advanceTime(2 * 60_000);
    await tapPageLink(app, GARAGE_PAGE_ID);

    await openSettings('Diagnostics');

    expect(screen.getByText('Link to Garage blocked')).toBeOnTheScreen();
    expect(screen.getByText('2 times since 12:00')).toBeOnTheScreen();
    expect(screen.getByText('12:02')).toBeOnTheScreen();
  });

  it('groups the events under their days', async () => {
    const app = await renderKiosk();
    await tapPageLink(app, GARAGE_PAGE_ID);
    await app.relaunch(() => jest.setSystemTime(new Date(2030, 0, 17, 9, 0)));

    await openSettings('Diagnostics');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Tuesday, January 15' })).toBeOnTheScreen();
  });
});

describe('"Allow this page"', () => {
  it('makes the blocked link work', async () => {
    const app = await renderKiosk();
    await tapPageLink(app, GARAGE_PAGE_ID);
    await openSettings('Diagnostics');

    await pressButton('Allow this page');
    await pressButton('Back');
    await pressButton('Back to kiosk');
    await tapPageLink(app, GARAGE_PAGE_ID);

    expect(app.getVisiblePageId()).toBe(103);
  });

  it('keeps the pages that were already allowed', async () => {
    const app = await renderKiosk({ settings: { pages: { allowedPageIds: [102] } } });
    await tapPageLink(app, GARAGE_PAGE_ID);
    await openSettings('Diagnostics');

    await pressButton('Allow this page');

    expect(app.readSettings().pages.allowedPageIds).toEqual([102, 103]);
    expect(screen.getByText('Now allowed')).toBeOnTheScreen();
  });
});

describe('"Share log"', () => {
  it('shares the events as a text file without the secret', async () => {
    const app = await renderKioskWithPageVariable();
    await app.pushValue('page', FAKE_SERVER.secret);
    await openSettings('Diagnostics');

    await pressButton('Share log');

    expect(app.device.state.sharedFiles).toMatchObject([{ mimeType: 'text/plain', text: expect.stringContaining('Value of panel_page ignored') }]);
    expect(app.device.state.sharedFiles[0]?.text).not.toContain(FAKE_SERVER.secret);
  });

  it('reports a failure', async () => {
    const { device } = await renderKiosk();
    jest.spyOn(device.services.sharing, 'shareFile').mockRejectedValue(new Error('No space left.'));
    await openSettings('Diagnostics');

    await pressButton('Share log');

    expect(screen.getByText(/The log couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('the Diagnostics summary', () => {
  it('does not count a blocked link as a problem', async () => {
    await tapPageLink(await renderKiosk(), GARAGE_PAGE_ID);

    await openSettings();

    expect(screen.getByText('No problems')).toBeOnTheScreen();
  });

  it('counts a recent error', async () => {
    const app = await renderKioskWithPageVariable();
    await app.pushValue('page', 'kitchen');

    await openSettings();

    expect(screen.getByText('1 problem in the last day')).toBeOnTheScreen();
  });

  it('reports an outage', async () => {
    const { server } = await renderKiosk();
    await runAndSettle(() => server.stop());

    await openSettings();

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });
});
