import type { PageView } from '../views/reduce-page-views';
import type { RuntimeState } from '@/stores/runtime-schema';
import type { Settings } from '@/stores/settings-schema';
import { isPagePermitted } from '../page-policy';

/** A page that keeps failing on a connected server must not block the pages that work. */
const MAX_FAILURE_COUNT = 3;

export type PageRequest = {
  pageId: number;
  /** `restore` is the app's own request, which replaces a missing, stale or forbidden visible page. */
  cause: 'link' | 'back' | 'push' | 'idle' | 'newDefault' | 'restore';
  revalidateImages?: boolean;
};

/** `unavailable` covers a network error, a timeout and every HTTP error without a reason of its own. */
export type LoadFailureReason = 'notFound' | 'serverError' | 'crashed' | 'unavailable';

export function classifyLoadFailure(statusCode: number | undefined): LoadFailureReason {
  if (statusCode === 404)
    return 'notFound';
  return statusCode === 500 ? 'serverError' : 'unavailable';
}

/** Returns the request that puts a working, permitted page on the screen, or null when there is one or none can be named. */
export function getRestoreRequest(visibleView: PageView | undefined, settings: Settings, runtime: RuntimeState): PageRequest | null {
  const currentPageId = visibleView?.pageId ?? runtime.currentPageId;
  const isPermitted = currentPageId !== null && isPagePermitted(currentPageId, settings, runtime);
  if (isPermitted && visibleView && !visibleView.isStale)
    return null;
  const pageId = isPermitted ? currentPageId : settings.server.defaultPageId;
  return pageId === null ? null : { pageId, cause: 'restore' };
}

type FailureContext = {
  reason: LoadFailureReason;
  defaultPageId: number | null;
  hasVisiblePage: boolean;
  /** The consecutive failures of this page while the socket was connected. */
  failureCount: number;
};

type NextAttempt = {
  /** Null stands for the result of `getRestoreRequest` at the time of the attempt. */
  request: PageRequest | null;
  isDelayed: boolean;
};

/** Decides what to load after `request` has failed, and whether to wait first. */
export function planNextAttempt(request: PageRequest, { reason, defaultPageId, hasVisiblePage, failureCount }: FailureContext): NextAttempt {
  const isAbandoned = reason === 'notFound' || failureCount >= MAX_FAILURE_COUNT;

  if (request.cause === 'restore') {
    // Some servers answer an unknown page ID with 500.
    const prefersDefaultPage = isAbandoned || (reason === 'serverError' && !hasVisiblePage);
    return prefersDefaultPage && defaultPageId !== null && request.pageId !== defaultPageId
      ? { request: { pageId: defaultPageId, cause: 'restore' }, isDelayed: false }
      : { request: null, isDelayed: true };
  }

  // A person taps again and the idle timer fires again, but nothing repeats a push or a change of the default page.
  const isSentOnce = request.cause === 'push' || request.cause === 'newDefault';
  return isSentOnce && !isAbandoned ? { request, isDelayed: true } : { request: null, isDelayed: false };
}
