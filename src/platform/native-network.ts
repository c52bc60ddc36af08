import type { DeviceServices } from './platform-services';
import { addNetworkStateListener } from 'expo-network';
import { fetch } from 'expo/fetch';

/** React Native's constructor takes request headers, which the DOM type lacks. */
type NativeWebSocketConstructor = new (url: string, protocols: null, options: { headers: Record<string, string> }) => WebSocket;

export const nativeFetch: DeviceServices['fetch'] = (url, request) => fetch(url, request);

export const createNativeWebSocket: DeviceServices['createWebSocket'] = (url, headers, handlers) => {
  const socket = new (WebSocket as unknown as NativeWebSocketConstructor)(url, null, { headers });
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(event.data);
  // React Native follows every error event with a close event.
  socket.onclose = () => handlers.onClose();
  return { send: text => socket.send(text), close: () => socket.close() };
};

export const nativeNetwork: DeviceServices['network'] = {
  onConnectivityChange: (listener) => {
    const subscription = addNetworkStateListener(state => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
