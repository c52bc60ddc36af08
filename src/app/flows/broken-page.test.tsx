import {
  getMountedPageIds,
  pushPage,
  renderPages,
  requireMountedPage,
  requireVisiblePage,
  setPageFault,
  tapPageLink,
  terminateWebProcess,
} from '../../../dev/testing/page-actions';
import { advanceTime, runAndSettle } from '../../../dev/testing/render-app';

const STEP_MS = 5000;
const CAMERA_PAGE_ID = 104;

/** React mounts a web view only between steps, so one long step would skip the attempts. */
async function advanceTwoMinutes(onStep = async () => {}): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < 120_000; elapsedMs += STEP_MS) {
    await onStep();
    await advanceTime(STEP_MS);
  }
}

describe('one failing page on a working server', () => {
  it.each(['stall', 400, 503] as const)('falls back to the default page when it is resumed and fails with %s', async (fault) => {
    const firstApp = await renderPages();
    await tapPageLink(firstApp, 102);

    const app = await firstApp.relaunch(() => setPageFault(firstApp.server, 102, fault));
    await advanceTwoMinutes();

    expect(app.getVisiblePageId()).toBe(101);
  });

  it('falls back to the previous page when its load keeps killing the web process', async () => {
    const app = await renderPages();
    setPageFault(app.server, CAMERA_PAGE_ID, 'stall');
    await pushPage(app, CAMERA_PAGE_ID);

    await advanceTwoMinutes(async () => {
      if (getMountedPageIds(app).includes(CAMERA_PAGE_ID))
        await terminateWebProcess(requireMountedPage(app, CAMERA_PAGE_ID));
    });

    expect(app.getVisiblePageId()).toBe(101);
  });

  it('does not stop the visible page from reloading after a server restart', async () => {
    const app = await renderPages();
    setPageFault(app.server, CAMERA_PAGE_ID, 'stall');
    await pushPage(app, CAMERA_PAGE_ID);
    const { token } = requireVisiblePage(app).scriptOptions;

    await runAndSettle(() => app.server.dropConnections());
    await advanceTwoMinutes();

    expect(requireVisiblePage(app).scriptOptions.token).not.toBe(token);
  });
});

describe('the next ring shows the camera', () => {
  it('after its page failed three times', async () => {
    const app = await renderPages();
    const removeFault = setPageFault(app.server, CAMERA_PAGE_ID, 500);
    await pushPage(app, CAMERA_PAGE_ID);
    await advanceTwoMinutes();
    removeFault();

    await pushPage(app, CAMERA_PAGE_ID);

    expect(app.getVisiblePageId()).toBe(CAMERA_PAGE_ID);
  });

  it('after its page could not be resumed', async () => {
    const firstApp = await renderPages();
    await pushPage(firstApp, CAMERA_PAGE_ID);
    const removeFault = setPageFault(firstApp.server, CAMERA_PAGE_ID, 500);
    const app = await firstApp.relaunch();
    await advanceTime(STEP_MS);
    removeFault();

    await pushPage(app, CAMERA_PAGE_ID);

    expect(app.getVisiblePageId()).toBe(CAMERA_PAGE_ID);
  });
});

it('resumes a push that was loading when the app ended', async () => {
  const firstApp = await renderPages();
  const removeFault = setPageFault(firstApp.server, CAMERA_PAGE_ID, 'stall');
  await pushPage(firstApp, CAMERA_PAGE_ID);

  const app = await firstApp.relaunch(removeFault);

  expect(app.getVisiblePageId()).toBe(CAMERA_PAGE_ID);
});

it('clears a push of the default page at the idle return', async () => {
  const app = await renderPages({ settings: { pages: { idleReturnSeconds: 60 } } });
  await pushPage(app, 101);

  await advanceTime(60_000);

  expect(app.server.variableWrites).toMatchObject([{ value: '' }]);
});
