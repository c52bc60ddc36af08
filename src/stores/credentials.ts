import type { Controller, ControllerContext } from './controller';
import type { Settings } from './settings-schema';
import type { Stores } from './stores';
import type { ServerAccess } from '@/lib/indigo/server-access';
import type { Unsubscribe } from '@/lib/signal';
import { z } from 'zod';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { parseJson } from '@/lib/parse-json';
import { combineSubscriptions } from '@/lib/signal';
import { DEFAULT_SERVER_STATE } from './runtime-schema';

export const SECURE_STORAGE_KEYS = { credential: 'credential', pinHash: 'pinHash' } as const;
const INSTALL_MARKER_KEY = 'installMarker';
const READ_RETRY_DELAY_MS = 10_000;

const credentialSchema = z.object({ origin: z.string(), secret: z.string() });

/** Returns the saved secret only when it was saved for the configured server. */
export function getServerAccess({ settings, credentials }: Stores): ServerAccess | null {
  const { credential } = credentials.getState();
  return credential?.origin === getServerOrigin(settings.getState().server) ? credential : null;
}

/** Returns the saved secret of any server. It is for masking only: requests use `getServerAccess`. */
export function getSecretToMask({ credentials }: Stores): string | undefined {
  return credentials.getState().credential?.secret;
}

/** Calls `listener` whenever the result of `getServerAccess` changes. */
export function onServerAccessChange(stores: Stores, listener: (access: ServerAccess | null) => void): Unsubscribe {
  let previousAccess = getServerAccess(stores);
  function notifyOnChange(): void {
    const access = getServerAccess(stores);
    if (access !== previousAccess) {
      previousAccess = access;
      listener(access);
    }
  }
  return combineSubscriptions([stores.settings.subscribe(notifyOnChange), stores.credentials.subscribe(notifyOnChange)]);
}

/**
 * Saves `secret` for `settings.server` and applies `settings`. When secure storage rejects, nothing changes.
 * A change of origin also resets the state that came from the previous server.
 */
export async function saveServerConnection(
  { stores, platform }: ControllerContext,
  settings: Partial<Settings> & Pick<Settings, 'server'>,
  secret: string,
): Promise<void> {
  const credential = { origin: getServerOrigin(settings.server), secret };
  await platform.secureStorage.setItem(SECURE_STORAGE_KEYS.credential, JSON.stringify(credential));
  platform.storage.set(INSTALL_MARKER_KEY, 'true');

  const isNewServer = credential.origin !== getServerOrigin(stores.settings.getState().server);
  stores.settings.setState(settings);
  if (isNewServer)
    stores.runtime.setState(DEFAULT_SERVER_STATE);
  stores.credentials.setState({ isLoaded: true, credential });
}

export async function deleteSecureValues({ stores, platform }: ControllerContext): Promise<void> {
  await Promise.all(Object.values(SECURE_STORAGE_KEYS).map(key => platform.secureStorage.deleteItem(key)));
  stores.credentials.setState({ credential: null });
}

async function readCredential(context: ControllerContext): Promise<ServerAccess | null> {
  const { storage, secureStorage } = context.platform;
  // The iOS keychain survives an uninstall and MMKV does not, so a missing marker identifies a previous install's values.
  if (storage.getString(INSTALL_MARKER_KEY) === undefined) {
    await deleteSecureValues(context);
    storage.set(INSTALL_MARKER_KEY, 'true');
  }
  const text = await secureStorage.getItem(SECURE_STORAGE_KEYS.credential);
  return credentialSchema.safeParse(parseJson(text ?? '')).data ?? null;
}

/** Loads the credential at launch, and retries while secure storage is unavailable. */
export function createCredentialLoader(context: ControllerContext): Controller {
  const { credentials, runtime, logDeviceError } = context.stores;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadCredential(): Promise<void> {
    if (credentials.getState().credential)
      return;
    try {
      const credential = await readCredential(context);
      credentials.setState(state => ({ isLoaded: true, credential: state.credential ?? credential }));
      // Damaged runtime data must not reopen Setup, which has no PIN and can use the saved secret.
      if (getServerAccess(context.stores) && !runtime.getState().configured)
        runtime.setState({ configured: true });
    }
    catch (error) {
      logDeviceError(error);
      credentials.setState({ isLoaded: true });
      retryTimer = setTimeout(loadCredential, READ_RETRY_DELAY_MS);
    }
  }

  return {
    start: () => {
      void loadCredential();
      return () => clearTimeout(retryTimer);
    },
  };
}
