import type { PagesController } from '../pages-controller';
import type { PageLoad } from '../views/reduce-page-views';
import type { WebViewHandle } from '@/platform/platform-services';
import { memo, useCallback } from 'react';
import { getAuthorizationHeaders, getControlPageUrl } from '@/lib/indigo/indigo-urls';
import { createInstallScript } from '@/lib/page-bridge/page-injection';
import { useAppContext } from '@/stores/app-context';
import { KIOSK_WEB_VIEW_PROPS } from './web-view-props';

type PageWebViewProps = { controller: PagesController; load: PageLoad };

/** The web view of one load. Its props never change, so it renders once. */
export const PageWebView = memo(({ controller: { pageViews, viewEvents }, load: { access, scriptOptions } }: PageWebViewProps) => {
  const { WebView, operatingSystem } = useAppContext().platform;
  const key = scriptOptions.token;
  const installScript = createInstallScript(scriptOptions);
  const attachHandle = useCallback((handle: WebViewHandle | null) => handle ? pageViews.attachHandle(key, handle) : undefined, [pageViews, key]);

  return (
    <WebView
      {...KIOSK_WEB_VIEW_PROPS[operatingSystem]}
      ref={attachHandle}
      source={{ uri: getControlPageUrl(access, scriptOptions.pageId), headers: getAuthorizationHeaders(access) }}
      injectedJavaScriptBeforeContentLoaded={installScript}
      injectedJavaScript={installScript}
      // On Android the first injection races the document, and a stream can delay the second forever. This event follows the commit.
      onLoadStart={operatingSystem === 'android' ? () => pageViews.injectScript(key, installScript) : undefined}
      onShouldStartLoadWithRequest={request => viewEvents.shouldStartLoad(key, request)}
      onNavigationStateChange={({ url }) => viewEvents.handleUrlChange(key, url)}
      onOpenWindow={({ nativeEvent }) => viewEvents.handleNewWindow(key, nativeEvent.targetUrl)}
      onMessage={({ nativeEvent }) => viewEvents.handleMessage(key, nativeEvent.data)}
      onError={() => viewEvents.handleLoadError(key)}
      onHttpError={({ nativeEvent }) => viewEvents.handleLoadError(key, nativeEvent.statusCode)}
      onContentProcessDidTerminate={() => viewEvents.handleTermination(key)}
      onRenderProcessGone={() => viewEvents.handleTermination(key)}
    />
  );
});
