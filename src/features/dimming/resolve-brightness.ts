import type { LocalClock } from './local-clock';
import type { RuntimeState } from '@/stores/runtime-schema';
import type { DimSchedule } from '@/stores/settings-schema';
import { listScheduleBoundaries } from './schedule-boundaries';

export type BrightnessSource = 'default' | 'schedule' | 'server';
type Brightness = { source: BrightnessSource; value: number };

export type BrightnessState = Brightness & {
  /** When the server value or the schedule's period began. Null for the default without a schedule. */
  updatedAt: number | null;
  /** The next schedule boundary, which also ends a server override. */
  nextChange: (Brightness & { at: number }) | null;
};

export type BrightnessInputs = {
  schedule: DimSchedule;
  serverBrightness: RuntimeState['serverBrightness'];
  clock: LocalClock;
};

function getScheduledBrightness(schedule: DimSchedule, isDimming: boolean): Brightness {
  return isDimming ? { source: 'schedule', value: schedule.dimLevel } : { source: 'default', value: schedule.defaultBrightness };
}

export function resolveBrightness({ schedule, serverBrightness, clock }: BrightnessInputs): BrightnessState {
  const boundaries = listScheduleBoundaries(schedule, clock);
  const previous = boundaries.filter(boundary => boundary.at <= clock.now).at(-1);
  const next = boundaries.find(boundary => boundary.at > clock.now);
  const nextChange = next ? { ...getScheduledBrightness(schedule, next.startsDimming), at: next.at } : null;

  // The upper bound keeps a value from overriding the schedule indefinitely after the clock was set back.
  const isInCurrentPeriod = (instant: number) => instant >= (previous?.at ?? -Infinity) && instant < (next?.at ?? Infinity);
  if (serverBrightness && isInCurrentPeriod(serverBrightness.updatedAt))
    return { source: 'server', ...serverBrightness, nextChange };
  return { ...getScheduledBrightness(schedule, previous?.startsDimming ?? false), updatedAt: previous?.at ?? null, nextChange };
}
