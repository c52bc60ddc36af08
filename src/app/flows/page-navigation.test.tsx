import { screen } from '@testing-library/react-native';
import { FAKE_SERVER, FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { getMountedPageIds, getPageLink, postFromVisiblePage, pushPage, READY_MESSAGE, renderPages, requireMountedPage, requireVisiblePage, setPageFault, tapPageLink } from '../../../dev/testing/page-actions';
import { advanceTime, openSettings, pressButton, runAndSettle, touchScreen } from '../../../dev/testing/render-app';

const CAMERA_URL = 'http://camera.test/porch?quality=high';

describe('page links', () => {
  it('stays on the current page for a link to a page that is not allowed', async () => {
    const app = await renderPages();
    await tapPageLink(app, 103);

    expect(getMountedPageIds(app)).toEqual([101]);
    expect(app.getEvents()[0]).toMatchObject({ code: 'pageLinkBlocked', pageId: 103 });
  });

  it('loads an allowed page', async () => {
    const app = await renderPages();
    await tapPageLink(app, 102);

    expect(app.getVisiblePageId()).toBe(102);
  });

  it('keeps the current page on top until the next one is ready', async () => {
    const app = await renderPages();
    setPageFault(app.server, 102, 'stall');
    await tapPageLink(app, 102);
    expect(app.getVisiblePageId()).toBe(101);

    await runAndSettle(() => requireMountedPage(app, 102).postMessage(READY_MESSAGE));
    expect(app.getVisiblePageId()).toBe(102);
  });

  it('continues one load when its link is tapped twice', async () => {
    const app = await renderPages();
    setPageFault(app.server, 102, 'stall');
    await tapPageLink(app, 102);
    const loadingPage = requireMountedPage(app, 102);

    await tapPageLink(app, 102);

    expect(requireMountedPage(app, 102)).toBe(loadingPage);
  });

  it('does not repeat a link that failed', async () => {
    const app = await renderPages();
    const removeFault = setPageFault(app.server, 102, 503);
    await tapPageLink(app, 102);
    removeFault();
    await advanceTime(30_000);

    expect(getMountedPageIds(app)).toEqual([101]);
  });

  it('replaces the view of a page that reloads itself', async () => {
    const app = await renderPages();
    const firstView = requireVisiblePage(app);
    await tapPageLink(app, 101);

    expect(getMountedPageIds(app)).toEqual([101]);
    expect(requireVisiblePage(app)).not.toBe(firstView);
  });

  it('lets a push finish when the visible page reloads itself meanwhile', async () => {
    const app = await renderPages();
    setPageFault(app.server, 104, 'stall');
    await pushPage(app, 104);
    await tapPageLink(app, 101);
    await runAndSettle(() => requireMountedPage(app, 104).postMessage(READY_MESSAGE));

    expect(app.getVisiblePageId()).toBe(104);
  });

  it('logs a blocked URL without its credentials and query', async () => {
    const app = await renderPages();
    await postFromVisiblePage(app, { type: 'navigate', url: `http://owner:password@indigo.test:8176/index.html?api-key=${FAKE_SERVER.secret}` });

    expect(app.getEvents()[0]).toMatchObject({ code: 'linkBlocked', value: 'http://indigo.test:8176/index.html' });
  });
});

describe('external links', () => {
  it('opens a camera page in the frame box and stays on the page', async () => {
    const app = await renderPages();
    await postFromVisiblePage(app, { type: 'navigate', url: CAMERA_URL });

    expect(requireVisiblePage(app).getCommands('openFrame')).toEqual([{ type: 'openFrame', url: CAMERA_URL }]);
    expect(getMountedPageIds(app)).toEqual([101]);
  });

  it('opens no frame for a URL that holds the secret', async () => {
    const app = await renderPages();
    await postFromVisiblePage(app, { type: 'navigate', url: `${CAMERA_URL}&key=${FAKE_SERVER.secret}` });

    expect(requireVisiblePage(app).getCommands('openFrame')).toEqual([]);
  });

  it('logs a link for which the page has no frame box', async () => {
    const app = await renderPages();
    await postFromVisiblePage(app, { type: 'frameBoxMissing', url: CAMERA_URL });

    expect(app.getEvents()[0]).toMatchObject({ code: 'frameBoxMissing', pageId: 101, value: 'http://camera.test/porch' });
  });
});

describe('pushed pages', () => {
  it('blocks a link to a pushed page after it has been left', async () => {
    const app = await renderPages();
    await pushPage(app, 104);
    await tapPageLink(app, 101);
    await tapPageLink(app, 104);

    expect(app.getVisiblePageId()).toBe(101);
  });

  it('does not reload the visible page when the server pushes it', async () => {
    const app = await renderPages();
    const view = requireVisiblePage(app);
    await pushPage(app, 101);

    expect([...app.mountedPages]).toEqual([view]);
  });

  it('clears the page variable when a tap replaces a push that has not loaded', async () => {
    const app = await renderPages();
    setPageFault(app.server, 104, 'stall');
    await pushPage(app, 104);
    await tapPageLink(app, 102);

    expect(app.server.variableWrites).toEqual([{ variableId: FAKE_VARIABLE_IDS.page, value: '' }]);
  });

  it('keeps the page variable while the pushed page reloads itself', async () => {
    const app = await renderPages();
    await pushPage(app, 104);
    await tapPageLink(app, 104);

    expect(app.getVisiblePageId()).toBe(104);
    expect(app.server.variableWrites).toEqual([]);
  });

  it('defers a push while the owner adjusts the page', async () => {
    const app = await renderPages();
    await openSettings('Display');
    await pressButton('Adjust on the page');
    await pushPage(app, 104);
    expect(getMountedPageIds(app)).toEqual([101]);

    await pressButton('Cancel');
    expect(app.getVisiblePageId()).toBe(104);
  });
});

describe('back', () => {
  it('returns through the previous pages in order', async () => {
    const app = await renderPages();
    await tapPageLink(app, 102);
    await tapPageLink(app, 105);

    await postFromVisiblePage(app, { type: 'back' });
    expect(app.getVisiblePageId()).toBe(102);
    await postFromVisiblePage(app, { type: 'back' });
    expect(app.getVisiblePageId()).toBe(101);
  });

  it('skips a pushed page that is not allowed', async () => {
    const app = await renderPages();
    await tapPageLink(app, 102);
    await pushPage(app, 104);
    await tapPageLink(app, 105);
    await postFromVisiblePage(app, { type: 'back' });

    expect(app.getVisiblePageId()).toBe(102);
  });

  it('goes to the default page when there is no previous page', async () => {
    const app = await renderPages({ runtime: { currentPageId: 102 } });
    await postFromVisiblePage(app, { type: 'back' });

    expect(app.getVisiblePageId()).toBe(101);
  });
});

describe('relaunch', () => {
  it('resumes the current page', async () => {
    const app = await renderPages();
    await tapPageLink(app, 102);

    expect((await app.relaunch()).getVisiblePageId()).toBe(102);
  });

  it('resumes a pushed page that is not allowed', async () => {
    const app = await renderPages();
    await pushPage(app, 104);

    expect((await app.relaunch()).getVisiblePageId()).toBe(104);
  });

  it.each([404, 500])('shows the default page when the current one answers %i', async (status) => {
    const app = await renderPages();
    await tapPageLink(app, 102);
    const relaunchedApp = await app.relaunch(() => setPageFault(app.server, 102, status));

    expect(relaunchedApp.getVisiblePageId()).toBe(101);
  });

  it('does not resume a page that is no longer allowed', async () => {
    const app = await renderPages({ runtime: { currentPageId: 103 } });

    expect(getMountedPageIds(app)).toEqual([101]);
  });
});

describe('idle return', () => {
  async function renderOnLivingRoom(idleReturnSeconds: number | null = 60) {
    const app = await renderPages({ settings: { pages: { idleReturnSeconds } } });
    await tapPageLink(app, 102);
    return app;
  }

  it('returns to the default page after the idle time', async () => {
    const app = await renderOnLivingRoom();
    await advanceTime(59_999);
    expect(app.getVisiblePageId()).toBe(102);

    await advanceTime(1);
    expect(app.getVisiblePageId()).toBe(101);
  });

  it('stays on the page while it is off', async () => {
    const app = await renderOnLivingRoom(null);
    await advanceTime(3_600_000);

    expect(app.getVisiblePageId()).toBe(102);
  });

  it('restarts on a touch', async () => {
    const app = await renderOnLivingRoom();
    await advanceTime(50_000);
    await touchScreen();
    await advanceTime(50_000);

    expect(app.getVisiblePageId()).toBe(102);
  });

  it('restarts on a push of the visible page', async () => {
    const app = await renderOnLivingRoom();
    await advanceTime(50_000);
    await pushPage(app, 102);
    await advanceTime(50_000);

    expect(app.getVisiblePageId()).toBe(102);
  });

  it('does not run behind Settings', async () => {
    const app = await renderOnLivingRoom();
    await openSettings();
    await advanceTime(120_000);

    expect(screen.getByRole('button', { name: 'Back to kiosk' })).toBeOnTheScreen();
    expect(app.getVisiblePageId()).toBe(102);
  });

  it('closes live video on the default page without reloading it', async () => {
    const app = await renderPages({ settings: { pages: { idleReturnSeconds: 60 } } });
    const view = requireVisiblePage(app);
    await postFromVisiblePage(app, { type: 'navigate', url: CAMERA_URL });
    await advanceTime(60_000);

    expect(view.getCommands('closeFrame')).toHaveLength(1);
    expect(requireVisiblePage(app)).toBe(view);
  });

  it('clears the page variable when it leaves the pushed page', async () => {
    const app = await renderOnLivingRoom();
    await pushPage(app, 104);
    await advanceTime(60_000);

    expect(app.server.variableWrites).toEqual([{ variableId: FAKE_VARIABLE_IDS.page, value: '' }]);
  });
});

describe('messages from hidden views', () => {
  it('follows no link of a retained page', async () => {
    const app = await renderPages();
    await tapPageLink(app, 102);
    await runAndSettle(() => requireMountedPage(app, 101).postMessage({ type: 'navigate', url: getPageLink(105) }));

    expect(getMountedPageIds(app)).toEqual([101, 102]);
  });

  it('ignores "back" from a retained page', async () => {
    const app = await renderPages();
    await tapPageLink(app, 102);
    await runAndSettle(() => requireMountedPage(app, 101).postMessage({ type: 'back' }));

    expect(app.getVisiblePageId()).toBe(102);
  });
});
