import type { FakeIndigo } from '../fakes/fake-indigo';
import type { TestApp } from './render-app';
import type { TestSetup } from './test-context';
import type { TestPage } from './test-web-view';
import type { PageMessage } from '@/lib/page-bridge/page-messages';
import { Platform } from 'react-native';
import { FAKE_SERVER, FAKE_VARIABLE_IDS } from '../fakes/fake-indigo';
import { renderKiosk, runAndSettle } from './render-app';
import { DETECTED_SIZE } from './test-web-view';

export const READY_MESSAGE: PageMessage = { type: 'ready', detectedSize: DETECTED_SIZE };

export function getPageLink(pageId: number): string {
  return `${FAKE_SERVER.origin}/web/controlpage.html?id=${pageId}`;
}

/** Launches on page 101, with pages 102 and 105 allowed and the page variable bound. */
export function renderPages({ settings, ...setup }: TestSetup = {}): Promise<TestApp> {
  return renderKiosk({
    ...setup,
    settings: { ...settings, pages: { allowedPageIds: [102, 105], ...settings?.pages }, variables: { pageVarId: FAKE_VARIABLE_IDS.page } },
  });
}

export function requireVisiblePage(app: TestApp): TestPage {
  const page = app.getVisiblePage();
  if (!page)
    throw new Error('No page is visible.');
  return page;
}

/** Returns the view of `pageId` that was mounted last. */
export function requireMountedPage(app: TestApp, pageId: number): TestPage {
  const page = [...app.mountedPages].filter(candidate => candidate.url && candidate.scriptOptions.pageId === pageId).at(-1);
  if (!page)
    throw new Error(`No web view holds page ${pageId}.`);
  return page;
}

/** Returns the page IDs in mount order. The snapshot's view has none. */
export function getMountedPageIds(app: TestApp): number[] {
  return [...app.mountedPages].filter(page => page.url).map(page => page.scriptOptions.pageId);
}

export function postFromVisiblePage(app: TestApp, message: PageMessage): Promise<void> {
  const page = requireVisiblePage(app);
  return runAndSettle(() => page.postMessage(message));
}

export function tapPageLink(app: TestApp, pageId: number): Promise<void> {
  return postFromVisiblePage(app, { type: 'navigate', url: getPageLink(pageId) });
}

export function pushPage(app: TestApp, pageId: number): Promise<void> {
  return app.pushValue('page', String(pageId));
}

export function terminateWebProcess(page: TestPage): Promise<void> {
  return runAndSettle(() => page.emitEvent(Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone'));
}

/** Makes the web views' loads of `pageId` end with an HTTP status or never end. Returns the function that removes the fault. */
export function setPageFault(server: FakeIndigo, pageId: number, fault: number | 'stall'): () => void {
  const { fetch } = server;
  server.fetch = (url, request) => {
    if (new URL(url).searchParams.get('id') !== String(pageId))
      return fetch(url, request);
    return fault === 'stall' ? new Promise(() => {}) : Promise.resolve({ status: fault, text: async () => '' });
  };
  return () => {
    server.fetch = fetch;
  };
}
