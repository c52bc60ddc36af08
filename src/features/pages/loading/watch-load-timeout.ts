import type { PagesContext } from '../pages-context';
import type { Unsubscribe } from '@/lib/signal';
import { combineSubscriptions } from '@/lib/signal';
import { findViewByStatus } from '../views/reduce-page-views';

const STALL_TIMEOUT_MS = 5000;
const LOAD_TIMEOUT_MS = 15_000;

/** Drops the retained views when a load stalls, since a host gets only six connections, and later fails the load. */
export function watchLoadTimeout({ stores, pageViews, loader }: PagesContext): Unsubscribe {
  let timers: ReturnType<typeof setTimeout>[] = [];
  const clearTimers = () => timers.forEach(timer => clearTimeout(timer));

  function handleStall(): void {
    pageViews.dispatch({ type: 'removeByStatus', status: 'retained' });
    loader.reportStall();
  }

  function failLoad(): void {
    stores.logEvent({ code: 'pageLoadTimeout', pageId: pageViews.getLoadingView()?.pageId });
    loader.failLoad('unavailable');
  }

  function restartTimers(loadingKey: string | undefined): void {
    clearTimers();
    if (loadingKey !== undefined)
      timers = [setTimeout(handleStall, STALL_TIMEOUT_MS), setTimeout(failLoad, LOAD_TIMEOUT_MS)];
  }

  return combineSubscriptions([
    pageViews.store.subscribe(({ views }) => findViewByStatus(views, 'loading')?.key, restartTimers, { fireImmediately: true }),
    clearTimers,
  ]);
}
