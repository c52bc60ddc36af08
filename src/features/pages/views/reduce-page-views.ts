import type { ServerAccess } from '@/lib/indigo/server-access';
import type { Size } from '@/lib/page-bridge/geometry';
import type { PageScriptOptions } from '@/lib/page-bridge/page-commands';

const MAX_VIEW_COUNT = 3;

/** What a web view is created with. It never changes, since a new source would reload the view in place. */
export type PageLoad = {
  access: ServerAccess;
  scriptOptions: PageScriptOptions;
};

export type PageView = {
  /** The token of the load. It is also the React key. */
  key: string;
  pageId: number;
  load: PageLoad;
  status: 'loading' | 'visible' | 'retained';
  /** Null until the page is ready. */
  detectedSize: Size | null;
  /** The page may no longer work, so it is only shown until a new view replaces it. */
  isStale: boolean;
  /** A push from the server requested the view last. */
  isPushed: boolean;
  /** The view that was requested last has the highest index. */
  requestIndex: number;
};

export type RetentionPolicy = {
  isEnabled: boolean;
  defaultPageId: number | null;
  allowlist: number[];
};

export type PageViewAction
  /** Reveals the page's view if there is a current one, and otherwise starts `load` beneath the visible view. */
  = | { type: 'request'; load: PageLoad; isPushed: boolean }
    | { type: 'ready'; key: string; detectedSize: Size }
    | { type: 'resize'; key: string; detectedSize: Size }
    | { type: 'markStale'; key: string }
    | { type: 'remove'; key: string }
    | { type: 'removeByStatus'; status: PageView['status'] }
  /** Removes every view but the visible one, which becomes stale. */
    | { type: 'invalidate' }
    | { type: 'clear' };

export function findViewByStatus(views: PageView[], status: PageView['status']): PageView | undefined {
  return views.find(view => view.status === status);
}

function updateView(views: PageView[], key: string, changes: Partial<PageView>): PageView[] {
  return views.map(view => view.key === key ? { ...view, ...changes } : view);
}

function revealView(views: PageView[], key: string): PageView[] {
  const visibleView = findViewByStatus(views, 'visible');
  return updateView(visibleView ? updateView(views, visibleView.key, { status: 'retained' }) : views, key, { status: 'visible' });
}

function requestView(views: PageView[], load: PageLoad, isPushed: boolean): PageView[] {
  const { token, pageId } = load.scriptOptions;
  const requestIndex = Math.max(0, ...views.map(view => view.requestIndex)) + 1;
  const existingView = views.find(view => view.pageId === pageId && !view.isStale);
  const keptViews = views.filter(view => view.status !== 'loading' || view === existingView);
  if (!existingView)
    return [...keptViews, { key: token, pageId, load, status: 'loading', detectedSize: null, isStale: false, isPushed, requestIndex }];

  const updatedViews = updateView(keptViews, existingView.key, { isPushed, requestIndex });
  return existingView.status === 'retained' ? revealView(updatedViews, existingView.key) : updatedViews;
}

function applyAction(views: PageView[], action: PageViewAction): PageView[] {
  switch (action.type) {
    case 'request':
      return requestView(views, action.load, action.isPushed);
    case 'ready':
      return findViewByStatus(views, 'loading')?.key === action.key
        ? revealView(updateView(views, action.key, { detectedSize: action.detectedSize }), action.key)
        : views;
    case 'resize':
      return updateView(views, action.key, { detectedSize: action.detectedSize });
    case 'markStale':
      return updateView(views, action.key, { isStale: true });
    case 'remove':
      return views.filter(view => view.key !== action.key);
    case 'removeByStatus':
      return views.filter(view => view.status !== action.status);
    case 'invalidate':
      return views.filter(view => view.status === 'visible').map(view => ({ ...view, isStale: true }));
    case 'clear':
      return [];
  }
}

/**
 * Keeps the retained views that fit: the default page, then the last pushed page, then the most recent allowed pages.
 * The last pushed page need not be on the allowlist, since only another push can reveal it.
 */
function evictViews(views: PageView[], { isEnabled, defaultPageId, allowlist }: RetentionPolicy): PageView[] {
  const activeViews = views.filter(view => view.status !== 'retained');
  const candidates = views
    .filter(view => view.status === 'retained' && !view.isStale)
    .sort((first, second) => second.requestIndex - first.requestIndex);
  const rankedViews = new Set([
    ...candidates.filter(view => view.pageId === defaultPageId),
    ...candidates.filter(view => view.pageId !== defaultPageId && view.isPushed).slice(0, 1),
    ...candidates.filter(view => allowlist.includes(view.pageId)),
  ]);
  const retainedViews = [...rankedViews].slice(0, isEnabled ? MAX_VIEW_COUNT - activeViews.length : 0);
  return views.filter(view => activeViews.includes(view) || retainedViews.includes(view));
}

/** The result keeps the order of `views`, because moving a web view in the tree can reload it. */
export function reducePageViews(views: PageView[], action: PageViewAction, policy: RetentionPolicy): PageView[] {
  return evictViews(applyAction(views, action), policy);
}
