import { screen } from '@testing-library/react-native';
import { FAKE_VARIABLE_IDS, FakeIndigo } from '../../../dev/fakes/fake-indigo';
import { getMountedPageIds, pushPage, READY_MESSAGE, renderPages, requireMountedPage, requireVisiblePage, setPageFault, tapPageLink, terminateWebProcess } from '../../../dev/testing/page-actions';
import { advanceTime, openSettings, runAndSettle } from '../../../dev/testing/render-app';

function renderWithServer(prepareServer: (server: FakeIndigo) => unknown) {
  const server = new FakeIndigo();
  prepareServer(server);
  return renderPages({ server });
}

describe('launch before the server', () => {
  it('counts down to the next attempt', async () => {
    await renderWithServer(server => server.stop());
    expect(screen.getByText('Waiting for server')).toBeOnTheScreen();
    expect(screen.getByText('Trying again in 10 s')).toBeOnTheScreen();

    await advanceTime(3000);
    expect(screen.getByText('Trying again in 7 s')).toBeOnTheScreen();
  });

  it.each([500, 503])('loads the page at the next attempt after a %i reply', async (status) => {
    const server = new FakeIndigo();
    const removeFault = setPageFault(server, 101, status);
    const app = await renderPages({ server });
    removeFault();
    await advanceTime(9999);
    expect(screen.getByText('Waiting for server')).toBeOnTheScreen();

    await advanceTime(1);
    await advanceTime();
    expect(app.getVisiblePageId()).toBe(101);
    expect(screen.queryByText('Waiting for server')).toBeNull();
  });

  it('loads the page as soon as the socket connects', async () => {
    const app = await renderWithServer(server => server.stop());
    app.server.start();
    await advanceTime(1000);
    await advanceTime();

    expect(app.getVisiblePageId()).toBe(101);
  });

  it('still resumes the current page after the server has answered 500 to every page', async () => {
    const server = new FakeIndigo();
    server.forcedStatus = 500;
    const app = await renderPages({ server, runtime: { currentPageId: 102 } });
    server.forcedStatus = null;
    await advanceTime(10_000);

    expect(app.getVisiblePageId()).toBe(102);
  });

  it('does not mention a refused secret on the kiosk', async () => {
    await renderWithServer(server => server.secret = 'another-secret');

    expect(screen.getByText('Waiting for server')).toBeOnTheScreen();
  });
});

describe('deleted default page', () => {
  it('says so, and the corner gesture opens Settings', async () => {
    await renderWithServer(server => server.pages.delete(101));
    expect(screen.getByText('Default page not found')).toBeOnTheScreen();

    await openSettings();
    expect(screen.getByRole('button', { name: 'Back to kiosk' })).toBeOnTheScreen();
  });

  it('takes an empty document for a deleted page', async () => {
    const app = await renderWithServer(server => setPageFault(server, 101, 'stall'));
    await runAndSettle(() => requireMountedPage(app, 101).postMessage({ type: 'empty' }));

    expect(screen.getByText('Default page not found')).toBeOnTheScreen();
  });

  it('replaces the visible page when its reload finds it deleted', async () => {
    const app = await renderPages();
    app.server.pages.delete(101);
    await tapPageLink(app, 101);

    expect(screen.getByText('Default page not found')).toBeOnTheScreen();
  });

  it('shows the page when it returns', async () => {
    const app = await renderWithServer(server => server.pages.delete(101));
    app.server.pages.set(101, { id: 101, name: 'Hallway' });
    await advanceTime(10_000);
    await advanceTime();

    expect(app.getVisiblePageId()).toBe(101);
  });
});

describe('incomplete settings', () => {
  it('asks for a secret that is missing from secure storage', async () => {
    const app = await renderPages();
    const relaunchedApp = await app.relaunch(() => app.device.state.secureValues.clear());

    expect(screen.getByText(/no longer has the API key/)).toBeOnTheScreen();
    expect(relaunchedApp.mountedPages.size).toBe(0);
  });

  it('asks for a default page when none is stored', async () => {
    await renderPages({ settings: { server: { defaultPageId: null } } });

    expect(screen.getByText('No default page')).toBeOnTheScreen();
  });
});

describe('failed pushes', () => {
  it('keeps the visible page and logs a page that does not exist', async () => {
    const app = await renderPages();
    await pushPage(app, 999);

    expect(getMountedPageIds(app)).toEqual([101]);
    expect(app.getEvents()[0]).toMatchObject({ code: 'pageNotFound', pageId: 999 });
  });

  it('keeps the visible page when a load never finishes', async () => {
    const app = await renderPages();
    setPageFault(app.server, 104, 'stall');
    await pushPage(app, 104);
    await advanceTime(15_000);

    expect(getMountedPageIds(app)).toEqual([101]);
    expect(app.getEvents()[0]).toMatchObject({ code: 'pageLoadTimeout', pageId: 104 });
  });

  it('shows the last push when an earlier one becomes ready later', async () => {
    const app = await renderPages();
    setPageFault(app.server, 103, 'stall');
    await pushPage(app, 103);
    const slowPage = requireMountedPage(app, 103);
    await pushPage(app, 104);
    await runAndSettle(() => slowPage.postMessage(READY_MESSAGE));

    expect(app.getVisiblePageId()).toBe(104);
  });

  it('shows a push that failed during an outage when the server is back', async () => {
    const app = await renderPages();
    const removeFault = setPageFault(app.server, 104, 'stall');
    await pushPage(app, 104);
    await runAndSettle(() => app.server.stop());
    removeFault();
    await advanceTime(120_000);
    expect(app.getVisiblePageId()).toBe(101);

    app.server.start();
    await advanceTime(30_000);
    await advanceTime();
    expect(app.getVisiblePageId()).toBe(104);
  });

  it('abandons a push after three 500 replies from a connected server', async () => {
    const app = await renderPages();
    setPageFault(app.server, 104, 500);
    await pushPage(app, 104);
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++)
      await advanceTime(10_000);

    expect(app.getEvents().find(event => event.code === 'pageLoadFailed')).toMatchObject({ pageId: 104, value: '500', count: 3 });
  });
});

describe('server restart', () => {
  async function dropAndReconnect(server: FakeIndigo): Promise<void> {
    await runAndSettle(() => server.dropConnections());
    await advanceTime(1000);
    await advanceTime();
  }

  it('reloads the page beneath the visible one', async () => {
    const app = await renderPages();
    const oldView = requireVisiblePage(app);
    setPageFault(app.server, 101, 'stall');
    await dropAndReconnect(app.server);
    expect(requireVisiblePage(app)).toBe(oldView);

    const newView = requireMountedPage(app, 101);
    await runAndSettle(() => newView.postMessage(READY_MESSAGE));
    expect([...app.mountedPages]).toEqual([newView]);
    expect(newView).not.toBe(oldView);
  });

  it('repeats a reload that failed', async () => {
    const app = await renderPages();
    const oldView = requireVisiblePage(app);
    const removeFault = setPageFault(app.server, 101, 503);
    await dropAndReconnect(app.server);
    removeFault();
    await advanceTime(10_000);
    await advanceTime();

    expect(requireVisiblePage(app)).not.toBe(oldView);
  });

  it('shows a page that was pushed during the outage', async () => {
    const app = await renderPages();
    await runAndSettle(() => app.server.stop());
    app.server.pushVariable({ variableId: FAKE_VARIABLE_IDS.page, value: '104' });
    app.server.start();
    await advanceTime(1000);
    await advanceTime();

    expect(getMountedPageIds(app)).toEqual([104]);
  });

  it('has one view of the same page after 50 drops', async () => {
    const app = await renderPages();
    await tapPageLink(app, 102);
    for (let dropIndex = 0; dropIndex < 50; dropIndex++)
      await dropAndReconnect(app.server);

    expect(getMountedPageIds(app)).toEqual([102]);
  });

  it('keeps the last page while the secret is revoked', async () => {
    const app = await renderPages();
    const view = requireVisiblePage(app);
    app.server.secret = 'another-secret';
    await dropAndReconnect(app.server);
    await tapPageLink(app, 102);
    await advanceTime(60_000);

    expect(requireVisiblePage(app)).toBe(view);
  });
});

describe('web process', () => {
  it('remounts the same page at once when it is killed', async () => {
    const app = await renderPages();
    await pushPage(app, 104);
    const deadView = requireVisiblePage(app);
    await terminateWebProcess(deadView);

    expect(getMountedPageIds(app)).toEqual([104]);
    expect(requireVisiblePage(app)).not.toBe(deadView);
    expect(app.getEvents()[0]).toMatchObject({ code: 'pageCrashed', pageId: 104 });
  });

  it('waits 1, 2 and 4 seconds when it is killed repeatedly', async () => {
    const app = await renderPages();
    await terminateWebProcess(requireVisiblePage(app));

    for (const delayMs of [1000, 2000, 4000]) {
      await terminateWebProcess(requireVisiblePage(app));
      await advanceTime(delayMs - 1);
      expect(screen.getByText('Restarting the page')).toBeOnTheScreen();
      await advanceTime(1);
      await advanceTime();
      expect(app.getVisiblePageId()).toBe(101);
    }
  });

  it('remounts at once again after a stable period', async () => {
    const app = await renderPages();
    await terminateWebProcess(requireVisiblePage(app));
    await advanceTime(120_000);
    await terminateWebProcess(requireVisiblePage(app));

    expect(app.getVisiblePageId()).toBe(101);
  });

  it('counts the events of all views of one process as one crash', async () => {
    const app = await renderPages();
    await tapPageLink(app, 102);
    for (const page of [...app.mountedPages])
      await terminateWebProcess(page);

    expect(app.getVisiblePageId()).toBe(102);
    expect(app.getEvents()[0]).toMatchObject({ code: 'pageCrashed', count: 1 });
  });

  it('remounts a page that stops answering', async () => {
    const app = await renderPages();
    const hungView = requireVisiblePage(app);
    hungView.isUnresponsive = true;
    await advanceTime(30_000);
    await advanceTime();

    expect(requireVisiblePage(app)).not.toBe(hungView);
    expect(app.getEvents()[0]).toMatchObject({ code: 'pageUnresponsive', pageId: 101 });
  });

  it('keeps a page that answers', async () => {
    const app = await renderPages();
    const view = requireVisiblePage(app);
    await advanceTime(120_000);

    expect(requireVisiblePage(app)).toBe(view);
  });

  it('does not take a page in the background for a hung one', async () => {
    const app = await renderPages();
    const view = requireVisiblePage(app);
    view.isUnresponsive = true;
    await advanceTime(15_000);
    await runAndSettle(() => app.device.setActive(false));
    await advanceTime(60_000);
    view.isUnresponsive = false;
    await runAndSettle(() => app.device.setActive(true));
    await advanceTime(30_000);

    expect(app.getEventCodes()).not.toContain('pageUnresponsive');
  });
});
