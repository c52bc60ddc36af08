import type { TestSetup } from '../../../dev/testing/test-context';
import type { PageView } from './views/reduce-page-views';
import type { PageMessage } from '@/lib/page-bridge/page-messages';
import { createCommandScript } from '@/lib/page-bridge/page-injection';
import { saveServerConnection } from '@/stores/credentials';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { createTestContext } from '../../../dev/testing/test-context';
import { createPagesController } from './pages-controller';
import { readSnapshotMetadata } from './snapshot/snapshot-storage';

const SIZE = { width: 1024, height: 704 };

/** Starts the controller on page 101, with page 102 allowed. The test simulates the web views. */
async function startPages(settings?: TestSetup['settings']) {
  const context = await createTestContext({ settings: { pages: { allowedPageIds: [102] }, ...settings } });
  const controller = createPagesController(context);
  const { pageViews, viewEvents, loader } = controller;
  const stopController = controller.start();
  const disableLoading = loader.enableLoading();

  function postMessage(view: PageView | undefined, message: PageMessage): void {
    viewEvents.handleMessage(view?.key ?? '', JSON.stringify({ token: view?.key, message }));
  }

  /** Returns the mock that receives the scripts for `view`. */
  function attachWebView(view: PageView | undefined) {
    const injectJavaScript = jest.fn<void, [string]>();
    pageViews.attachHandle(view?.key ?? '', { injectJavaScript });
    return injectJavaScript;
  }

  const finishLoad = () => postMessage(pageViews.getLoadingView(), { type: 'ready', detectedSize: SIZE });
  finishLoad();
  const getViews = () => pageViews.store.getState().views;
  return { ...context, controller, pageViews, postMessage, attachWebView, finishLoad, getViews, stopController, disableLoading };
}

beforeEach(() => jest.useFakeTimers());

describe('session.visiblePage', () => {
  it('follows the visible page and its size', async () => {
    const { stores, pageViews, postMessage } = await startPages();
    expect(stores.session.getState().visiblePage).toEqual({ pageId: 101, detectedSize: SIZE });

    postMessage(pageViews.getVisibleView(), { type: 'sizeChanged', detectedSize: { width: 414, height: 844 } });
    expect(stores.session.getState().visiblePage?.detectedSize).toEqual({ width: 414, height: 844 });
  });

  it('is null while the page layer is unmounted', async () => {
    const { stores, disableLoading } = await startPages();
    disableLoading();

    expect(stores.session.getState().visiblePage).toBeNull();
  });
});

describe('remounting the page layer', () => {
  it('loads the current page again', async () => {
    const { controller, pageViews, finishLoad, disableLoading } = await startPages();
    controller.showPushedPage(104);
    finishLoad();
    disableLoading();
    controller.loader.enableLoading();

    expect(pageViews.getLoadingView()?.pageId).toBe(104);
  });

  it('loads a page that was pushed meanwhile', async () => {
    const { controller, getViews, disableLoading } = await startPages();
    disableLoading();
    controller.showPushedPage(104);
    expect(getViews()).toEqual([]);

    controller.loader.enableLoading();
    expect(getViews()).toMatchObject([{ pageId: 104, status: 'loading' }]);
  });

  it('leaves no timer and no device listener after the controller stops', async () => {
    const { controller, device, disableLoading, stopController } = await startPages({ pages: { idleReturnSeconds: 60 } });
    controller.showPushedPage(104);
    stopController();
    disableLoading();

    expect(jest.getTimerCount()).toBe(0);
    expect(device.getListenerCount()).toBe(0);
  });
});

describe('configuration', () => {
  const RECTANGLE = { x: 10, y: 20, width: 320, height: 180 };
  const LAYOUT_DRAFT = { width: null, height: null, fitMode: 'fill', scale: 2, offsetX: 5, offsetY: 6 } as const;
  type Stores = Awaited<ReturnType<typeof startPages>>['stores'];

  it.each<[string, (stores: Stores) => void, string]>([
    ['the display settings', stores => stores.updateSettings('display', { scale: 1.5 }), '"scale":1.5'],
    ['the layout draft', stores => stores.session.setState({ layoutDraft: LAYOUT_DRAFT }), `"layout":${JSON.stringify(LAYOUT_DRAFT)}`],
    ['the press feedback', stores => stores.updateSettings('pressFeedback', { defaultAnimation: 'flash' }), '"defaultAnimation":"flash"'],
    ['the frame box', stores => stores.updateSettings('display', { frameBoxes: [{ pageId: 101, rectangle: RECTANGLE }] }), `"frameBox":${JSON.stringify(RECTANGLE)}`],
    ['the size in the page feed', stores => stores.runtime.setState({ knownPages: { 101: { name: 'Hallway', size: SIZE } } }), `"feedSize":${JSON.stringify(SIZE)}`],
  ])('sends a change of %s to the page', async (_description, changeStores, expectedText) => {
    const { stores, pageViews, attachWebView } = await startPages();
    const injectJavaScript = attachWebView(pageViews.getVisibleView());
    changeStores(stores);

    expect(injectJavaScript.mock.calls).toEqual([[expect.stringContaining(expectedText)]]);
  });

  it('sends nothing for the frame box of another page', async () => {
    const { stores, pageViews, attachWebView } = await startPages();
    const injectJavaScript = attachWebView(pageViews.getVisibleView());
    stores.updateSettings('display', { frameBoxes: [{ pageId: 102, rectangle: RECTANGLE }] });

    expect(injectJavaScript).not.toHaveBeenCalled();
  });

  it('keeps a retained page configured', async () => {
    const { stores, controller, pageViews, attachWebView, finishLoad } = await startPages();
    const injectJavaScript = attachWebView(pageViews.getVisibleView());
    controller.showPushedPage(102);
    finishLoad();
    stores.updateSettings('display', { scale: 1.5 });

    expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('"scale":1.5'));
  });

  it('sends a change during a load when the page is ready', async () => {
    const { stores, controller, pageViews, attachWebView, finishLoad } = await startPages();
    controller.showPushedPage(102);
    const injectJavaScript = attachWebView(pageViews.getLoadingView());
    stores.updateSettings('display', { scale: 1.5 });
    expect(injectJavaScript).not.toHaveBeenCalled();

    finishLoad();
    expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('"scale":1.5'));
  });
});

describe('bridge', () => {
  it('sends commands to the visible page', async () => {
    const { controller, pageViews, attachWebView } = await startPages();
    const injectJavaScript = attachWebView(pageViews.getVisibleView());
    controller.showPushedPage(102);
    controller.bridge.sendCommand({ type: 'closeFrame' });

    expect(injectJavaScript).toHaveBeenCalledWith(createCommandScript({ type: 'closeFrame' }));
  });

  it('carries the messages of the visible page only', async () => {
    const { controller, pageViews, postMessage } = await startPages();
    const listener = jest.fn();
    controller.bridge.onMessage(listener);
    controller.showPushedPage(102);
    postMessage(pageViews.getLoadingView(), { type: 'frameOpened' });
    postMessage(pageViews.getVisibleView(), { type: 'elementPicked', element: null });

    expect(listener.mock.calls).toEqual([[{ type: 'elementPicked', element: null }]]);
  });
});

describe('changed settings', () => {
  it('reloads with a new secret beneath the visible page', async () => {
    const pages = await startPages();
    await saveServerConnection(pages, { server: pages.stores.settings.getState().server }, 'new-secret');

    expect(pages.getViews()).toMatchObject([{ status: 'visible' }, { status: 'loading', pageId: 101, load: { access: { secret: 'new-secret' } } }]);
  });

  it('drops every page of the previous server and loads the new default page', async () => {
    const pages = await startPages();
    pages.controller.showPushedPage(104);
    pages.finishLoad();
    await saveServerConnection(pages, { server: { ...DEFAULT_SETTINGS.server, host: 'other.test', defaultPageId: 7 } }, 'other-secret');

    expect(pages.getViews()).toMatchObject([{ status: 'loading', pageId: 7, load: { access: { origin: 'http://other.test:8176', secret: 'other-secret' } } }]);
  });

  it('drops a retained page that is removed from the allowlist, although it was pushed', async () => {
    const { stores, controller, finishLoad, getViews } = await startPages();
    controller.showPushedPage(102);
    finishLoad();
    controller.showPushedPage(101);
    stores.updateSettings('pages', { allowedPageIds: [] });

    expect(getViews()).toMatchObject([{ pageId: 101 }]);
  });

  it('retains no page on a reflector', async () => {
    const { controller, finishLoad, getViews } = await startPages({ server: { host: 'home.indigodomo.net', port: 443, useHttps: true } });
    controller.showPushedPage(102);
    finishLoad();

    expect(getViews()).toMatchObject([{ pageId: 102 }]);
  });

  it.each<[string, (pages: Awaited<ReturnType<typeof startPages>>) => void]>([
    ['the server changes', ({ stores }) => stores.updateSettings('server', { port: 8177 })],
    ['the app is reset', ({ stores }) => stores.settings.setState(DEFAULT_SETTINGS)],
  ])('deletes the snapshot when %s', async (_description, changeSettings) => {
    const pages = await startPages();
    pages.postMessage(pages.pageViews.getVisibleView(), { type: 'snapshot', html: '<html>Hallway</html>', detectedSize: SIZE });
    expect(readSnapshotMetadata(pages.platform.storage)).not.toBeNull();

    changeSettings(pages);
    expect([...pages.device.state.storedValues.keys()].filter(key => key.startsWith('snapshot'))).toEqual([]);
  });
});
