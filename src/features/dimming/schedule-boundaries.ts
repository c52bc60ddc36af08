import type { LocalClock } from './local-clock';
import type { DimSchedule } from '@/stores/settings-schema';
import { DAY_MS, MINUTE_MS } from './local-clock';

/** Two days on each side, because a period that lies inside a skipped hour leaves its day without boundaries. */
const DAY_OFFSETS = [-2, -1, 0, 1, 2];

export type ScheduleBoundary = { at: number; startsDimming: boolean };

/** Converts "HH:mm" to milliseconds since midnight. */
function parseTimeOfDay(timeOfDay: string): number {
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
  return (hours * 60 + minutes) * MINUTE_MS;
}

/** Returns the boundaries around `clock.now` in ascending order, or none when the schedule never dims. */
export function listScheduleBoundaries({ enabled, startTime, endTime }: DimSchedule, clock: LocalClock): ScheduleBoundary[] {
  if (!enabled)
    return [];
  return DAY_OFFSETS.flatMap((dayOffset) => {
    const midnight = clock.midnight + dayOffset * DAY_MS;
    const startAt = clock.findInstant(midnight + parseTimeOfDay(startTime));
    const endAt = clock.findInstant(midnight + parseTimeOfDay(endTime));
    return startAt === endAt ? [] : [{ at: startAt, startsDimming: true }, { at: endAt, startsDimming: false }];
  }).sort((first, second) => first.at - second.at);
}
