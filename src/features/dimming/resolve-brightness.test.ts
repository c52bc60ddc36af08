import type { BrightnessInputs } from './resolve-brightness';
import type { DimSchedule } from '@/stores/settings-schema';
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { createLocalClock, DAY_MS, MINUTE_MS } from './local-clock';
import { resolveBrightness } from './resolve-brightness';

const NIGHT_SCHEDULE: DimSchedule = { ...DEFAULT_SETTINGS.dimming, enabled: true };

type Options = Partial<DimSchedule> & { timeZone?: string; serverBrightness?: BrightnessInputs['serverBrightness'] };

function resolveAt(time: string | number, { timeZone = 'UTC', serverBrightness = null, ...schedule }: Options = {}) {
  return resolveBrightness({ schedule: { ...NIGHT_SCHEDULE, ...schedule }, serverBrightness, clock: createLocalClock(new Date(time).getTime(), timeZone) });
}

describe('schedule', () => {
  it.each([
    ['21:59:59', 'default', 0.8],
    ['22:00:00', 'schedule', 0.1],
    ['23:00:00', 'schedule', 0.1],
    ['00:00:00', 'schedule', 0.1],
    ['05:59:59', 'schedule', 0.1],
    ['06:00:00', 'default', 0.8],
  ])('from 22:00 to 06:00 at %s gives the %s level', (time, source, value) => {
    expect(resolveAt(`2030-01-15T${time}Z`)).toMatchObject({ source, value });
  });

  it.each([['12:59', 'default'], ['13:00', 'schedule'], ['15:00', 'default']])('from 13:00 to 15:00 at %s gives the %s level', (time, source) => {
    expect(resolveAt(`2030-01-15T${time}Z`, { startTime: '13:00', endTime: '15:00' }).source).toBe(source);
  });

  it.each([{ enabled: false }, { endTime: '22:00' }])('never dims with %j', (schedule) => {
    expect(resolveAt('2030-01-15T23:00Z', schedule)).toEqual({ source: 'default', value: 0.8, updatedAt: null, nextChange: null });
  });

  it('reports the next change', () => {
    expect(resolveAt('2030-01-15T23:00Z').nextChange).toEqual({ source: 'default', value: 0.8, at: Date.parse('2030-01-16T06:00Z') });
  });
});

describe('daylight-saving changes in Berlin', () => {
  const timeZone = 'Europe/Berlin';

  it.each([
    ['short', '2030-03-30T23:00+01:00', '2030-03-31T06:00+02:00'],
    ['long', '2030-10-26T23:00+02:00', '2030-10-27T06:00+01:00'],
  ])('ends the %s night at 06:00 local time', (_length, time, expectedEnd) => {
    expect(resolveAt(time, { timeZone }).nextChange?.at).toBe(Date.parse(expectedEnd));
  });

  it('applies a boundary in the skipped hour when the clock changes', () => {
    expect(resolveAt('2030-03-31T01:00+01:00', { timeZone, endTime: '02:30' }).nextChange?.at).toBe(Date.parse('2030-03-31T03:00+02:00'));
  });

  it('omits a period that lies inside the skipped hour', () => {
    const { nextChange } = resolveAt('2030-03-31T01:00+01:00', { timeZone, startTime: '02:10', endTime: '02:50' });
    expect(nextChange?.at).toBe(Date.parse('2030-04-01T02:10+02:00'));
  });

  it.each([
    ['02:29+02:00', 'schedule'],
    ['02:30+02:00', 'default'],
    ['02:10+01:00', 'default'],
  ])('passes a boundary in the repeated hour once: %s gives the %s level', (time, source) => {
    expect(resolveAt(`2030-10-27T${time}`, { timeZone, endTime: '02:30' }).source).toBe(source);
  });
});

describe('server value', () => {
  const serverBrightness = { value: 0.6, updatedAt: Date.parse('2030-01-15T23:00Z') };

  it('overrides the schedule until the next boundary', () => {
    expect(resolveAt('2030-01-16T05:59Z', { serverBrightness })).toMatchObject({ source: 'server', value: 0.6 });
    expect(resolveAt('2030-01-16T06:00Z', { serverBrightness }).source).toBe('default');
  });

  it('does not return in the next night', () => {
    expect(resolveAt('2030-01-16T23:30Z', { serverBrightness }).source).toBe('schedule');
  });

  it('never expires without a schedule', () => {
    expect(resolveAt('2031-06-01T12:00Z', { serverBrightness, enabled: false }).source).toBe('server');
  });

  it('survives a small correction of the clock', () => {
    expect(resolveAt('2030-01-15T22:58Z', { serverBrightness }).source).toBe('server');
  });

  it('yields to the schedule after the clock is set back by a year', () => {
    expect(resolveAt('2029-01-15T23:00Z', { serverBrightness }).source).toBe('schedule');
  });
});

describe.each([
  ['Europe/Berlin', '2024-03-31T01:00Z'],
  ['Europe/Berlin', '2024-10-27T01:00Z'],
  ['America/New_York', '2024-03-10T07:00Z'],
  ['America/New_York', '2024-11-03T06:00Z'],
  ['America/Santiago', '2024-04-07T03:00Z'],
  ['America/Santiago', '2024-09-08T04:00Z'],
  ['Australia/Lord_Howe', '2024-04-06T15:00Z'],
  ['Australia/Lord_Howe', '2024-10-05T15:30Z'],
  ['Asia/Kathmandu', '2024-06-01T00:00Z'],
])('any schedule in %s around %s', (timeZone, changeTime) => {
  const PROPERTY_OPTIONS = { seed: 2206, numRuns: 150 };
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const changeInstant = Date.parse(changeTime);

  const createInstantArbitrary = (range: number) => fc.integer({ min: -range, max: range }).map(offset => changeInstant + offset);
  const instantArbitrary = fc.oneof(createInstantArbitrary(120 * MINUTE_MS), createInstantArbitrary(5 * DAY_MS));
  const timeArbitrary = fc
    .tuple(fc.oneof(fc.constantFrom(23, 0, 1, 2, 3), fc.nat(23)), fc.nat(59))
    .map(parts => parts.map(part => String(part).padStart(2, '0')).join(':'));
  const timesArbitrary = fc.record({ startTime: timeArbitrary, endTime: timeArbitrary }).filter(times => times.startTime !== times.endTime);

  /** The latest time that the wall clock has shown so far, which stands still during a repeated hour. */
  function getLatestTimeOfDay(instant: number): string {
    const instants = instant < changeInstant ? [instant] : [instant, changeInstant - 1];
    return instants.map(candidate => formatter.format(candidate)).sort().at(-1)!.slice(-5);
  }

  it('dims exactly while the wall clock is between start and end', () => {
    fc.assert(fc.property(instantArbitrary, timesArbitrary, (instant, { startTime, endTime }) => {
      const time = getLatestTimeOfDay(instant);
      const isBetween = startTime < endTime ? time >= startTime && time < endTime : time >= startTime || time < endTime;
      expect(resolveAt(instant, { timeZone, startTime, endTime }).source).toBe(isBetween ? 'schedule' : 'default');
    }), PROPERTY_OPTIONS);
  });

  it('changes exactly at the reported next change, which also ends a server value', () => {
    fc.assert(fc.property(instantArbitrary, timesArbitrary, (instant, times) => {
      const options = { timeZone, ...times, serverBrightness: { value: 0.6, updatedAt: instant } };
      const nextChange = resolveAt(instant, options).nextChange!;
      expect(resolveAt(nextChange.at - 1, options).source).toBe('server');
      expect(resolveAt(nextChange.at, options).source).toBe(nextChange.source);
      expect(resolveAt(instant, { timeZone, ...times }).source).not.toBe(nextChange.source);
    }), PROPERTY_OPTIONS);
  });
});
