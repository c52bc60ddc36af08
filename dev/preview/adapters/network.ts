import type { DeviceServices } from '@/platform/platform-services';
import { addApiKey } from './add-api-key';
import { deviceConditions } from './simulated-device';

export const network: DeviceServices['network'] = {
  onConnectivityChange: listener => deviceConditions.subscribe(conditions => conditions.isConnected, isConnected => listener(isConnected)),
};

export const sendRequest: DeviceServices['fetch'] = async (url, request) => {
  if (!deviceConditions.getState().isConnected)
    throw new TypeError('The simulated device is offline.');
  return fetch(url, request);
};

export const createWebSocket: DeviceServices['createWebSocket'] = (url, headers, handlers) => {
  if (!deviceConditions.getState().isConnected) {
    setTimeout(handlers.onClose);
    return { send: () => {}, close: () => {} };
  }
  const socket = new WebSocket(addApiKey(url, headers));
  const unsubscribe = network.onConnectivityChange(() => socket.close());
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(event.data);
  socket.onclose = () => {
    unsubscribe();
    handlers.onClose();
  };
  return { send: text => socket.send(text), close: () => socket.close() };
};
