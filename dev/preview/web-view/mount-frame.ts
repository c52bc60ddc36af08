import type { FrameCommand, FrameMessage } from './frame-messages';
import type { PlatformWebViewProps } from '@/platform/platform-services';
import { deviceConditions, webViewTerminationSignal } from '../adapters/simulated-device';
import { createFrame, dispatchPointerEvent } from './create-frame';
import { createWebViewCallbacks } from './web-view-callbacks';

/** The iframe's `load` event can overtake the bridge's first message. */
const BRIDGE_TIMEOUT_MS = 250;

export type MountedFrame = {
  sendCommand: (command: FrameCommand) => void;
  unmount: () => void;
};

/** Loads the current `source` in a new iframe in `container`, and translates the bridge's messages to the props' handlers. */
export function mountFrame(container: HTMLElement, getProps: () => PlatformWebViewProps): MountedFrame {
  const callbacks = createWebViewCallbacks(getProps);
  const frame = createFrame(getProps());
  const sourceUrl = frame.src || 'about:blank';
  const listeners = new AbortController();
  // An error page has no bridge, so a load that no bridge announced is a failed one.
  let unannouncedLoadCount = 0;
  let errorTimer: ReturnType<typeof setTimeout> | undefined;
  let bridgeOrigin: string | undefined;

  function sendCommand(command: FrameCommand): void {
    if (bridgeOrigin)
      frame.contentWindow?.postMessage(command, bridgeOrigin === 'null' ? '*' : bridgeOrigin);
  }

  function handleMessage({ source, origin, data: message }: MessageEvent<FrameMessage>): void {
    if (source === null || source !== frame.contentWindow)
      return;
    switch (message.type) {
      case 'started':
        bridgeOrigin = origin;
        unannouncedLoadCount -= 1;
        clearTimeout(errorTimer);
        callbacks.reportLoadStart(message);
        return message.statusCode >= 400 ? callbacks.reportHttpError(message, message.statusCode) : undefined;
      case 'loaded':
        return callbacks.reportLoad(message);
      case 'urlChanged':
        return callbacks.reportUrlChange(message);
      case 'message':
        return callbacks.reportMessage(message, message.data);
      case 'navigationRequested':
        if (callbacks.requestLoad(message.targetUrl, message.isUserInitiated))
          sendCommand({ type: 'navigate', targetUrl: message.targetUrl });
        return;
      case 'windowRequested':
        return callbacks.reportNewWindow(message.targetUrl);
      case 'pointer':
        return dispatchPointerEvent(frame, message.pointer);
    }
  }

  function handleLoad(): void {
    if (getProps().javaScriptEnabled === false) {
      callbacks.reportLoadStart({ url: sourceUrl, title: '' });
      callbacks.reportLoad({ url: sourceUrl, title: '' });
      return;
    }
    unannouncedLoadCount += 1;
    if (unannouncedLoadCount > 0)
      errorTimer = setTimeout(callbacks.reportConnectionError, BRIDGE_TIMEOUT_MS, sourceUrl);
  }

  window.addEventListener('message', handleMessage, { signal: listeners.signal });
  frame.addEventListener('load', handleLoad, { signal: listeners.signal });
  const unsubscribe = webViewTerminationSignal.subscribe(() => {
    frame.remove();
    callbacks.reportTermination(sourceUrl);
  });

  if (frame.src && !deviceConditions.getState().isConnected)
    errorTimer = setTimeout(callbacks.reportConnectionError, 0, sourceUrl);
  else if (callbacks.requestFirstLoad(sourceUrl))
    container.append(frame);

  return {
    sendCommand,
    unmount: () => {
      listeners.abort();
      unsubscribe();
      clearTimeout(errorTimer);
      frame.remove();
    },
  };
}
