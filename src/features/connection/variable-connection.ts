import type { ServerAccess } from '@/lib/indigo/server-access';
import type { VariableMessage } from '@/lib/indigo/wire-schemas';
import type { DeviceServices } from '@/platform/platform-services';
import { openFeedSocket } from '@/lib/indigo/feed-socket';
import { decodeVariableMessage, VARIABLE_OBJECT_TYPE } from '@/lib/indigo/wire-schemas';

/** Each heartbeat must be answered before the next, so a silent server is detected within two intervals. */
export const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_REQUEST_ID = 'heartbeat';

export type CloseReason = 'attemptFailed' | 'disconnected' | 'heartbeatTimeout';

type VariableConnectionHandlers = {
  getHeartbeatVariableId: () => number | undefined;
  /** The first message is the list, which establishes the connection. Replies to heartbeats are not passed on. */
  onMessage: (message: VariableMessage) => void;
  onInvalidMessage: (description: string) => void;
  /** Never called after `close`. */
  onClose: (reason: CloseReason) => void;
};

export type VariableConnection = {
  writeVariable: (variableId: number, value: string) => boolean;
  /** Sends a heartbeat now, and allows a full interval for its reply. */
  restartHeartbeat: () => void;
  close: () => void;
};

/** One socket on the variable feed, from the attempt until it closes. */
export function openVariableConnection(platform: DeviceServices, access: ServerAccess, handlers: VariableConnectionHandlers): VariableConnection {
  let isEstablished = false;
  let isAwaitingReply = false;
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = openFeedSocket(platform, access, {
    feedName: 'variable-feed',
    onMessage: handleData,
    onClose: () => closeWithReason(isEstablished ? 'disconnected' : 'attemptFailed'),
  });

  function close(): void {
    clearTimeout(heartbeatTimer);
    socket.close();
  }

  function closeWithReason(reason: CloseReason): void {
    close();
    handlers.onClose(reason);
  }

  function scheduleHeartbeat(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => isAwaitingReply ? closeWithReason('heartbeatTimeout') : sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  // The v2 API has no ping. On a server with no variables, the ID is undefined and the empty list is requested.
  function sendHeartbeat(): void {
    isAwaitingReply = true;
    scheduleHeartbeat();
    socket.send({ id: HEARTBEAT_REQUEST_ID, message: 'refresh', objectType: VARIABLE_OBJECT_TYPE, objectId: handlers.getHeartbeatVariableId() });
  }

  function handleData(data: unknown): void {
    isAwaitingReply = false;
    const message = decodeVariableMessage(data);

    if (message.message === 'invalid') {
      if (message.requestId !== HEARTBEAT_REQUEST_ID)
        handlers.onInvalidMessage(message.description);
    }
    else if (isEstablished) {
      if (message.message !== 'refresh')
        handlers.onMessage(message);
    }
    else if (message.message === 'refresh' && message.list) {
      isEstablished = true;
      socket.cancelTimeout();
      scheduleHeartbeat();
      handlers.onMessage(message);
    }
  }

  return {
    writeVariable: (objectId, value) => isEstablished && socket.send({ message: 'indigo.variable.updateValue', objectId, parameters: { value } }),
    restartHeartbeat: sendHeartbeat,
    close,
  };
}
