import type { FeedName } from './indigo-urls';
import type { ServerAccess } from './server-access';
import type { DeviceServices, Socket } from '@/platform/platform-services';
import { getAuthorizationHeaders, getFeedUrl } from './indigo-urls';
import { PAGE_OBJECT_TYPE, VARIABLE_OBJECT_TYPE } from './wire-schemas';

/** Android has no timeout of its own for the upgrade. */
export const OPEN_TIMEOUT_MS = 10_000;
/** Longer than the open timeout, since a list can be megabytes long and the reflector is slow. */
export const LIST_TIMEOUT_MS = 20_000;

const OBJECT_TYPES = { 'variable-feed': VARIABLE_OBJECT_TYPE, 'page-feed': PAGE_OBJECT_TYPE } as const;

type FeedSocketOptions = {
  feedName: FeedName;
  onMessage: (data: unknown) => void;
  /** Called once, when the socket fails, closes or times out. Never called synchronously or after `close`. */
  onClose: () => void;
};

type FeedSocket = {
  /** Returns false when the socket is not open. */
  send: (message: object) => boolean;
  /** Call it when the list has arrived. */
  cancelTimeout: () => void;
  close: () => void;
};

/** Opens a feed and requests its list, since the server sends no initial state. */
export function openFeedSocket(
  platform: Pick<DeviceServices, 'createWebSocket'>,
  access: ServerAccess,
  { feedName, onMessage, onClose }: FeedSocketOptions,
): FeedSocket {
  let status: 'opening' | 'open' | 'closed' = 'opening';
  let socket: Socket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimeout(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(handleFailure, delayMs);
  }

  function close(): void {
    status = 'closed';
    clearTimeout(timer);
    socket?.close();
  }

  function handleFailure(): void {
    if (status === 'closed')
      return;
    close();
    onClose();
  }

  function send(message: object): boolean {
    if (status === 'open')
      socket?.send(JSON.stringify(message));
    return status === 'open';
  }

  function handleOpen(): void {
    // Android ignores `close` while a socket is connecting, so a superseded socket can still open.
    if (status === 'closed')
      return socket?.close();
    status = 'open';
    startTimeout(LIST_TIMEOUT_MS);
    send({ id: 'list', message: 'refresh', objectType: OBJECT_TYPES[feedName] });
  }

  startTimeout(OPEN_TIMEOUT_MS);
  try {
    socket = platform.createWebSocket(getFeedUrl(access, feedName), getAuthorizationHeaders(access), {
      onOpen: handleOpen,
      onMessage: data => status === 'open' && onMessage(data),
      onClose: handleFailure,
    });
  }
  catch {
    // A URL or header that the platform rejects counts as a failed attempt.
    startTimeout(0);
  }

  return { send, cancelTimeout: () => clearTimeout(timer), close };
}
