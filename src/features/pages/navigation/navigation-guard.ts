import type { PagesContext } from '../pages-context';
import type { PageView } from '../views/reduce-page-views';
import type { NavigationPolicy } from './decide-navigation';
import { getAllowlist } from '../page-policy';
import { decideNavigation, formatUrlForLog, getControlPageId, isFrameLoadAllowed } from './decide-navigation';

/** Android omits `isTopFrame`. */
export type LoadRequest = { url: string; isTopFrame?: boolean };

export type NavigationGuard = {
  /** Acts on a navigation to `url` that the page script or the web view has cancelled. */
  handleNavigation: (view: PageView, url: string) => void;
  /** Implements `onShouldStartLoadWithRequest`. It is synchronous, since Android allows the load after 250 ms. */
  shouldStartLoad: (view: PageView, request: LoadRequest) => boolean;
  /** Whether `view` may hold the document at `url`. Any other document is logged. */
  checkDocument: (view: PageView, url: string) => boolean;
};

function isOwnPage(view: PageView, url: string): boolean {
  return getControlPageId(url, view.load.access.origin) === view.pageId;
}

export function createNavigationGuard({ stores, pageViews, loader }: PagesContext, followLink: (pageId: number) => void): NavigationGuard {
  function getPolicy(view: PageView): NavigationPolicy {
    return { access: view.load.access, permittedPageIds: [view.pageId, ...getAllowlist(stores.settings.getState())] };
  }

  function logBlockedUrl(view: PageView, url: string): void {
    const decision = decideNavigation(url, getPolicy(view));
    stores.logEvent(decision.type === 'blockPage'
      ? { code: 'pageLinkBlocked', pageId: decision.pageId }
      : { code: 'linkBlocked', value: formatUrlForLog(url) });
  }

  /** A page that reloads itself needs the reload to stay current, so a retained one is dropped. */
  function reloadView(view: PageView): void {
    pageViews.dispatch({ type: 'markStale', key: view.key });
    if (view.status === 'visible' && !loader.getPendingRequest())
      loader.resumeLoading();
  }

  function handleNavigation(view: PageView, url: string): void {
    if (isOwnPage(view, url))
      return view.status === 'loading' ? undefined : reloadView(view);
    if (view.status === 'retained')
      return;

    const decision = decideNavigation(url, getPolicy(view));
    if (view.status === 'visible' && decision.type === 'showPage')
      followLink(decision.pageId);
    else if (view.status === 'visible' && decision.type === 'openFrame')
      pageViews.sendCommand(view.key, decision);
    else
      logBlockedUrl(view, url);
  }

  function shouldStartLoad(view: PageView, { url, isTopFrame }: LoadRequest): boolean {
    if (isTopFrame === false) {
      const isAllowed = isFrameLoadAllowed(url, getPolicy(view));
      if (!isAllowed)
        logBlockedUrl(view, url);
      return isAllowed;
    }
    // iOS also asks about the first load and about a change of the fragment.
    if (isOwnPage(view, url) && (view.status === 'loading' || url.includes('#')))
      return true;
    handleNavigation(view, url);
    return false;
  }

  function checkDocument(view: PageView, url: string): boolean {
    // A new web view has no URL or about:blank until its first load commits.
    const isAllowed = isOwnPage(view, url) || (view.status === 'loading' && (!url || url === 'about:blank'));
    if (!isAllowed)
      logBlockedUrl(view, url);
    return isAllowed;
  }

  return { handleNavigation, shouldStartLoad, checkDocument };
}
