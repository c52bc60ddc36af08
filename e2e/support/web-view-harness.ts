// Runs in the browser: mounts the preview's web view without the app, and records what it reports.
import type { MountedFrame } from '../../dev/preview/web-view/mount-frame';
import type { PlatformWebViewProps } from '@/platform/platform-services';
import { mountFrame } from '../../dev/preview/web-view/mount-frame';

export type HarnessProps = Pick<PlatformWebViewProps, 'source' | 'javaScriptEnabled' | 'injectedJavaScript' | 'injectedJavaScriptBeforeContentLoaded'>
  & { allowedUrl?: string };

export type HarnessWindow = typeof window & {
  mountWebView: (props: HarnessProps) => void;
  webView: MountedFrame;
  webViewLog: string[];
};

const harnessWindow = window as HarnessWindow;
const log: string[] = [];

const container = document.createElement('div');
container.style.cssText = 'position:absolute;left:100px;top:50px;width:800px;height:600px';
container.addEventListener('pointerdown', event => log.push(`pointerdown ${event.clientX},${event.clientY}`));
document.body.append(container);

harnessWindow.webViewLog = log;
harnessWindow.mountWebView = (props) => {
  const sourceUrl = props.source && 'uri' in props.source ? props.source.uri : 'about:blank';
  harnessWindow.webView = mountFrame(container, () => ({
    ...props,
    onLoadStart: () => log.push('loadStart'),
    onLoad: ({ nativeEvent }) => log.push(`load ${nativeEvent.title}`),
    onError: () => log.push('error'),
    onHttpError: ({ nativeEvent }) => log.push(`httpError ${nativeEvent.statusCode}`),
    onMessage: ({ nativeEvent }) => log.push(`message ${nativeEvent.data}`),
    onOpenWindow: ({ nativeEvent }) => log.push(`openWindow ${nativeEvent.targetUrl}`),
    onShouldStartLoadWithRequest: ({ url }) => {
      const isAllowed = url === sourceUrl || url === props.allowedUrl;
      if (!isAllowed)
        log.push(`refused ${url}`);
      return isAllowed;
    },
  }));
};
