import type { ReconnectLoop } from './reconnect-loop';
import type { VariableFeed } from '@/lib/indigo/variable-feed';
import type { Unsubscribe } from '@/lib/signal';
import type { Controller, ControllerContext } from '@/stores/controller';
import { combineSubscriptions } from '@/lib/signal';
import { getServerAccess, onServerAccessChange } from '@/stores/credentials';
import { startKnownPagesSync } from './known-pages-sync';
import { startReconnectLoop } from './reconnect-loop';
import { createVariableCache } from './variable-cache';

export type ConnectionController = Controller & {
  variableFeed: VariableFeed;
  /** Replaces the connection at once and resets the backoff. */
  reconnect: () => void;
};

export function createConnectionController(context: ControllerContext): ConnectionController {
  const { stores, platform } = context;
  const variables = createVariableCache();
  let loop: ReconnectLoop | null = null;

  function logMissingSecret(): void {
    const { isLoaded, credential } = stores.credentials.getState();
    if (isLoaded && !credential && stores.runtime.getState().configured)
      stores.logEvent({ code: 'secretMissing' });
  }

  function stopLoop(): void {
    loop?.stop();
    loop = null;
  }

  function reconnect(): void {
    stopLoop();
    const access = getServerAccess(stores);
    if (access && stores.runtime.getState().configured)
      loop = startReconnectLoop(context, access, variables);
  }

  function handleAccessChange(): void {
    variables.clear();
    reconnect();
  }

  // Timers stop in the background, and the system may have closed the socket without an event.
  function handleForeground(): void {
    loop?.restartHeartbeat();
    loop?.restartAttempt();
  }

  function start(): Unsubscribe {
    const unsubscribe = combineSubscriptions([
      startKnownPagesSync(context),
      onServerAccessChange(stores, handleAccessChange),
      stores.runtime.subscribe(runtime => runtime.configured, reconnect),
      stores.credentials.subscribe(credentials => credentials.isLoaded, logMissingSecret, { fireImmediately: true }),
      stores.session.subscribe(session => session.lastTouchAt, () => loop?.skipDelay()),
      platform.appState.onActiveChange(isActive => isActive && handleForeground()),
      platform.network.onConnectivityChange(isConnected => isConnected && loop?.restartAttempt()),
      stopLoop,
    ]);
    reconnect();
    return unsubscribe;
  }

  return {
    start,
    reconnect,
    variableFeed: {
      onEvent: variables.onEvent,
      getVariable: variables.getVariable,
      writeVariable: (variableId, value) => loop?.writeVariable(variableId, value) ?? false,
    },
  };
}
