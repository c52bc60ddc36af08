import type { PagesContext } from '../pages-context';
import type { Unsubscribe } from '@/lib/signal';
import { getAllowlist } from '../page-policy';

/** Shows a new default page, and leaves the pages that the owner has removed from the allowlist. */
export function watchAllowlist({ stores, pageViews, loader }: PagesContext): Unsubscribe {
  return stores.settings.subscribe((settings, previousSettings) => {
    const { defaultPageId } = settings.server;
    const allowlist = getAllowlist(settings);
    const removedPageIds = getAllowlist(previousSettings).filter(pageId => !allowlist.includes(pageId));

    for (const { key, pageId, status } of pageViews.store.getState().views) {
      if (status === 'retained' && removedPageIds.includes(pageId))
        pageViews.dispatch({ type: 'remove', key });
    }

    if (defaultPageId !== null && defaultPageId !== previousSettings.server.defaultPageId) {
      loader.requestPage({ pageId: defaultPageId, cause: 'newDefault' });
    }
    else if (removedPageIds.length > 0) {
      const request = loader.getPendingRequest();
      loader.requestPage(request && (request.cause === 'push' || allowlist.includes(request.pageId)) ? request : null);
    }
  });
}
