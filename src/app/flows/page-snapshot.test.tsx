import type { TestApp } from '../../../dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { FAKE_SERVER } from '../../../dev/fakes/fake-indigo';
import { postFromVisiblePage, pushPage, renderPages, requireVisiblePage, tapPageLink, terminateWebProcess } from '../../../dev/testing/page-actions';
import { advanceTime, runAndSettle } from '../../../dev/testing/render-app';

const PAGE_TEXT = 'Ceiling light is on';

function postSnapshot(app: TestApp, bodyText = PAGE_TEXT): Promise<void> {
  return postFromVisiblePage(app, { type: 'snapshot', html: `<html><head></head><body>${bodyText}</body></html>`, detectedSize: { width: 640, height: 320 } });
}

function relaunchOffline(app: TestApp): Promise<TestApp> {
  return app.relaunch(() => app.server.stop());
}

async function renderOfflineSnapshot() {
  const onlineApp = await renderPages();
  await postSnapshot(onlineApp);
  const app = await relaunchOffline(onlineApp);
  const [snapshotPage] = app.mountedPages;
  if (!snapshotPage)
    throw new Error('The snapshot has no web view.');
  return { app, snapshotPage };
}

function getStoredText(app: TestApp): string {
  return [...app.device.state.storedValues.values()].join();
}

describe('saving', () => {
  it('captures the page shortly after it appears', async () => {
    const app = await renderPages();
    await advanceTime(2000);

    expect(requireVisiblePage(app).getCommands('captureSnapshot')).toHaveLength(1);
  });

  it('captures again only after ten minutes, also across a relaunch', async () => {
    const firstApp = await renderPages();
    await postSnapshot(firstApp);
    const app = await firstApp.relaunch();
    await advanceTime(599_000);
    expect(requireVisiblePage(app).getCommands('captureSnapshot')).toHaveLength(0);

    await advanceTime(60_000);
    expect(requireVisiblePage(app).getCommands('captureSnapshot')).toHaveLength(1);
  });

  it('captures a pushed page outside the allowlist only after it has stayed for ten minutes', async () => {
    const app = await renderPages();
    await pushPage(app, 104);

    await advanceTime(599_999);
    expect(requireVisiblePage(app).getCommands('captureSnapshot')).toHaveLength(0);

    await advanceTime(1);
    expect(requireVisiblePage(app).getCommands('captureSnapshot')).toHaveLength(1);
  });

  it('does not write a second snapshot within ten minutes', async () => {
    const app = await renderPages();
    await postSnapshot(app);
    await postSnapshot(app, 'Ceiling light is off');

    expect(getStoredText(app)).toContain(PAGE_TEXT);
  });

  it('captures nothing during an outage', async () => {
    const app = await renderPages();
    await runAndSettle(() => app.server.stop());
    await advanceTime(120_000);

    expect(requireVisiblePage(app).getCommands('captureSnapshot')).toHaveLength(0);
  });

  it('does not take image data for the secret', async () => {
    const app = await renderPages();
    const credential = { origin: FAKE_SERVER.origin, secret: '1234' };
    const relaunchedApp = await app.relaunch(() => {
      app.server.secret = credential.secret;
      app.device.state.secureValues.set('credential', JSON.stringify(credential));
    });
    await postSnapshot(relaunchedApp, `${PAGE_TEXT}<img src="data:image/png;base64,AA1234AA">`);

    expect(getStoredText(relaunchedApp)).toContain(PAGE_TEXT);
  });

  it.each([
    ['holds the secret', `${PAGE_TEXT} ${FAKE_SERVER.secret}`],
    ['has more than 5 MB in UTF-8', `${PAGE_TEXT} ${'ü'.repeat(2_500_000)}`],
  ])('refuses a snapshot that %s', async (_description, bodyText) => {
    const app = await renderPages();
    await postSnapshot(app, bodyText);

    expect(getStoredText(app).includes(PAGE_TEXT)).toBe(false);
    expect(app.getEvents()[0]).toMatchObject({ code: 'snapshotFailed', pageId: 101 });
  });
});

describe('launch with no server', () => {
  it('shows the last page, marked as offline with its time', async () => {
    const { snapshotPage } = await renderOfflineSnapshot();

    expect(snapshotPage.props.source).toEqual({ html: expect.stringContaining(PAGE_TEXT) });
    expect(screen.getByText('Offline · as of 12:00')).toBeOnTheScreen();
  });

  it('adds the date to a snapshot from an earlier day', async () => {
    const app = await renderPages();
    await postSnapshot(app);
    jest.setSystemTime(new Date(2030, 0, 17, 9, 0));
    await relaunchOffline(app);

    expect(screen.getByText('Offline · as of Jan 15, 12:00')).toBeOnTheScreen();
  });

  it('runs no script and takes no touch', async () => {
    const { snapshotPage } = await renderOfflineSnapshot();

    expect(snapshotPage.props.javaScriptEnabled).toBe(false);
    expect(screen.getByTestId('page-snapshot', { includeHiddenElements: true })).toHaveStyle({ pointerEvents: 'none' });
  });

  it('applies the display settings', async () => {
    const onlineApp = await renderPages({ settings: { display: { fitMode: 'none', scale: 1.5 } } });
    await postSnapshot(onlineApp);
    const [snapshotPage] = (await relaunchOffline(onlineApp)).mountedPages;

    expect(snapshotPage?.props.source).toEqual({ html: expect.stringContaining('scale(1.5)') });
  });

  it('keeps the same snapshot view through failed attempts', async () => {
    const { app, snapshotPage } = await renderOfflineSnapshot();
    await advanceTime(10_000);
    await advanceTime(10_000);

    expect(app.mountedPages).toContain(snapshotPage);
  });

  it('is replaced by the live page without a touch', async () => {
    const { app } = await renderOfflineSnapshot();
    app.server.start();
    await advanceTime(10_000);

    expect(app.getVisiblePageId()).toBe(101);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  it('waits for the server when the snapshot’s web process is killed', async () => {
    const { snapshotPage } = await renderOfflineSnapshot();
    await terminateWebProcess(snapshotPage);

    expect(screen.getByText('Waiting for server')).toBeOnTheScreen();
  });

  it('does not show a pushed page that is no longer permitted', async () => {
    const app = await renderPages();
    await pushPage(app, 104);
    await postSnapshot(app);
    await tapPageLink(app, 101);
    await relaunchOffline(app);

    expect(screen.getByText('Waiting for server')).toBeOnTheScreen();
  });

  it('appears after five seconds when the server is silent', async () => {
    const onlineApp = await renderPages();
    await postSnapshot(onlineApp);
    await onlineApp.relaunch(() => onlineApp.server.mode = 'silent');

    await advanceTime(5000);

    expect(screen.getByTestId('page-snapshot', { includeHiddenElements: true })).toBeTruthy();
  });

  it('does not hide that the default page was deleted', async () => {
    const app = await renderPages();
    await postSnapshot(app);
    await app.relaunch(() => app.server.pages.delete(101));

    expect(screen.getByText('Default page not found')).toBeOnTheScreen();
  });
});
