import type { DeviceServices } from '@/platform/platform-services';
import WebSocket from 'ws';

/** Real HTTP and sockets, for protocol tests against the mock server. */
export const nodeNetwork: Pick<DeviceServices, 'fetch' | 'createWebSocket'> = {
  fetch: (url, request) => fetch(url, request),
  createWebSocket: (url, headers, handlers) => {
    const socket = new WebSocket(url, { headers });
    socket.on('open', handlers.onOpen);
    socket.on('message', (data, isBinary) => handlers.onMessage(isBinary ? data : data.toString()));
    socket.on('close', handlers.onClose);
    // A close event follows every error.
    socket.on('error', () => {});
    return { send: text => socket.send(text), close: () => socket.terminate() };
  },
};
