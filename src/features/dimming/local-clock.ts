export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
/** `findInstant` is valid within this distance of `now`. No time zone changes its offset twice in that range. */
const LOOKUP_RANGE_MS = 4 * DAY_MS;

/** An instant is in epoch milliseconds. A wall time is a local date and time, encoded as if it were UTC. */
export type LocalClock = {
  now: number;
  /** The wall time of today's 00:00. */
  midnight: number;
  /**
   * Returns the first instant at which the clock has reached `wallTime`: its first occurrence in a repeated hour,
   * and the moment of the change in a skipped hour.
   */
  findInstant: (wallTime: number) => number;
};

/** Parses an en-US date and time. Hermes delegates to the system, which may write midnight as 24 or apply the user's 12-hour setting. */
export function parseWallTime(text: string): number {
  const [month = 1, day = 1, year = 1970, hours = 0, minutes = 0] = (text.match(/\d+/g) ?? []).map(Number);
  const hoursPerCycle = /[AP]M/i.test(text) ? 12 : 24;
  return Date.UTC(year, month - 1, day, hours % hoursPerCycle + (/PM/i.test(text) ? 12 : 0), minutes);
}

/** `timeZone` defaults to the device's present one. */
export function createLocalClock(now: number, timeZone?: string): LocalClock {
  // Hermes caches the time zone of Date until the app restarts, whereas a new formatter asks the system.
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });

  // Formatting is a native call, and the chart of a day with an offset change repeats the same lookups.
  const offsetCache = new Map<number, number>();

  function getUtcOffset(instant: number): number {
    const offset = offsetCache.get(instant) ?? parseWallTime(formatter.format(instant)) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
    offsetCache.set(instant, offset);
    return offset;
  }

  const offsetBefore = getUtcOffset(now - LOOKUP_RANGE_MS);
  const offsetAfter = getUtcOffset(now + LOOKUP_RANGE_MS);

  function findInstant(wallTime: number): number {
    if (offsetBefore === offsetAfter)
      return wallTime - offsetBefore;
    const validOffset = [offsetBefore, offsetAfter].find(offset => getUtcOffset(wallTime - offset) === offset);
    if (validOffset !== undefined)
      return wallTime - validOffset;

    let changeInstant = wallTime - offsetAfter;
    while (getUtcOffset(changeInstant) === offsetBefore)
      changeInstant += MINUTE_MS;
    return changeInstant;
  }

  return { now, midnight: Math.floor((now + getUtcOffset(now)) / DAY_MS) * DAY_MS, findInstant };
}
