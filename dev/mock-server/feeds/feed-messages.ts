import type { FeedName, ServerState, StoredPage } from '../state/server-state';
import { z } from 'zod';
import { getRequestId, runCommand } from '../state/run-command';

/** An object as its feed sends it. */
export type FeedObject = { id: number; remoteDisplay: boolean } & Record<string, unknown>;

const OBJECT_TYPES = { 'variable-feed': 'indigo.Variable', 'page-feed': 'indigo.ControlPage' } as const;

const refreshSchema = z.object({ message: z.literal('refresh'), objectType: z.string(), objectId: z.number().optional() });

export function serializePage({ id, name, remoteDisplay, width, height }: StoredPage, state: ServerState): FeedObject {
  const size = state.markup.pageFeedSize === 'included' ? { width, height } : {};
  return { class: 'indigo.ControlPage', id, name, remoteDisplay, folderId: 0, description: '', ...size };
}

/** Returns null when clients see no difference. To them, an object with Remote Display off does not exist. */
export function createChangeMessage(feed: FeedName, previous?: FeedObject, current?: FeedObject): object | null {
  const objectType = OBJECT_TYPES[feed];
  if (!previous?.remoteDisplay) {
    return current?.remoteDisplay ? { message: 'add', objectType, objectDict: current } : null;
  }
  if (!current?.remoteDisplay) {
    return { message: 'delete', objectType, objectId: previous.id };
  }
  const patch = Object.keys(current)
    .filter(key => JSON.stringify(previous[key]) !== JSON.stringify(current[key]))
    .map(key => ['change', key, [previous[key], current[key]]]);
  return patch.length > 0 ? { message: 'patch', objectType, objectId: current.id, patch } : null;
}

function listVisibleObjects(feed: FeedName, state: ServerState): FeedObject[] {
  const objects = feed === 'variable-feed' ? state.variables.list() : state.pages.list().map(page => serializePage(page, state));
  return objects.filter(object => object.remoteDisplay);
}

/** Handles a client's message, and returns the reply or null when there is none. */
export function handleClientMessage(feed: FeedName, message: unknown, state: ServerState): object | null {
  const id = getRequestId(message);
  const objectType = OBJECT_TYPES[feed];
  const refresh = refreshSchema.safeParse(message).data;
  if (!refresh && feed === 'variable-feed') {
    return runCommand(message, state.variables);
  }
  if (refresh?.objectType !== objectType) {
    return { error: `${feed} accepts only refresh messages for ${objectType}`, id };
  }
  const objects = listVisibleObjects(feed, state);
  if (refresh.objectId === undefined) {
    return { id, message: 'refresh', objectType, list: objects };
  }
  // Whether Indigo answers for a missing ID is unknown. No reply is the harder case for a client.
  const objectDict = objects.find(object => object.id === refresh.objectId);
  return objectDict ? { id, message: 'refresh', objectType, objectDict } : null;
}
