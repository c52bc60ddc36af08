import type { PageMessage } from '@/lib/page-bridge/page-messages';

export type PostMessage = (message: PageMessage) => void;

type WebViewWindow = { ReactNativeWebView?: { postMessage: (data: string) => void } };

export function createPostMessage(token: string): PostMessage {
  return message => (window as WebViewWindow).ReactNativeWebView?.postMessage(JSON.stringify({ token, message }));
}
