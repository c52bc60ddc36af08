import type { PageRequest } from '../loading/page-request';
import type { Signal } from '@/lib/signal';
import type { Stores } from '@/stores/stores';
import { createSignal } from '@/lib/signal';
import { getAllowlist } from '../page-policy';

const MAX_HISTORY_LENGTH = 20;

export type PageHistory = {
  /** Records that the page of `request` is on the screen, also for the next launch. */
  recordPage: (request: PageRequest) => void;
  /** Persists `request` if it is a push, which the server would not repeat after a relaunch. */
  recordPendingRequest: (request: PageRequest | null) => void;
  getPendingPush: () => PageRequest | null;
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
    else if (!isSamePage || (cause === 'idle' && lastServerPageId !== null)) {
      runtime.setState({ currentPageId: pageId, lastServerPageId: null });
      if (lastServerPageId !== null)
        pushedPageExits.emit(lastServerPageId);
    }
  }

  function recordPendingRequest(request: PageRequest | null): void {
    const pendingServerPageId = request?.cause === 'push' ? request.pageId : null;
    if (pendingServerPageId !== runtime.getState().pendingServerPageId)
      runtime.setState({ pendingServerPageId });
  }

  function getPendingPush(): PageRequest | null {
    const { pendingServerPageId } = runtime.getState();
    return pendingServerPageId === null ? null : { pageId: pendingServerPageId, cause: 'push' };
  }

  function getPreviousPageId(): number | null {
    const allowlist = getAllowlist(settings.getState());
    const { currentPageId } = runtime.getState();
    return previousPageIds.filter(pageId => pageId !== currentPageId && allowlist.includes(pageId)).at(-1)
      ?? settings.getState().server.defaultPageId;
  }

  return { recordPage, recordPendingRequest, getPendingPush, getPreviousPageId, pushedPageExits };
}
