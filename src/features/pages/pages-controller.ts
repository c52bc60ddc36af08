import type { PageLoader } from './loading/page-loader';
import type { PageViews } from './views/page-views';
import type { ViewEvents } from './views/view-events';
import type { PageMessage, VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import type { Unsubscribe } from '@/lib/signal';
import type { Controller, ControllerContext } from '@/stores/controller';
import { combineSubscriptions, createSignal } from '@/lib/signal';
import { createPageLoader } from './loading/page-loader';
import { createViewRecovery } from './loading/view-recovery';
import { watchAllowlist } from './loading/watch-allowlist';
import { watchLoadTimeout } from './loading/watch-load-timeout';
import { watchServer } from './loading/watch-server';
import { createPageHistory } from './navigation/page-history';
import { createPageNavigator } from './navigation/page-navigator';
import { recordSnapshots } from './snapshot/record-snapshots';
import { syncPageConfigurations } from './views/page-configuration';
import { createPageViews } from './views/page-views';
import { publishVisiblePage } from './views/publish-visible-page';
import { createViewEvents } from './views/view-events';

export type PagesController = Controller & {
  /** Carries the messages that the controller does not handle itself, such as `press` and `elementPicked`. */
  bridge: VisiblePageBridge;
  showPushedPage: (pageId: number) => void;
  /** Fires when anything but another push leaves the pushed page, or when its load is abandoned. */
  onPushedPageLeft: (listener: (pageId: number) => void) => Unsubscribe;
  /** Reloads the visible page and revalidates its images. */
  reloadPage: () => void;
  /** These three are for this feature's components. */
  pageViews: PageViews;
  loader: PageLoader;
  viewEvents: ViewEvents;
};

export function createPagesController(controllerContext: ControllerContext): PagesController {
  const { stores } = controllerContext;
  const pageViews = createPageViews(stores);
  const history = createPageHistory(stores);
  const loader = createPageLoader(controllerContext, pageViews, history);
  const context = { ...controllerContext, pageViews, loader };

  const navigator = createPageNavigator(context, history);
  const recovery = createViewRecovery(context);
  const visiblePageMessages = createSignal<PageMessage>();
  const bridge = { sendCommand: pageViews.sendToVisibleView, onMessage: visiblePageMessages.subscribe };

  return {
    bridge,
    showPushedPage: navigator.showPushedPage,
    onPushedPageLeft: history.pushedPageExits.subscribe,
    reloadPage: navigator.reloadPage,
    pageViews,
    loader,
    viewEvents: createViewEvents(context, { navigator, recovery, onVisiblePageMessage: visiblePageMessages.emit }),
    start: () => combineSubscriptions([
      publishVisiblePage(stores, pageViews),
      syncPageConfigurations(stores, pageViews),
      watchServer(context),
      watchAllowlist(context),
      watchLoadTimeout(context),
      recordSnapshots(context, bridge),
      navigator.start(),
      recovery.start(),
    ]),
  };
}
