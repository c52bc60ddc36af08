import type { Unsubscribe } from '@/lib/signal';
import type { ControllerContext } from '@/stores/controller';
import { fetchPages } from '@/lib/indigo/page-feed';
import { combineSubscriptions } from '@/lib/signal';
import { getServerAccess } from '@/stores/credentials';
import { storeKnownPages } from '@/stores/known-pages';

/** Reads the page list on every connect and whenever Settings opens, so that no second socket stays open. */
export function startKnownPagesSync({ stores, platform }: ControllerContext): Unsubscribe {
  let request: AbortController | undefined;

  function refreshPages(): void {
    request?.abort();
    const access = getServerAccess(stores);
    if (!access || stores.session.getState().connectionState !== 'connected')
      return;
    const { signal } = request = new AbortController();
    fetchPages(platform, access, signal).then(
      pages => !signal.aborted && storeKnownPages(stores, pages),
      // The stored names stay in use until the next refresh.
      () => {},
    );
  }

  return combineSubscriptions([
    stores.session.subscribe(session => session.connectionState, refreshPages),
    stores.session.subscribe(session => session.isOverlayOpen, isOverlayOpen => isOverlayOpen && refreshPages()),
    () => request?.abort(),
  ]);
}
