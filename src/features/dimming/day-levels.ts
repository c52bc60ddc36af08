import type { BrightnessInputs, BrightnessSource } from './resolve-brightness';
import { MINUTE_MS } from './local-clock';
import { resolveBrightness } from './resolve-brightness';

const SLOT_COUNT = 48;
const SLOT_DURATION_MS = 30 * MINUTE_MS;

export type DayLevel = { source: BrightnessSource; value: number; isCurrent: boolean };

/** Returns the brightness in the middle of each half hour of today. The current half hour has the present level. */
export function listDayLevels({ schedule, serverBrightness, clock }: BrightnessInputs): DayLevel[] {
  const findSlotInstant = (slotPosition: number) => clock.findInstant(clock.midnight + slotPosition * SLOT_DURATION_MS);

  return Array.from({ length: SLOT_COUNT }, (_, slotIndex) => {
    const isCurrent = findSlotInstant(slotIndex) <= clock.now && clock.now < findSlotInstant(slotIndex + 1);
    const instant = isCurrent ? clock.now : findSlotInstant(slotIndex + 0.5);
    const precedesServerValue = serverBrightness !== null && instant < Math.min(serverBrightness.updatedAt, clock.now);
    const { source, value } = resolveBrightness({
      schedule,
      serverBrightness: precedesServerValue ? null : serverBrightness,
      clock: { ...clock, now: instant },
    });
    return { source, value, isCurrent };
  });
}
