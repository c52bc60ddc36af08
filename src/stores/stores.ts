import type { EventDetails, EventLogState } from './event-log';
import type { Store } from './persisted-store';
import type { RuntimeState } from './runtime-schema';
import type { SessionState } from './session-state';
import type { Settings } from './settings-schema';
import type { ServerAccess } from '@/lib/indigo/server-access';
import type { KeyValueStorage } from '@/platform/platform-services';
import { getErrorMessage } from '@/lib/get-error-message';
import { redactSecret } from '@/lib/indigo/redact-secret';
import { appendEvent, eventLogSchema } from './event-log';
import { createMemoryStore, createPersistedStore } from './persisted-store';
import { DEFAULT_RUNTIME_STATE, runtimeSchema } from './runtime-schema';
import { INITIAL_SESSION_STATE } from './session-state';
import { DEFAULT_SETTINGS, settingsSchema } from './settings-schema';

export type CredentialState = {
  /** False until the first read of secure storage has settled. */
  isLoaded: boolean;
  /** Read it through `getServerAccess`, which checks it against the configured server. */
  credential: ServerAccess | null;
};

export type Stores = {
  settings: Store<Settings>;
  runtime: Store<RuntimeState>;
  session: Store<SessionState>;
  credentials: Store<CredentialState>;
  eventLog: Store<EventLogState>;
  /** Merges `changes` into one group of the settings. */
  updateSettings: <Group extends keyof Settings>(group: Group, changes: Partial<Settings[Group]>) => void;
  /** Adds an event to the diagnostics log. The secret is masked in `value`. */
  logEvent: (details: EventDetails) => void;
  /** Logs the failure of a call to the device. */
  logDeviceError: (error: unknown) => void;
};

export function createStores(storage: KeyValueStorage): Stores {
  const credentials = createMemoryStore<CredentialState>({ isLoaded: false, credential: null });
  const eventLog = createPersistedStore<EventLogState>({ storage, key: 'events', schema: eventLogSchema, defaults: { events: [] } });

  function logEvent(details: EventDetails): void {
    const value = details.value && redactSecret(details.value, credentials.getState().credential?.secret);
    eventLog.setState(({ events }) => ({ events: appendEvent(events, { ...details, value }, Date.now()) }));
  }

  const settings = createPersistedStore({
    storage,
    key: 'settings',
    schema: settingsSchema,
    defaults: DEFAULT_SETTINGS,
    onInvalidValue: path => logEvent({ code: 'settingReset', value: path }),
    onNewerFormat: formatVersion => logEvent({ code: 'newerFormat', value: String(formatVersion) }),
  });

  return {
    settings,
    runtime: createPersistedStore({ storage, key: 'runtime', schema: runtimeSchema, defaults: DEFAULT_RUNTIME_STATE }),
    session: createMemoryStore(INITIAL_SESSION_STATE),
    credentials,
    eventLog,
    updateSettings: (group, changes) => settings.setState(state => ({ [group]: { ...state[group], ...changes } })),
    logEvent,
    logDeviceError: error => logEvent({ code: 'deviceCallFailed', value: getErrorMessage(error) }),
  };
}
