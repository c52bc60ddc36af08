import { z } from 'zod';
import { truncateCodeUnits } from '@/lib/truncate-code-units';

export const MAX_EVENT_COUNT = 50;
const MAX_VALUE_LENGTH = 120;
/** An outage produces a short cycle of different events, so a repeat is searched for among this many recent entries. */
const REPEAT_WINDOW_LENGTH = 6;

/** Every event code with its kind. A comment names the fields that the event carries. */
export const EVENT_KINDS = {
  connected: 'connected',
  disconnected: 'disconnected',
  heartbeatTimeout: 'disconnected',
  reconnectAttempt: 'disconnected',
  authFailed: 'error',
  secretMissing: 'error',
  /** value: a short excerpt or the server's error text */
  invalidMessage: 'error',
  /** variableId, value */
  variableUpdate: 'variableUpdate',
  /** variableId, value */
  valueIgnored: 'error',
  /** variableId */
  variableMissing: 'error',
  /** variableId */
  variableWriteFailed: 'error',
  /** value: the sound ID */
  soundMissing: 'error',
  /** value: the error message */
  soundFailed: 'error',
  /** value: the error message */
  speechFailed: 'error',
  /** pageId */
  pageLinkBlocked: 'error',
  /** value: the URL without credentials and query */
  linkBlocked: 'error',
  /** pageId, value: the URL without credentials and query */
  frameBoxMissing: 'error',
  /** pageId */
  pageNotFound: 'error',
  /** pageId, value: the HTTP status, if there was one */
  pageLoadFailed: 'error',
  /** pageId */
  pageLoadTimeout: 'error',
  /** pageId */
  pageCrashed: 'error',
  /** pageId */
  pageUnresponsive: 'error',
  /** pageId, value: the reason */
  snapshotFailed: 'error',
  /** value: the error message of a failed brightness, orientation, keep-awake, battery or secure storage call */
  deviceCallFailed: 'error',
  /** value: the error message */
  renderFailed: 'error',
  /** value: the error message */
  uncaughtError: 'error',
  /** value: the path of the setting */
  settingReset: 'error',
  /** value: the stored format version */
  newerFormat: 'error',
} as const;

export type EventCode = keyof typeof EVENT_KINDS;

const socketEventSchema = z.object({
  code: z.enum(Object.keys(EVENT_KINDS) as EventCode[]),
  kind: z.enum(Object.values(EVENT_KINDS)),
  /** Epoch milliseconds of the latest occurrence. */
  at: z.number(),
  firstAt: z.number(),
  count: z.int().min(1),
  variableId: z.int().optional(),
  pageId: z.int().optional(),
  value: z.string().optional(),
});

export const eventLogSchema = z.object({ events: z.array(socketEventSchema) });

export type SocketEvent = z.infer<typeof socketEventSchema>;
export type EventDetails = Pick<SocketEvent, 'code' | 'variableId' | 'pageId' | 'value'>;
/** `events` is ordered newest first. */
export type EventLogState = z.infer<typeof eventLogSchema>;

function isSameEvent(first: EventDetails, second: EventDetails): boolean {
  return first.code === second.code
    && first.variableId === second.variableId
    && first.pageId === second.pageId
    && first.value === second.value;
}

function truncateValue(value: string): string {
  if (value.length <= MAX_VALUE_LENGTH)
    return value;
  return `${truncateCodeUnits(value, MAX_VALUE_LENGTH)}…`;
}

/** Returns `events` with the new event first. A repeat of a recent event replaces it with a higher count. */
export function appendEvent(events: SocketEvent[], details: EventDetails, at: number): SocketEvent[] {
  const event = { ...details, value: details.value && truncateValue(details.value) };
  const previous = events.slice(0, REPEAT_WINDOW_LENGTH).find(candidate => isSameEvent(candidate, event));
  return [
    { ...event, kind: EVENT_KINDS[event.code], at, firstAt: previous?.firstAt ?? at, count: (previous?.count ?? 0) + 1 },
    ...events.filter(candidate => candidate !== previous),
  ].slice(0, MAX_EVENT_COUNT);
}
