import type { BrightnessInputs } from './resolve-brightness';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { listDayLevels } from './day-levels';
import { createLocalClock } from './local-clock';

function listLevelsAt(time: string, serverBrightness: BrightnessInputs['serverBrightness'] = null) {
  const schedule = { ...DEFAULT_SETTINGS.dimming, enabled: true };
  return listDayLevels({ schedule, serverBrightness, clock: createLocalClock(Date.parse(time), 'Europe/Berlin') });
}

it('shows the dim level from 22:00 to 06:00', () => {
  const expectedValues = Array.from({ length: 48 }, (_, slotIndex) => slotIndex < 12 || slotIndex >= 44 ? 0.1 : 0.8);
  expect(listLevelsAt('2030-01-15T12:00+01:00').map(level => level.value)).toEqual(expectedValues);
});

it.each(['2030-01-15T19:10+01:00', '2030-03-31T19:10+02:00', '2030-10-27T19:10+01:00'])('marks only the half hour from 19:00 at %s', (time) => {
  expect(listLevelsAt(time).flatMap((level, slotIndex) => level.isCurrent ? [slotIndex] : [])).toEqual([38]);
});

it('shows a server value from its arrival to the next boundary', () => {
  const levels = listLevelsAt('2030-01-15T20:40+01:00', { value: 0.4, updatedAt: Date.parse('2030-01-15T20:00+01:00') });
  expect(levels.flatMap((level, slotIndex) => level.source === 'server' ? [slotIndex] : [])).toEqual([40, 41, 42, 43]);
});
