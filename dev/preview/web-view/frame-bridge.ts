// Runs first in each document of a web view's iframe, and does there what the native web view does.
import type { FrameCommand, FrameEvent, FrameScripts } from './frame-messages';
import { FRAME_NAME_PREFIX } from './frame-messages';

type PostEvent = (event: FrameEvent) => void;

function runScript(script: string): void {
  if (!script)
    return;
  const element = document.createElement('script');
  element.textContent = script;
  document.documentElement.append(element);
  element.remove();
}

function forwardPointerEvents(postEvent: PostEvent): void {
  // Injected scripts may replace these getters, and the app needs the true screen coordinates.
  const nativeProperties = Object.create(null, Object.getOwnPropertyDescriptors(MouseEvent.prototype)) as MouseEvent;
  for (const eventType of ['pointerdown', 'pointerup', 'pointercancel'] as const) {
    window.addEventListener(eventType, (event) => {
      if (!event.isTrusted)
        return;
      const { pointerId, pointerType, isPrimary, button, buttons } = event;
      const x = Reflect.get(nativeProperties, 'clientX', event);
      const y = Reflect.get(nativeProperties, 'clientY', event);
      postEvent({ type: 'pointer', pointer: { eventType, x, y, pointerId, pointerType, isPrimary, button, buttons } });
    }, true);
  }
}

function reportNewWindows(postEvent: PostEvent): void {
  window.open = (url = 'about:blank') => {
    postEvent({ type: 'windowRequested', targetUrl: new URL(url, document.baseURI).href });
    return null;
  };
  window.addEventListener('click', (event) => {
    const anchor = event.target instanceof Element ? event.target.closest<HTMLAnchorElement>('a[href][target="_blank"]') : null;
    if (anchor && !event.defaultPrevented) {
      event.preventDefault();
      postEvent({ type: 'windowRequested', targetUrl: anchor.href });
    }
  });
}

/**
 * The app's decision arrives asynchronously, so each navigation is cancelled, and repeated when it is allowed.
 * Returns the function that repeats one.
 */
function interceptNavigations(postEvent: PostEvent): (targetUrl: string) => void {
  let isAllowed = false;
  if ('navigation' in window) {
    window.navigation.addEventListener('navigate', (event) => {
      // As on Android, the app is not asked about a POST.
      if (isAllowed || event.defaultPrevented || !event.cancelable || event.destination.sameDocument || event.formData)
        return;
      event.preventDefault();
      postEvent({ type: 'navigationRequested', targetUrl: event.destination.url, isUserInitiated: event.userInitiated });
    });
    window.navigation.addEventListener('currententrychange', () => postEvent({ type: 'urlChanged' }));
  }
  return (targetUrl) => {
    isAllowed = true;
    location.replace(targetUrl);
    isAllowed = false;
  };
}

function installBridge(previewOrigin: string, statusCode: number): void {
  const scripts = JSON.parse(window.name.slice(FRAME_NAME_PREFIX.length)) as FrameScripts;
  const postEvent: PostEvent = event => window.parent.postMessage({ ...event, url: location.href, title: document.title }, previewOrigin);

  postEvent({ type: 'started', statusCode });
  Object.assign(window, { ReactNativeWebView: { postMessage: (data: string) => postEvent({ type: 'message', data }) } });
  forwardPointerEvents(postEvent);
  reportNewWindows(postEvent);
  runScript(scripts.beforeContent);
  // Added after the injected script's listeners, because a native web view never sees a navigation that they cancel.
  const navigateTo = interceptNavigations(postEvent);

  window.addEventListener('load', () => {
    runScript(scripts.afterLoad ?? scripts.beforeContent);
    postEvent({ type: 'loaded' });
  });
  window.addEventListener('message', (event: MessageEvent<FrameCommand>) => {
    if (event.source !== window.parent)
      return;
    event.stopImmediatePropagation();
    const command = event.data;
    if (command.type === 'runScript')
      runScript(command.script);
    else
      navigateTo(command.targetUrl);
  });
}

function getParentOrigin(): string | undefined {
  // Older versions of Firefox have no `ancestorOrigins`.
  return location.ancestorOrigins?.[0] ?? (window.parent === window ? undefined : URL.parse(document.referrer)?.origin);
}

const { previewOrigin, statusCode } = document.currentScript?.dataset ?? {};
document.currentScript?.remove();
// The frame's name holds code, so only the preview may supply it.
if (previewOrigin && getParentOrigin() === previewOrigin && window.name.startsWith(FRAME_NAME_PREFIX))
  installBridge(previewOrigin, Number(statusCode));
