import { screen } from '@testing-library/react-native';
import {
  getMountedPageIds,
  getPageLink,
  pushPage,
  renderPages,
  requireMountedPage,
  requireVisiblePage,
  setPageFault,
  tapPageLink,
} from '../../../dev/testing/page-actions';
import { advanceTime, runAndSettle } from '../../../dev/testing/render-app';

async function renderWithRetainedDefaultPage() {
  const app = await renderPages();
  await tapPageLink(app, 102);
  return app;
}

describe('retained pages', () => {
  it('reveals a retained page without a request and without rendering its web view again', async () => {
    const app = await renderWithRetainedDefaultPage();
    const retainedPage = requireMountedPage(app, 101);
    const { props } = retainedPage;
    const requestCount = app.server.requests.length;
    await pushPage(app, 101);

    expect(requireVisiblePage(app)).toBe(retainedPage);
    expect(retainedPage.props).toBe(props);
    expect(app.server.requests).toHaveLength(requestCount);
  });

  it('stacks a hidden view beneath, untouchable and hidden from screen readers', async () => {
    await renderWithRetainedDefaultPage();

    expect(screen.queryByTestId('hidden-page-view')).toBeNull();
    expect(screen.getByTestId('hidden-page-view', { includeHiddenElements: true })).toHaveStyle({ zIndex: 0, pointerEvents: 'none' });
    expect(screen.getByTestId('visible-page-view')).toHaveStyle({ zIndex: 1, pointerEvents: 'auto' });
  });

  it('suspends a page when it is covered and resumes it when it is revealed', async () => {
    const app = await renderWithRetainedDefaultPage();
    await tapPageLink(app, 101);

    expect(requireVisiblePage(app).getCommands('setRetained')).toEqual([
      { type: 'setRetained', isRetained: true },
      { type: 'setRetained', isRetained: false },
    ]);
  });

  it('keeps the default page and the last pushed page', async () => {
    const app = await renderWithRetainedDefaultPage();
    await pushPage(app, 104);
    await tapPageLink(app, 105);

    expect(getMountedPageIds(app)).toEqual([101, 104, 105]);
  });

  it('drops hidden views on a memory warning', async () => {
    const app = await renderWithRetainedDefaultPage();
    await runAndSettle(() => app.device.emitMemoryWarning());

    expect(getMountedPageIds(app)).toEqual([102]);
  });

  it('drops hidden views when a load stalls', async () => {
    const app = await renderWithRetainedDefaultPage();
    setPageFault(app.server, 105, 'stall');
    await tapPageLink(app, 105);
    await advanceTime(5000);

    expect(getMountedPageIds(app)).toEqual([102, 105]);
  });

  it('drops hidden views when the connection drops', async () => {
    const app = await renderWithRetainedDefaultPage();
    await runAndSettle(() => app.server.stop());

    expect(getMountedPageIds(app)).toEqual([102]);
  });

  it('drops a hidden page that cannot close its stream', async () => {
    const app = await renderWithRetainedDefaultPage();
    await runAndSettle(() => [...app.mountedPages].forEach(page => page.postMessage({ type: 'retentionFailed' })));

    expect(getMountedPageIds(app)).toEqual([102]);
    expect(app.getVisiblePageId()).toBe(102);
  });

  it('drops a hidden page that stays current by reloading itself', async () => {
    const app = await renderWithRetainedDefaultPage();
    await runAndSettle(() => requireMountedPage(app, 101).postMessage({ type: 'navigate', url: getPageLink(101) }));

    expect(getMountedPageIds(app)).toEqual([102]);
  });
});
