import type { SocketEvent } from '@/stores/event-log';
import { isSameDay } from '@/lib/dates';
import { EVENT_STYLES } from './event-styles';

const RECENT_PERIOD_MS = 24 * 60 * 60_000;

export type EventDay = { at: number; events: SocketEvent[] };

/** Counts the errors of the last 24 hours. Repeats of one error count once. */
export function countRecentProblems(events: SocketEvent[], now: number): number {
  return events.filter(event => EVENT_STYLES[event.code].severity === 'error' && now - event.at < RECENT_PERIOD_MS).length;
}

/** Returns the name of the local day of `time` when it is today or yesterday. */
export function getRelativeDay(time: number, now: number): 'today' | 'yesterday' | null {
  if (isSameDay(time, now))
    return 'today';
  // A day is not always 24 hours long.
  const yesterday = new Date(now).setDate(new Date(now).getDate() - 1);
  return isSameDay(time, yesterday) ? 'yesterday' : null;
}

/** Splits `events` at each change of the local day, and keeps their order. */
export function groupEventsByDay(events: SocketEvent[]): EventDay[] {
  const days: EventDay[] = [];
  for (const event of events) {
    const lastDay = days.at(-1);
    if (lastDay && isSameDay(lastDay.at, event.at))
      lastDay.events.push(event);
    else
      days.push({ at: event.at, events: [event] });
  }
  return days;
}
