import type { TestApp } from '../../../dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import NativeWebViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { FAKE_SERVER } from '../../../dev/fakes/fake-indigo';
import { getMountedPageIds, getPageLink, postFromVisiblePage, READY_MESSAGE, renderPages, requireMountedPage, requireVisiblePage, setPageFault, tapPageLink } from '../../../dev/testing/page-actions';
import { openSettings, runAndSettle } from '../../../dev/testing/render-app';

const { origin, secret } = FAKE_SERVER;
const isIos = Platform.OS === 'ios';
/** Android omits the field. */
const TOP_FRAME = isIos ? true : undefined;

type WrapperId = 'visible-page-view' | 'hidden-page-view';

/** Returns the props that react-native-webview's JS layer passes to its native component. */
function getNativeProps(wrapperId: WrapperId = 'visible-page-view') {
  const wrapper = screen.getByTestId(wrapperId, { includeHiddenElements: true });
  return wrapper.find(node => typeof node.type === 'string' && 'messagingEnabled' in node.props).props;
}

/** Asks as the native view does, and returns the answer that it has received when the call returns. */
async function requestNativeLoad(url: string, isTopFrame = TOP_FRAME, wrapperId?: WrapperId): Promise<boolean | undefined> {
  const answerNativeView = jest.mocked(NativeWebViewModule.shouldStartLoadWithLockIdentifier).mockClear();
  const { onShouldStartLoadWithRequest } = getNativeProps(wrapperId);
  let answer: boolean | undefined;
  await runAndSettle(() => {
    onShouldStartLoadWithRequest({ nativeEvent: { url, isTopFrame, lockIdentifier: 1 } });
    answer = answerNativeView.mock.calls[0]?.[0];
  });
  return answer;
}

async function renderWithLoadingPage(): Promise<TestApp> {
  const app = await renderPages();
  setPageFault(app.server, 102, 'stall');
  await tapPageLink(app, 102);
  return app;
}

describe('props', () => {
  it('sends the secret in the header and the URL', async () => {
    const app = await renderPages();

    expect(requireVisiblePage(app).props.source).toEqual({ uri: `${getPageLink(101)}&api-key=${secret}`, headers: { Authorization: `Bearer ${secret}` } });
  });

  it.each(['basicAuthCredential', 'incognito', 'injectedJavaScriptObject'])('does not use %s', async (propName) => {
    await renderPages();

    expect(getNativeProps()[propName]).toBeUndefined();
  });

  it('passes one script, without the secret, in both injection props', async () => {
    await renderPages();
    const { injectedJavaScript, injectedJavaScriptBeforeContentLoaded } = getNativeProps();

    expect(injectedJavaScript).toContain('installPageScript');
    expect(injectedJavaScript).toBe(injectedJavaScriptBeforeContentLoaded);
    expect(injectedJavaScript).not.toContain(secret);
  });

  it('injects the script again when Android commits the document', async () => {
    const app = await renderWithLoadingPage();
    await runAndSettle(() => getNativeProps('hidden-page-view').onLoadingStart({ nativeEvent: { url: getPageLink(102) } }));

    expect(requireMountedPage(app, 102).installCount).toBe(isIos ? 0 : 1);
  });

  it('passes the settings to the script as JSON', async () => {
    const overrides = [{ elementId: '`alert(1)`"\\</script>', animation: 'flash' as const, soundId: null }];
    const app = await renderPages({ settings: { pressFeedback: { overrides } } });

    expect(requireVisiblePage(app).scriptOptions.configuration.pressFeedback.overrides).toEqual(overrides);
  });

  it('offers no preview, selection menu, download or media capture', async () => {
    await renderPages();

    expect(getNativeProps()).toMatchObject({
      allowsLinkPreview: false,
      textInteractionEnabled: false,
      dataDetectorTypes: ['none'],
      onFileDownload: expect.any(Function),
      mediaCapturePermissionGrantType: 'deny',
    });
    expect(getNativeProps().menuItems).toEqual(isIos ? undefined : []);
  });

  it('plays media inline without a tap, and nowhere else', async () => {
    await renderPages();

    expect(getNativeProps()).toMatchObject({
      mediaPlaybackRequiresUserAction: false,
      allowsInlineMediaPlayback: true,
      allowsPictureInPictureMediaPlayback: false,
      allowsAirPlayForMediaPlayback: false,
      allowsFullscreenVideo: false,
      mixedContentMode: 'always',
    });
  });

  it('keeps the layout independent of the system', async () => {
    await renderPages();

    expect(getNativeProps()).toMatchObject({
      textZoom: 100,
      contentMode: 'mobile',
      setBuiltInZoomControls: false,
      bounces: false,
      overScrollMode: 'never',
      autoManageStatusBarEnabled: false,
    });
    expect(getNativeProps().nestedScrollEnabled).toBeFalsy();
  });

  it('has a black background', async () => {
    await renderPages();

    expect(getNativeProps().style.at(-1)).toEqual({ backgroundColor: 'black' });
  });

  it('stays mounted behind Settings', async () => {
    const app = await renderPages();
    const view = requireVisiblePage(app);
    await openSettings();

    expect([...app.mountedPages]).toEqual([view]);
  });
});

describe('load requests', () => {
  it.each([
    'tel:5550100',
    'mailto:owner@example.com',
    'intent://scan#Intent;end',
    'file:///etc/hosts',
    'about:blank',
    `${origin}/`,
    `${origin}/web/controlpages.html`,
    `${origin}/public/../index.html`,
    getPageLink(103),
    `${getPageLink(102)}&id=103`,
    'http://indigo.test:8177/web/controlpage.html?id=102',
    'http://owner@indigo.test:8176/web/controlpage.html?id=102',
  ])('cancels and logs %s', async (url) => {
    const app = await renderPages();
    const canOpenUrl = jest.spyOn(Linking, 'canOpenURL');

    expect(await requestNativeLoad(url)).toBe(false);
    expect(canOpenUrl).not.toHaveBeenCalled();
    expect(getMountedPageIds(app)).toEqual([101]);
    expect(app.getEvents()[0]?.code).toMatch(/linkBlocked/i);
  });

  it('cancels a request for an allowed page and loads it in another view', async () => {
    const app = await renderPages();

    expect(await requestNativeLoad(getPageLink(102))).toBe(false);
    expect(getMountedPageIds(app)).toEqual([101, 102]);
  });

  it('cancels a request for an external page and opens it in the frame box', async () => {
    const app = await renderPages();

    expect(await requestNativeLoad('http://camera.test/porch')).toBe(false);
    expect(requireVisiblePage(app).getCommands('openFrame')).toHaveLength(1);
  });

  it('allows the first load of a view', async () => {
    await renderWithLoadingPage();

    expect(await requestNativeLoad(`${getPageLink(102)}&api-key=${secret}`, TOP_FRAME, 'hidden-page-view')).toBe(true);
  });

  it('refuses a redirect off the server', async () => {
    const app = await renderWithLoadingPage();

    expect(await requestNativeLoad('http://other.test/login', TOP_FRAME, 'hidden-page-view')).toBe(false);
    expect(requireMountedPage(app, 102).commands).toEqual([]);
  });

  it('allows a change of the fragment', async () => {
    await renderPages();

    expect(await requestNativeLoad(`${getPageLink(101)}&api-key=${secret}#popup`)).toBe(true);
  });

  it.each([
    ['about:srcdoc', true],
    ['http://camera.test/porch', true],
    [`${origin}/index.html`, false],
    [`http://camera.test/porch?key=${secret}`, false],
  ])('answers an iframe request for %s with %s, and opens no frame for it', async (url, expectedAnswer) => {
    const app = await renderPages();

    expect(await requestNativeLoad(url, false)).toBe(expectedAnswer);
    expect(requireVisiblePage(app).getCommands('openFrame')).toEqual([]);
  });

  it('passes a new window through the guard', async () => {
    const app = await renderPages();
    const { hasOnOpenWindowEvent, setSupportMultipleWindows, onOpenWindow } = getNativeProps();
    await runAndSettle(() => onOpenWindow({ nativeEvent: { targetUrl: getPageLink(103) } }));

    expect(hasOnOpenWindowEvent).toBe(true);
    expect(setSupportMultipleWindows).not.toBe(false);
    expect(app.getEvents()[0]).toMatchObject({ code: 'pageLinkBlocked', pageId: 103 });
  });
});

describe('a navigation that the guard was not asked about', () => {
  it.each([
    ['the native URL change', () => runAndSettle(() => getNativeProps().onLoadingStart({ nativeEvent: { url: getPageLink(103) } }))],
    ['the page script', (app: TestApp) => postFromVisiblePage(app, { type: 'unexpectedDocument', url: getPageLink(103) })],
  ])('removes the view at once on a report from %s, and loads the page again', async (_source, reportNavigation) => {
    const app = await renderPages();
    const navigatedView = requireVisiblePage(app);
    await reportNavigation(app);

    expect(app.mountedPages).not.toContain(navigatedView);
    expect(app.getVisiblePageId()).toBe(101);
    expect(app.getEvents()[0]).toMatchObject({ code: 'pageLinkBlocked', pageId: 103 });
  });

  it('removes a loading view that was redirected, and keeps the visible page', async () => {
    const app = await renderWithLoadingPage();
    await runAndSettle(() => getNativeProps('hidden-page-view').onLoadingStart({ nativeEvent: { url: `${origin}/index.html` } }));

    expect(getMountedPageIds(app)).toEqual([101]);
  });

  it('accepts about:blank in a new view', async () => {
    const app = await renderWithLoadingPage();
    await runAndSettle(() => getNativeProps('hidden-page-view').onLoadingStart({ nativeEvent: { url: 'about:blank' } }));

    expect(getMountedPageIds(app)).toEqual([101, 102]);
  });
});

describe('readiness', () => {
  it('does not take the load event for a ready page', async () => {
    const app = await renderWithLoadingPage();
    await runAndSettle(() => getNativeProps('hidden-page-view').onLoadingFinish({ nativeEvent: { url: getPageLink(102) } }));

    expect(app.getVisiblePageId()).toBe(101);
  });

  it('does not show an HTTP error body that reports ready', async () => {
    const app = await renderWithLoadingPage();
    const errorPage = requireMountedPage(app, 102);
    await runAndSettle(() => {
      errorPage.emitEvent('onHttpError', { statusCode: 401 });
      errorPage.postMessage(READY_MESSAGE);
    });

    expect(getMountedPageIds(app)).toEqual([101]);
  });

  it('never shows the library’s error view', async () => {
    const app = await renderPages();
    const failedView = requireVisiblePage(app);
    const nativeEvent = { url: failedView.url, code: -2, description: `Failed to load ${failedView.url}` };
    await runAndSettle(() => getNativeProps().onLoadingError({ nativeEvent, persist: () => {}, isDefaultPrevented: () => false }));

    expect(app.mountedPages).not.toContain(failedView);
    expect(screen.queryByText(/Failed to load/, { includeHiddenElements: true })).toBeNull();
  });

  it('accepts no message with the token of another load', async () => {
    const app = await renderWithLoadingPage();
    const data = JSON.stringify({ token: requireVisiblePage(app).scriptOptions.token, message: READY_MESSAGE });
    await runAndSettle(() => requireMountedPage(app, 102).emitEvent('onMessage', { data }));

    expect(app.getVisiblePageId()).toBe(101);
  });
});
