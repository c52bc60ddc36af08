import type { PageRequest } from '../loading/page-request';
import type { PagesContext } from '../pages-context';
import type { PageHistory } from './page-history';
import type { Controller } from '@/stores/controller';
import { combineSubscriptions } from '@/lib/signal';
import { getRestoreRequest } from '../loading/page-request';
import { createIdleReturn } from './idle-return';

export type PageNavigator = Controller & {
  showPushedPage: (pageId: number) => void;
  followLink: (pageId: number) => void;
  goBack: () => void;
  reloadPage: () => void;
};

/** Turns pushes, taps and the idle timer into page requests. */
export function createPageNavigator({ stores, pageViews, loader }: PagesContext, history: PageHistory): PageNavigator {
  const { settings, runtime, session } = stores;
  const idleReturn = createIdleReturn(stores, returnToDefaultPage);
  let deferredPageId: number | null = null;

  function navigateTo(pageId: number | null, cause: PageRequest['cause']): void {
    if (pageId === null)
      return;
    const replacedRequest = loader.getPendingRequest();
    loader.requestPage({ pageId, cause });
    // The page variable still holds this push, and the server cannot repeat a value until it is cleared.
    if (replacedRequest?.cause === 'push')
      history.pushedPageExits.emit(replacedRequest.pageId);
  }

  function returnToDefaultPage(): void {
    pageViews.sendToVisibleView({ type: 'closeFrame' });
    navigateTo(settings.getState().server.defaultPageId, 'idle');
  }

  function showPushedPage(pageId: number): void {
    deferredPageId = session.getState().isCapturingPage ? pageId : null;
    if (deferredPageId !== null)
      return;
    idleReturn.restartTimer();
    loader.requestPage({ pageId, cause: 'push' });
  }

  function reloadPage(): void {
    pageViews.dispatch({ type: 'invalidate' });
    const request = loader.getPendingRequest() ?? getRestoreRequest(pageViews.getVisibleView(), settings.getState(), runtime.getState());
    loader.requestPage(request && { ...request, revalidateImages: true });
  }

  return {
    showPushedPage,
    followLink: pageId => navigateTo(pageId, 'link'),
    goBack: () => navigateTo(history.getPreviousPageId(), 'back'),
    reloadPage,
    start: () => combineSubscriptions([
      idleReturn.start(),
      session.subscribe(({ isCapturingPage }) => isCapturingPage, () => deferredPageId !== null && showPushedPage(deferredPageId)),
    ]),
  };
}
