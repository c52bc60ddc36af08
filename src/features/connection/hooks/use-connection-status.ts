import type { ConnectionState } from '@/stores/session-state';
import { useStore } from 'zustand';
import { useAppContext, useServerAccess, useSession } from '@/stores/app-context';

export type ConnectionStatus = Exclude<ConnectionState, 'idle'> | 'secretMissing';

/** Returns the connection state as the owner sees it: `idle` means that the secret is either still loading or missing. */
export function useConnectionStatus(): ConnectionStatus {
  const connectionState = useSession(session => session.connectionState);
  const isCredentialLoaded = useStore(useAppContext().stores.credentials, credentials => credentials.isLoaded);
  const access = useServerAccess();
  if (connectionState !== 'idle')
    return connectionState;
  return isCredentialLoaded && !access ? 'secretMissing' : 'connecting';
}
