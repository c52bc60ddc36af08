import type { VariableCache } from './variable-cache';
import type { CloseReason, VariableConnection } from './variable-connection';
import type { ServerAccess } from '@/lib/indigo/server-access';
import type { VariableMessage } from '@/lib/indigo/wire-schemas';
import type { ControllerContext } from '@/stores/controller';
import type { ConnectionState } from '@/stores/session-state';
import { getBackoffDelay, MAX_BACKOFF_DELAY_MS } from '@/lib/backoff';
import { checkSecret } from '@/lib/indigo/http-client';
import { openVariableConnection } from './variable-connection';

export type ReconnectLoop = {
  writeVariable: VariableConnection['writeVariable'];
  /** Skips the backoff delay. An attempt in flight continues, so frequent calls cannot starve it. */
  skipDelay: () => void;
  /** Starts an attempt unless connected, replacing one in flight, which may be waiting on a network that is gone. */
  restartAttempt: () => void;
  /** Tests an established connection at once. */
  restartHeartbeat: () => void;
  stop: () => void;
};

/** Keeps exactly one connection to the server of `access`, and publishes `session.connectionState`. */
export function startReconnectLoop({ stores, platform }: ControllerContext, access: ServerAccess, variables: VariableCache): ReconnectLoop {
  const getState = () => stores.session.getState().connectionState;
  let connection: VariableConnection | null = null;
  let secretCheck: AbortController | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let attemptIndex = 0;

  function setState(connectionState: ConnectionState): void {
    if (connectionState !== getState())
      stores.session.setState({ connectionState });
  }

  function openConnection(): void {
    clearTimeout(retryTimer);
    connection?.close();
    connection = openVariableConnection(platform, access, {
      getHeartbeatVariableId: variables.getHeartbeatVariableId,
      onMessage: handleMessage,
      onInvalidMessage: value => stores.logEvent({ code: 'invalidMessage', value }),
      onClose: handleClose,
    });
  }

  function retryConnection(): void {
    stores.logEvent({ code: 'reconnectAttempt' });
    openConnection();
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(retryConnection, getState() === 'authFailed' ? MAX_BACKOFF_DELAY_MS : getBackoffDelay(attemptIndex++));
  }

  function handleMessage(message: VariableMessage): void {
    if (message.message === 'refresh') {
      attemptIndex = 0;
      secretCheck?.abort();
      stores.logEvent({ code: 'connected' });
      setState('connected');
    }
    variables.applyMessage(message);
  }

  function handleClose(reason: CloseReason): void {
    connection = null;
    scheduleRetry();
    if (reason === 'attemptFailed')
      void confirmAuthFailure();
    else
      stores.logEvent({ code: reason });
    if (getState() !== 'authFailed')
      setState('reconnecting');
  }

  // Indigo drops the socket of a wrong secret exactly as a network fault does, so only HTTP tells them apart.
  async function confirmAuthFailure(): Promise<void> {
    if (secretCheck)
      return;
    const { signal } = secretCheck = new AbortController();
    const result = await checkSecret(platform, access, signal);
    secretCheck = null;

    const state = result === 'authRefused' ? 'authFailed' : 'reconnecting';
    if (signal.aborted || state === getState())
      return;
    if (state === 'authFailed')
      stores.logEvent({ code: 'authFailed' });
    setState(state);
    if (!connection)
      scheduleRetry();
  }

  setState('connecting');
  openConnection();

  return {
    writeVariable: (variableId, value) => connection?.writeVariable(variableId, value) ?? false,
    skipDelay: () => {
      if (!connection)
        retryConnection();
    },
    restartAttempt: () => {
      if (getState() !== 'connected')
        retryConnection();
    },
    restartHeartbeat: () => {
      if (getState() === 'connected')
        connection?.restartHeartbeat();
    },
    stop: () => {
      clearTimeout(retryTimer);
      secretCheck?.abort();
      connection?.close();
      setState('idle');
    },
  };
}
