import type { RuntimeState } from './runtime-schema';
import type { SessionState } from './session-state';
import type { Settings } from './settings-schema';
import type { Stores } from './stores';
import type { ServerAccess } from '@/lib/indigo/server-access';
import type { PlatformServices } from '@/platform/platform-services';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { getServerAccess, onServerAccessChange } from './credentials';

export type AppContextValue = { stores: Stores; platform: PlatformServices };

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context)
    throw new Error('useAppContext requires an AppContext provider.');
  return context;
}

export function useSettings<Selection>(selector: (settings: Settings) => Selection): Selection {
  return useStore(useAppContext().stores.settings, selector);
}

export function useRuntime<Selection>(selector: (runtime: RuntimeState) => Selection): Selection {
  return useStore(useAppContext().stores.runtime, selector);
}

export function useSession<Selection>(selector: (session: SessionState) => Selection): Selection {
  return useStore(useAppContext().stores.session, selector);
}

export function useServerAccess(): ServerAccess | null {
  const { stores } = useAppContext();
  const subscribe = useCallback((listener: () => void) => onServerAccessChange(stores, listener), [stores]);
  return useSyncExternalStore(subscribe, () => getServerAccess(stores));
}

/** Whether secure storage has been read and holds no secret for the configured server. */
export function useIsSecretMissing(): boolean {
  const isLoaded = useStore(useAppContext().stores.credentials, credentials => credentials.isLoaded);
  return useServerAccess() === null && isLoaded;
}
