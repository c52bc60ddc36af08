import type { EventCode, SocketEvent } from '@/stores/event-log';
import { countRecentProblems, getRelativeDay, groupEventsByDay } from './event-history';

const getTime = (day: number, hour: number, minute = 0) => new Date(2030, 2, day, hour, minute).getTime();
const NOW = getTime(1, 12);

function createEvent(code: EventCode, at: number, count = 1): SocketEvent {
  return { code, at, firstAt: at, count };
}

describe('countRecentProblems', () => {
  it('counts a repeated error once', () => {
    expect(countRecentProblems([createEvent('soundFailed', NOW, 9), createEvent('valueIgnored', NOW)], NOW)).toBe(2);
  });

  it('omits an error that is more than a day old', () => {
    expect(countRecentProblems([createEvent('soundFailed', getTime(0, 11))], NOW)).toBe(0);
  });

  it.each(['connected', 'disconnected', 'variableUpdate', 'pageLinkBlocked', 'linkBlocked'] as const)('omits %s', (code) => {
    expect(countRecentProblems([createEvent(code, NOW)], NOW)).toBe(0);
  });
});

describe('getRelativeDay', () => {
  it.each([
    ['today', getTime(1, 0)],
    ['yesterday', getTime(0, 23, 59)],
    ['yesterday', getTime(0, 0)],
    [null, getTime(-1, 23, 59)],
  ])('returns %s for %i on the first day of a month', (expectedDay, time) => {
    expect(getRelativeDay(time, NOW)).toBe(expectedDay);
  });
});

describe('groupEventsByDay', () => {
  it('splits the events at local midnight', () => {
    const events = [getTime(2, 9), getTime(2, 0), getTime(1, 23, 59)].map(at => createEvent('connected', at));

    expect(groupEventsByDay(events).map(day => day.events)).toEqual([events.slice(0, 2), events.slice(2)]);
  });
});
