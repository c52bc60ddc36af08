import type { ViewRecovery } from '../loading/view-recovery';
import type { LoadRequest } from '../navigation/navigation-guard';
import type { PageNavigator } from '../navigation/page-navigator';
import type { PagesContext } from '../pages-context';
import type { PageView } from './reduce-page-views';
import type { PageMessage } from '@/lib/page-bridge/page-messages';
import { parsePageMessage } from '@/lib/page-bridge/page-messages';
import { formatUrlForLog } from '../navigation/decide-navigation';
import { createNavigationGuard } from '../navigation/navigation-guard';

/** The callbacks of the web view with `key`. A view that has been removed may still call them. */
export type ViewEvents = {
  shouldStartLoad: (key: string, request: LoadRequest) => boolean;
  handleMessage: (key: string, data: string) => void;
  handleNewWindow: (key: string, url: string) => void;
  handleUrlChange: (key: string, url: string) => void;
  handleLoadError: (key: string, statusCode?: number) => void;
  handleTermination: (key: string) => void;
};

type ViewEventTargets = {
  navigator: PageNavigator;
  recovery: ViewRecovery;
  onVisiblePageMessage: (message: PageMessage) => void;
};

/** Routes each event of a web view to the part of the controller that handles it. */
export function createViewEvents(context: PagesContext, { navigator, recovery, onVisiblePageMessage }: ViewEventTargets): ViewEvents {
  const { stores, pageViews, loader } = context;
  const guard = createNavigationGuard(context, navigator.followLink);

  function bindToView<Values extends unknown[]>(handleEvent: (view: PageView, ...values: Values) => void) {
    return (key: string, ...values: Values) => {
      const view = pageViews.getView(key);
      if (view)
        handleEvent(view, ...values);
    };
  }

  function handleUrlChange(view: PageView, url: string): void {
    if (!guard.checkDocument(view, url))
      recovery.discardView(view);
  }

  function routeMessage(view: PageView, message: PageMessage): void {
    switch (message.type) {
      case 'ready':
        return loader.completeLoad(view, message.detectedSize);
      case 'empty':
        // Some servers answer an unknown page ID with an empty page.
        return recovery.handleLoadError(view, 404);
      case 'sizeChanged':
        return pageViews.dispatch({ type: 'resize', key: view.key, detectedSize: message.detectedSize });
      case 'navigate':
        return guard.handleNavigation(view, message.url);
      case 'back':
        return view.status === 'visible' ? navigator.goBack() : undefined;
      case 'unexpectedDocument':
        return handleUrlChange(view, message.url);
      case 'frameBoxMissing':
        return stores.logEvent({ code: 'frameBoxMissing', pageId: view.pageId, value: formatUrlForLog(message.url) });
      case 'retentionFailed':
        return view.status === 'retained' ? recovery.discardView(view) : undefined;
      case 'manyStreams':
        return pageViews.dispatch({ type: 'removeByStatus', status: 'retained' });
      case 'pong':
        return recovery.handlePong(view);
      default:
        return view.status === 'visible' ? onVisiblePageMessage(message) : undefined;
    }
  }

  return {
    shouldStartLoad: (key, request) => {
      const view = pageViews.getView(key);
      return view !== undefined && guard.shouldStartLoad(view, request);
    },
    handleMessage: bindToView((view, data: string) => {
      const message = parsePageMessage(data, view.key);
      if (message)
        routeMessage(view, message);
    }),
    handleNewWindow: bindToView(guard.handleNavigation),
    handleUrlChange: bindToView(handleUrlChange),
    handleLoadError: bindToView(recovery.handleLoadError),
    handleTermination: bindToView(recovery.handleTermination),
  };
}
