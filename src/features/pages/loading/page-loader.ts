import type { PageHistory } from '../navigation/page-history';
import type { PageViews } from '../views/page-views';
import type { PageLoad, PageView } from '../views/reduce-page-views';
import type { LoadFailureReason, PageRequest } from './page-request';
import type { ServerAccess } from '@/lib/indigo/server-access';
import type { Size } from '@/lib/page-bridge/geometry';
import type { Unsubscribe } from '@/lib/signal';
import type { ControllerContext } from '@/stores/controller';
import type { Store } from '@/stores/persisted-store';
import { getServerAccess } from '@/stores/credentials';
import { createMemoryStore } from '@/stores/persisted-store';
import { isPagePermitted } from '../page-policy';
import { getPageConfiguration } from '../views/page-configuration';
import { getRestoreRequest, planNextAttempt } from './page-request';

const RETRY_DELAY_MS = 10_000;

export type LoadFailure = {
  reason: LoadFailureReason;
  /** Epoch milliseconds of the next attempt. Null while an attempt is in progress. */
  retryAt: number | null;
};

/** Works on one request at a time. A new request replaces the pending one. */
export type PageLoader = {
  store: Store<{ failure: LoadFailure | null }>;
  /** Pages load only between this call and the call of its result, since a load needs a mounted web view. */
  enableLoading: () => Unsubscribe;
  getPendingRequest: () => PageRequest | null;
  /** A null `request` cancels the pending one, and restores the current page if necessary. */
  requestPage: (request: PageRequest | null) => void;
  /** Attempts the pending request now, or restores the current page if necessary. */
  resumeLoading: () => void;
  resumeLoadingAfter: (delayMs: number, reason: LoadFailureReason) => void;
  completeLoad: (view: PageView, detectedSize: Size) => void;
  failLoad: (reason: LoadFailureReason) => void;
  /** Counts a crash against the loading page. The caller removes the views and resumes loading. */
  recordCrash: () => void;
  /** Reports the server as unavailable while the load continues, so that the snapshot replaces an empty screen. */
  reportStall: () => void;
};

function createPageLoad({ stores, platform }: ControllerContext, access: ServerAccess, request: PageRequest): PageLoad {
  const { pageId, revalidateImages = false } = request;
  const configuration = getPageConfiguration(stores, pageId);
  return { access, scriptOptions: { token: platform.crypto.createRandomId(), serverOrigin: access.origin, pageId, revalidateImages, configuration } };
}

export function createPageLoader(context: ControllerContext, pageViews: PageViews, history: PageHistory): PageLoader {
  const { settings, runtime, session } = context.stores;
  const store = createMemoryStore<{ failure: LoadFailure | null }>({ failure: null });
  let pendingRequest = history.getPendingPush();
  let failures = { pageId: 0, count: 0 };
  let isEnabled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function completeRequest(request: PageRequest): void {
    pendingRequest = null;
    failures = { pageId: request.pageId, count: 0 };
    store.setState({ failure: null });
    history.recordPage(request);
  }

  function attemptRequest(): void {
    clearTimeout(retryTimer);
    const access = getServerAccess(context.stores);
    if (!isEnabled || !access)
      return store.setState({ failure: null });

    pendingRequest ??= getRestoreRequest(pageViews.getVisibleView(), settings.getState(), runtime.getState());
    const request = pendingRequest;
    if (!request) {
      pageViews.dispatch({ type: 'removeByStatus', status: 'loading' });
      return store.setState({ failure: null });
    }

    pageViews.dispatch({ type: 'request', load: createPageLoad(context, access, request), isPushed: request.cause === 'push' });
    if (pageViews.getLoadingView())
      store.setState(({ failure }) => ({ failure: failure && { ...failure, retryAt: null } }));
    else
      completeRequest(request);
  }

  function resumeLoading(): void {
    attemptRequest();
    history.recordPendingRequest(pendingRequest);
  }

  function resumeLoadingAfter(delayMs: number, reason: LoadFailureReason): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(resumeLoading, delayMs);
    store.setState({ failure: { reason, retryAt: Date.now() + delayMs } });
  }

  /** Replaces the pending request after the failure of `failedRequest`, and returns whether the next attempt waits. */
  function recordFailure(failedRequest: PageRequest, reason: LoadFailureReason): boolean {
    const { pageId, cause } = failedRequest;
    const isConnected = session.getState().connectionState === 'connected';
    failures = { pageId, count: (failures.pageId === pageId ? failures.count : 0) + Number(isConnected) };
    const { request, isDelayed } = planNextAttempt(failedRequest, {
      reason,
      defaultPageId: settings.getState().server.defaultPageId,
      hasVisiblePage: pageViews.getVisibleView() !== undefined,
      failureCount: failures.count,
    });
    pendingRequest = request;
    // The server cannot repeat the push until its variable is cleared. An unknown page ID stays there for the owner to see.
    if (cause === 'push' && request === null && reason !== 'notFound')
      history.pushedPageExits.emit(pageId);
    return isDelayed;
  }

  function failLoad(reason: LoadFailureReason): void {
    if (!pendingRequest)
      return;
    const isDelayed = recordFailure(pendingRequest, reason);
    const visibleView = pageViews.getVisibleView();

    // A delayed attempt after `notFound` means that the default page is gone too.
    const isNoPageLeft = isDelayed && reason === 'notFound';
    const isForbidden = visibleView && !isPagePermitted(visibleView.pageId, settings.getState(), runtime.getState());
    pageViews.dispatch(isNoPageLeft || isForbidden ? { type: 'clear' } : { type: 'removeByStatus', status: 'loading' });
    if (isDelayed)
      resumeLoadingAfter(RETRY_DELAY_MS, reason);
    else
      resumeLoading();
  }

  return {
    store,
    enableLoading: () => {
      isEnabled = true;
      resumeLoading();
      return () => {
        isEnabled = false;
        clearTimeout(retryTimer);
        pageViews.dispatch({ type: 'clear' });
      };
    },
    getPendingRequest: () => pendingRequest,
    requestPage: (request) => {
      pendingRequest = request;
      failures = { ...failures, count: 0 };
      resumeLoading();
    },
    resumeLoading,
    resumeLoadingAfter,
    completeLoad: ({ key, status }, detectedSize) => {
      if (status !== 'loading' || !pendingRequest)
        return;
      pageViews.dispatch({ type: 'ready', key, detectedSize });
      completeRequest(pendingRequest);
      history.recordPendingRequest(null);
    },
    failLoad,
    recordCrash: () => {
      if (pendingRequest && pageViews.getLoadingView())
        recordFailure(pendingRequest, 'crashed');
    },
    reportStall: () => {
      if (!pageViews.getVisibleView())
        store.setState(({ failure }) => ({ failure: failure ?? { reason: 'unavailable', retryAt: null } }));
    },
  };
}
