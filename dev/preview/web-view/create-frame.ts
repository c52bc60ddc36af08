import type { ForwardedPointer, FrameScripts } from './frame-messages';
import type { PlatformWebViewProps } from '@/platform/platform-services';
import { addApiKey } from '../adapters/add-api-key';
import { BRIDGE_SCRIPT_PATH, FRAME_NAME_PREFIX } from './frame-messages';
import { insertBridge } from './insert-bridge';

/** Creates the iframe for `props.source`. It starts loading when it is attached. */
export function createFrame(props: PlatformWebViewProps): HTMLIFrameElement {
  const { source = { html: '' }, javaScriptEnabled = true } = props;
  const { injectedJavaScriptBeforeContentLoaded: beforeContent = '', injectedJavaScript: afterLoad = '' } = props;
  const scripts: FrameScripts = afterLoad === beforeContent ? { beforeContent } : { beforeContent, afterLoad };

  const frame = document.createElement('iframe');
  frame.name = FRAME_NAME_PREFIX + JSON.stringify(scripts);
  frame.title = 'Web view';
  frame.tabIndex = -1;
  frame.allow = 'autoplay';
  frame.style.cssText = 'position:absolute;inset:0;width:100%;height:100%;border:0;color-scheme:light';
  frame.setAttribute('sandbox', javaScriptEnabled ? 'allow-scripts allow-forms' : '');
  // Without scripts nothing forwards pointer events, so they have to reach the app directly.
  if (!javaScriptEnabled)
    frame.style.pointerEvents = 'none';

  if ('uri' in source) {
    frame.sandbox.add('allow-same-origin');
    frame.src = addApiKey(source.uri, source.headers as Record<string, string> | undefined);
  }
  else {
    const bridgeElement = `<script src="${BRIDGE_SCRIPT_PATH}" data-preview-origin="${location.origin}" data-status-code="200"></script>`;
    frame.srcdoc = javaScriptEnabled ? insertBridge(source.html, bridgeElement) : source.html;
  }

  // react-native-gesture-handler captures the pointer on an event's target, which would take it from the page.
  frame.setPointerCapture = () => {};
  frame.releasePointerCapture = () => {};
  return frame;
}

/** Repeats a pointer event from inside `frame` in the app's document, where it bubbles to the app's gesture handlers. */
export function dispatchPointerEvent(frame: HTMLIFrameElement, { eventType, x, y, ...properties }: ForwardedPointer): void {
  const bounds = frame.getBoundingClientRect();
  const scale = bounds.width / frame.offsetWidth;
  frame.dispatchEvent(new PointerEvent(eventType, { ...properties, bubbles: true, clientX: bounds.left + x * scale, clientY: bounds.top + y * scale }));
}
