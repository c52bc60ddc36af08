import type { Mutate, StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/platform/platform-services';
import { z } from 'zod';
import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';
import { parseJson } from '@/lib/parse-json';
import { repairValue } from './repair-value';

/** The version of the stored data and of backup files. */
export const FORMAT_VERSION = 1;

/** A store whose `subscribe` also accepts a selector. */
export type Store<State> = Mutate<StoreApi<State>, [['zustand/subscribeWithSelector', never]]>;

export function createMemoryStore<State>(initialState: State): Store<State> {
  return createStore<State>()(subscribeWithSelector(() => initialState));
}

type PersistedStoreOptions<State> = {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<State>;
  defaults: State;
  onInvalidValue?: (path: string) => void;
  onNewerFormat?: (formatVersion: number) => void;
};

const documentSchema = z.object({ formatVersion: z.int(), state: z.unknown() });

function readDocument(storage: KeyValueStorage, key: string): z.infer<typeof documentSchema> | undefined {
  const text = storage.getString(key);
  if (text === undefined)
    return undefined;
  // A null state is invalid, so an unreadable document is reported like any other invalid value.
  return documentSchema.safeParse(parseJson(text)).data ?? { formatVersion: FORMAT_VERSION, state: null };
}

/** Creates a store that is read from `storage` once and written on every change. */
export function createPersistedStore<State>(options: PersistedStoreOptions<State>): Store<State> {
  const { storage, key, schema, defaults } = options;
  let document = readDocument(storage, key);
  let writeKey = key;

  // After a downgrade, the newer document stays intact and this version keeps its changes under its own key.
  if (document && document.formatVersion > FORMAT_VERSION) {
    options.onNewerFormat?.(document.formatVersion);
    writeKey = `${key}.v${FORMAT_VERSION}`;
    document = readDocument(storage, writeKey) ?? document;
  }

  const { value, invalidPaths } = repairValue(schema, document?.state, defaults);
  invalidPaths.forEach(path => options.onInvalidValue?.(path || key));

  const store = createMemoryStore(value);
  store.subscribe(state => storage.set(writeKey, JSON.stringify({ formatVersion: FORMAT_VERSION, state })));
  return store;
}
