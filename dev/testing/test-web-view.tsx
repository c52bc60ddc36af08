import type { FakeIndigo } from '../fakes/fake-indigo';
import type { PageCommand, PageScriptOptions } from '@/lib/page-bridge/page-commands';
import type { PageMessage } from '@/lib/page-bridge/page-messages';
import type { PlatformWebViewProps } from '@/platform/platform-services';
import { useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { WebView } from 'react-native-webview';
import { COMMAND_RECEIVER_NAME } from '@/lib/page-bridge/page-commands';

export const DETECTED_SIZE = { width: 1024, height: 704 };

function parseLastArgument<Value>(script: string, functionName: string): Value {
  const argumentText = script.slice(script.lastIndexOf(`${functionName}(`) + functionName.length + 1);
  return JSON.parse(argumentText.slice(0, argumentText.replace(/\}\)\(\); true;$/, '').lastIndexOf('}') + 1));
}

/** The page inside one mounted web view. It simulates the page script. */
export class TestPage {
  readonly commands: PageCommand[] = [];
  /** How often the app has injected the page script through the handle. */
  installCount = 0;
  /** Set it to simulate a page that hangs. */
  isUnresponsive = false;

  constructor(public props: PlatformWebViewProps) {}

  /** Returns the commands of one type that the page has received, oldest first. */
  getCommands<Type extends PageCommand['type']>(type: Type) {
    return this.commands.filter((command): command is Extract<PageCommand, { type: Type }> => command.type === type);
  }

  get url(): string | undefined {
    return this.props.source && 'uri' in this.props.source ? this.props.source.uri : undefined;
  }

  get scriptOptions(): PageScriptOptions {
    return parseLastArgument(this.props.injectedJavaScriptBeforeContentLoaded ?? '', 'installPageScript');
  }

  updateProps(props: PlatformWebViewProps): void {
    this.props = props;
  }

  /** Calls a web view callback, such as `onHttpError`, with a native event. */
  emitEvent(propName: keyof PlatformWebViewProps, nativeEvent: object = {}): void {
    this.props[propName]?.({ nativeEvent: { url: this.url, ...nativeEvent }, preventDefault: () => {} });
  }

  postMessage(message: PageMessage): void {
    this.emitEvent('onMessage', { data: JSON.stringify({ token: this.scriptOptions.token, message }) });
  }

  receiveScript(script: string): void {
    if (script === this.props.injectedJavaScript) {
      this.installCount += 1;
      return;
    }
    const command = parseLastArgument<PageCommand>(script, COMMAND_RECEIVER_NAME);
    this.commands.push(command);
    if (command.type === 'ping' && !this.isUnresponsive)
      void Promise.resolve().then(() => this.postMessage({ type: 'pong' }));
  }

  async loadFrom(server: FakeIndigo, signal: AbortSignal): Promise<void> {
    if (!this.url)
      return;
    const response = await server.fetch(this.url, { headers: {}, signal, credentials: 'omit', redirect: 'manual' }).catch(() => null);
    if (signal.aborted)
      return;
    if (!response)
      return this.emitEvent('onError', { code: -1004, description: 'Could not connect to the server.' });
    if (response.status !== 200)
      return this.emitEvent('onHttpError', { statusCode: response.status });
    this.postMessage({ type: 'ready', detectedSize: DETECTED_SIZE });
  }
}

/** Returns a `WebView` that renders react-native-webview's JS layer and loads its page from `server`, and the mounted pages. */
export function createTestWebView(server: FakeIndigo) {
  const mountedPages = new Set<TestPage>();

  function TestWebView({ ref, ...props }: PlatformWebViewProps) {
    const [page] = useState(() => new TestPage(props));
    useLayoutEffect(() => page.updateProps(props));
    useImperativeHandle(ref, () => ({ injectJavaScript: script => page.receiveScript(script) }), [page]);

    useEffect(() => {
      const abortController = new AbortController();
      mountedPages.add(page);
      void page.loadFrom(server, abortController.signal);
      return () => {
        abortController.abort();
        mountedPages.delete(page);
      };
    }, [page]);

    return <WebView {...props} />;
  }

  return { WebView: TestWebView, mountedPages };
}
