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
  reason: LoadFailureReason | 'crashed';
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
  resumeLoadingAfter: (delayMs: number, reason: LoadFailure['reason']) => void;
  completeLoad: (view: PageView, detectedSize: Size) => void;
  failLoad: (reason: LoadFailureReason) => void;
};

function createPageLoad({ stores, platform }: ControllerContext, access: ServerAccess, request: PageRequest): PageLoad {
  const { pageId, revalidateImages = false } = request;
  const configuration = getPageConfiguration(stores, pageId);
  return { access, scriptOptions: { token: platform.crypto.createRandomId(), serverOrigin: access.origin, pageId, revalidateImages, configuration } };
}

export function createPageLoader(context: ControllerContext, pageViews: PageViews, onShown: (request: PageRequest) => void): PageLoader {
  const { settings, runtime, session } = context.stores;
  const store = createMemoryStore<{ failure: LoadFailure | null }>({ failure: null });
  let pendingRequest: PageRequest | null = null;
  let isEnabled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function completeRequest(request: PageRequest): void {
    pendingRequest = null;
    store.setState({ failure: null });
    onShown(request);
  }

  function resumeLoading(): void {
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

  function resumeLoadingAfter(delayMs: number, reason: LoadFailure['reason']): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(resumeLoading, delayMs);
    store.setState({ failure: { reason, retryAt: Date.now() + delayMs } });
  }

  function failLoad(reason: LoadFailureReason): void {
    if (!pendingRequest)
      return;
    const visibleView = pageViews.getVisibleView();
    const { request, isDelayed } = planNextAttempt(pendingRequest, {
      reason,
      defaultPageId: settings.getState().server.defaultPageId,
      hasVisiblePage: visibleView !== undefined,
      isConnected: session.getState().connectionState === 'connected',
    });
    pendingRequest = request;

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
      resumeLoading();
    },
    resumeLoading,
    resumeLoadingAfter,
    completeLoad: ({ key, status }, detectedSize) => {
      if (status !== 'loading' || !pendingRequest)
        return;
      pageViews.dispatch({ type: 'ready', key, detectedSize });
      completeRequest(pendingRequest);
    },
    failLoad,
  };
}
