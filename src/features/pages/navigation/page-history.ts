import type { PageRequest } from '../loading/page-request';
import type { Signal } from '@/lib/signal';
import type { Stores } from '@/stores/stores';
import { createSignal } from '@/lib/signal';
import { getAllowlist } from '../page-policy';

const MAX_HISTORY_LENGTH = 20;

export type PageHistory = {
  /** Records that the page of `request` is on the screen, also for the next launch. */
  recordPage: (request: PageRequest) => void;
  /** Returns the previous default or allowed page, or the default page when there is none. */
  getPreviousPageId: () => number | null;
  pushedPageExits: Signal<number>;
};

export function createPageHistory({ settings, runtime }: Stores): PageHistory {
  const pushedPageExits = createSignal<number>();
  /** The pages before the current one, oldest first. */
  let previousPageIds: number[] = [];

  function recordPage({ pageId, cause }: PageRequest): void {
    const { currentPageId, lastServerPageId } = runtime.getState();
    const isSamePage = pageId === currentPageId;

    if (cause === 'idle' || cause === 'newDefault')
      previousPageIds = [];
    else if (cause === 'back')
      previousPageIds = previousPageIds.slice(0, Math.max(0, previousPageIds.lastIndexOf(pageId)));
    else if (!isSamePage && currentPageId !== null)
      previousPageIds = [...previousPageIds, currentPageId].slice(-MAX_HISTORY_LENGTH);

    if (cause === 'push') {
      runtime.setState({ currentPageId: pageId, lastServerPageId: pageId });
    }
    else if (!isSamePage) {
      runtime.setState({ currentPageId: pageId, lastServerPageId: null });
      if (lastServerPageId !== null && cause !== 'restore')
        pushedPageExits.emit(lastServerPageId);
    }
  }

  function getPreviousPageId(): number | null {
    const allowlist = getAllowlist(settings.getState());
    const { currentPageId } = runtime.getState();
    return previousPageIds.filter(pageId => pageId !== currentPageId && allowlist.includes(pageId)).at(-1)
      ?? settings.getState().server.defaultPageId;
  }

  return { recordPage, getPreviousPageId, pushedPageExits };
}
