import type { PageViews } from './page-views';
import type { Unsubscribe } from '@/lib/signal';
import type { Stores } from '@/stores/stores';
import { shallow } from 'zustand/shallow';
import { findViewByStatus } from './reduce-page-views';

/** Keeps `session.visiblePage` equal to the visible view. */
export function publishVisiblePage({ session }: Stores, pageViews: PageViews): Unsubscribe {
  return pageViews.store.subscribe(
    ({ views }) => {
      const view = findViewByStatus(views, 'visible');
      return view?.detectedSize ? { pageId: view.pageId, detectedSize: view.detectedSize } : null;
    },
    visiblePage => session.setState({ visiblePage }),
    { equalityFn: shallow },
  );
}
