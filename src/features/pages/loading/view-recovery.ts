import type { PagesContext } from '../pages-context';
import type { PageView } from '../views/reduce-page-views';
import type { Controller } from '@/stores/controller';
import { createRepeatCounter, getBackoffDelay, MAX_BACKOFF_DELAY_MS } from '@/lib/backoff';
import { combineSubscriptions } from '@/lib/signal';
import { classifyLoadFailure } from './page-request';

const PING_INTERVAL_MS = 15_000;
/** A remount later than this after the previous one restarts the backoff. */
const STABLE_PERIOD_MS = 4 * MAX_BACKOFF_DELAY_MS;

export type ViewRecovery = Controller & {
  /** Removes `view`, which can no longer be used, and keeps a page on the screen. */
  discardView: (view: PageView, statusCode?: number) => void;
  handleLoadError: (view: PageView, statusCode?: number) => void;
  handleTermination: (view: PageView) => void;
  handlePong: (view: PageView) => void;
};

/** Replaces web views that have failed, crashed or stopped answering. */
export function createViewRecovery({ stores, platform, pageViews, loader }: PagesContext): ViewRecovery {
  const countRepeats = createRepeatCounter(STABLE_PERIOD_MS);
  let unansweredPingKey: string | undefined;

  // Android's web views share one process, so a crash or a hang affects all of them.
  function remountViews(): void {
    const repeatCount = countRepeats();
    pageViews.dispatch({ type: 'clear' });
    if (repeatCount === 0)
      loader.resumeLoading();
    else
      loader.resumeLoadingAfter(getBackoffDelay(repeatCount - 1), 'crashed');
  }

  function discardView({ key, status }: PageView, statusCode?: number): void {
    if (status === 'loading')
      loader.failLoad(classifyLoadFailure(statusCode));
    else if (status === 'visible')
      remountViews();
    else
      pageViews.dispatch({ type: 'remove', key });
  }

  function pingVisibleView(): void {
    const view = pageViews.getVisibleView();
    if (!view || !platform.appState.isActive())
      return;
    if (view.key === unansweredPingKey) {
      stores.logEvent({ code: 'pageUnresponsive', pageId: view.pageId });
      return remountViews();
    }
    unansweredPingKey = view.key;
    pageViews.sendCommand(view.key, { type: 'ping' });
  }

  return {
    discardView,
    handleLoadError: (view, statusCode) => {
      const { pageId } = view;
      stores.logEvent(statusCode === 404 ? { code: 'pageNotFound', pageId } : { code: 'pageLoadFailed', pageId, value: statusCode?.toString() });
      discardView(view, statusCode);
    },
    handleTermination: ({ pageId }) => {
      stores.logEvent({ code: 'pageCrashed', pageId });
      loader.recordCrash();
      remountViews();
    },
    handlePong: ({ key }) => {
      if (key === unansweredPingKey)
        unansweredPingKey = undefined;
    },
    start: () => {
      const timer = setInterval(pingVisibleView, PING_INTERVAL_MS);
      return combineSubscriptions([
        () => clearInterval(timer),
        // The system suspends a page in the background, so a ping from before that proves nothing.
        platform.appState.onActiveChange(() => {
          unansweredPingKey = undefined;
        }),
        platform.appState.onMemoryWarning(() => pageViews.dispatch({ type: 'removeByStatus', status: 'retained' })),
      ]);
    },
  };
}
