import type { SocketHandlers } from '@/platform/platform-services';
import { LIST_TIMEOUT_MS, OPEN_TIMEOUT_MS, openFeedSocket } from './feed-socket';

const ACCESS = { origin: 'http://indigo.test:8176', secret: 'secret' };

function openSocket() {
  const nativeSocket = { send: jest.fn(), close: jest.fn() };
  const createWebSocket = jest.fn((_url: string, _headers: object, _handlers: SocketHandlers) => nativeSocket);
  const listeners = { onMessage: jest.fn(), onClose: jest.fn() };
  const socket = openFeedSocket({ createWebSocket }, ACCESS, { feedName: 'variable-feed', ...listeners });
  return { socket, nativeSocket, nativeHandlers: createWebSocket.mock.calls[0]?.[2], ...listeners };
}

beforeEach(() => void jest.useFakeTimers());

describe('openFeedSocket', () => {
  it('times out on a socket that does not open', () => {
    const { onClose } = openSocket();

    jest.advanceTimersByTime(OPEN_TIMEOUT_MS);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('allows the list its own timeout after the socket opens', () => {
    const { nativeHandlers, onClose } = openSocket();
    nativeHandlers?.onOpen();

    jest.advanceTimersByTime(LIST_TIMEOUT_MS - 1);
    expect(onClose).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes a superseded socket again when it opens late, as on Android', () => {
    const { socket, nativeSocket, nativeHandlers } = openSocket();
    socket.close();

    nativeHandlers?.onOpen();

    expect(nativeSocket.close).toHaveBeenCalledTimes(2);
    expect(nativeSocket.send).not.toHaveBeenCalled();
  });

  it('reports nothing after it was closed', () => {
    const { socket, nativeHandlers, onMessage, onClose } = openSocket();
    nativeHandlers?.onOpen();
    socket.close();

    nativeHandlers?.onMessage('{}');
    nativeHandlers?.onClose();

    expect(onMessage).not.toHaveBeenCalled();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('reports a constructor that throws as an asynchronous close', () => {
    const onClose = jest.fn();
    const createWebSocket = () => {
      throw new Error('Invalid header value');
    };

    openFeedSocket({ createWebSocket }, ACCESS, { feedName: 'page-feed', onMessage: jest.fn(), onClose });
    expect(onClose).not.toHaveBeenCalled();

    jest.advanceTimersByTime(0);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
