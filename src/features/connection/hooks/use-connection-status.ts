import type { ConnectionState } from '@/stores/session-state';
import { useIsSecretMissing, useSession } from '@/stores/app-context';

export type ConnectionStatus = Exclude<ConnectionState, 'idle'> | 'secretMissing';

/** Returns the connection state as the owner sees it: `idle` means that the secret is either still loading or missing. */
export function useConnectionStatus(): ConnectionStatus {
  const connectionState = useSession(session => session.connectionState);
  const isSecretMissing = useIsSecretMissing();
  if (connectionState !== 'idle')
    return connectionState;
  return isSecretMissing ? 'secretMissing' : 'connecting';
}
