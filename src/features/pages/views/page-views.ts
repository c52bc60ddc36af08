import type { PageView, PageViewAction, RetentionPolicy } from './reduce-page-views';
import type { PageCommand } from '@/lib/page-bridge/page-commands';
import type { Unsubscribe } from '@/lib/signal';
import type { WebViewHandle } from '@/platform/platform-services';
import type { Store } from '@/stores/persisted-store';
import type { Settings } from '@/stores/settings-schema';
import type { Stores } from '@/stores/stores';
import { isReflectorHost } from '@/lib/indigo/split-address';
import { createCommandScript } from '@/lib/page-bridge/page-injection';
import { createMemoryStore } from '@/stores/persisted-store';
import { getAllowlist } from '../page-policy';
import { findViewByStatus, reducePageViews } from './reduce-page-views';

/** The list of web views, and the channel to each mounted one. */
export type PageViews = {
  store: Store<{ views: PageView[] }>;
  dispatch: (action: PageViewAction) => void;
  getView: (key: string) => PageView | undefined;
  getVisibleView: () => PageView | undefined;
  getLoadingView: () => PageView | undefined;
  attachHandle: (key: string, handle: WebViewHandle) => Unsubscribe;
  injectScript: (key: string, script: string) => void;
  sendCommand: (key: string, command: PageCommand) => void;
  sendToVisibleView: (command: PageCommand) => void;
};

function getRetentionPolicy(settings: Settings): RetentionPolicy {
  // The reflector throttles heavy use, and a retained page keeps polling.
  return { isEnabled: !isReflectorHost(settings.server.host), defaultPageId: settings.server.defaultPageId, allowlist: getAllowlist(settings) };
}

export function createPageViews({ settings }: Stores): PageViews {
  const store = createMemoryStore<{ views: PageView[] }>({ views: [] });
  const handles = new Map<string, WebViewHandle>();
  const getVisibleView = () => findViewByStatus(store.getState().views, 'visible');
  const injectScript = (key: string, script: string) => handles.get(key)?.injectJavaScript(script);
  const sendCommand = (key: string, command: PageCommand) => injectScript(key, createCommandScript(command));

  return {
    store,
    dispatch: action => store.setState(({ views }) => ({ views: reducePageViews(views, action, getRetentionPolicy(settings.getState())) })),
    getView: key => store.getState().views.find(view => view.key === key),
    getVisibleView,
    getLoadingView: () => findViewByStatus(store.getState().views, 'loading'),
    attachHandle: (key, handle) => {
      handles.set(key, handle);
      return () => void handles.delete(key);
    },
    injectScript,
    sendCommand,
    sendToVisibleView: (command) => {
      const visibleView = getVisibleView();
      if (visibleView)
        sendCommand(visibleView.key, command);
    },
  };
}
