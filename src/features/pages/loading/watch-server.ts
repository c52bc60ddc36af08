import type { PagesContext } from '../pages-context';
import type { Unsubscribe } from '@/lib/signal';
import { combineSubscriptions } from '@/lib/signal';
import { onServerAccessChange } from '@/stores/credentials';

/** Replaces the views when the server or the secret changes, and after an outage, which may have ended their sessions. */
export function watchServer({ stores, pageViews, loader }: PagesContext): Unsubscribe {
  let hasDropped = false;

  return combineSubscriptions([
    // A change of server passes through null, since the saved secret belongs to the previous one.
    onServerAccessChange(stores, (access) => {
      pageViews.dispatch({ type: access ? 'invalidate' : 'clear' });
      if (access)
        loader.resumeLoading();
      else
        loader.requestPage(null);
    }),
    stores.session.subscribe(session => session.connectionState, (state, previousState) => {
      if (state === 'connected') {
        if (hasDropped)
          pageViews.dispatch({ type: 'invalidate' });
        hasDropped = false;
        loader.resumeLoading();
      }
      else if (previousState === 'connected' || state === 'reconnecting' || state === 'authFailed') {
        hasDropped = true;
        pageViews.dispatch({ type: 'removeByStatus', status: 'retained' });
      }
    }),
  ]);
}
