import type { NativeSyntheticEvent } from 'react-native';
import type { WebViewNavigation } from 'react-native-webview';
import type { PlatformWebViewProps } from '@/platform/platform-services';
import { deviceConditions } from '../adapters/simulated-device';

export type DocumentInfo = { url: string; title: string };

/** react-native-webview's handlers are given only `nativeEvent` to read. */
function createEvent<Payload>(nativeEvent: Payload): NativeSyntheticEvent<Payload> {
  return { nativeEvent } as NativeSyntheticEvent<Payload>;
}

function createNavigation({ url, title }: DocumentInfo, loading: boolean): WebViewNavigation {
  return { url, title, loading, canGoBack: false, canGoForward: false, lockIdentifier: 0, navigationType: 'other' };
}

function isIos(): boolean {
  return deviceConditions.getState().operatingSystem === 'ios';
}

/** Calls the current props' handlers with react-native-webview's event shapes, in its order. */
export function createWebViewCallbacks(getProps: () => PlatformWebViewProps) {
  function requestLoad(url: string, isUserInitiated: boolean): boolean {
    return getProps().onShouldStartLoadWithRequest?.({
      ...createNavigation({ url, title: '' }, false),
      navigationType: isUserInitiated ? 'click' : 'other',
      // Android omits this field, although the library's type declares it.
      isTopFrame: (isIos() || undefined) as boolean,
    }) ?? true;
  }

  return {
    requestLoad,
    /** Only iOS asks about the load of `source`. */
    requestFirstLoad: (url: string) => !isIos() || requestLoad(url, false),
    reportLoadStart: (document: DocumentInfo) => {
      const navigation = createNavigation(document, true);
      getProps().onLoadStart?.(createEvent(navigation));
      getProps().onNavigationStateChange?.(navigation);
    },
    reportLoad: (document: DocumentInfo) => {
      const navigation = createNavigation(document, false);
      getProps().onLoad?.(createEvent(navigation));
      getProps().onLoadEnd?.(createEvent(navigation));
      getProps().onNavigationStateChange?.(navigation);
    },
    reportUrlChange: (document: DocumentInfo) => getProps().onNavigationStateChange?.(createNavigation(document, false)),
    reportConnectionError: (url: string) => {
      const error = isIos()
        ? { domain: 'NSURLErrorDomain', code: -1004, description: 'Could not connect to the server.' }
        : { code: -6, description: 'net::ERR_CONNECTION_REFUSED' };
      const event = createEvent({ ...createNavigation({ url, title: '' }, false), ...error });
      getProps().onError?.(event);
      getProps().onLoadEnd?.(event);
    },
    reportHttpError: (document: DocumentInfo, statusCode: number) =>
      getProps().onHttpError?.(createEvent({ ...createNavigation(document, true), statusCode, description: '' })),
    reportMessage: (document: DocumentInfo, data: string) => getProps().onMessage?.(createEvent({ ...createNavigation(document, false), data })),
    reportNewWindow: (targetUrl: string) => getProps().onOpenWindow?.(createEvent({ targetUrl })),
    reportTermination: (url: string) => isIos()
      ? getProps().onContentProcessDidTerminate?.(createEvent(createNavigation({ url, title: '' }, false)))
      : getProps().onRenderProcessGone?.(createEvent({ didCrash: true })),
  };
}
