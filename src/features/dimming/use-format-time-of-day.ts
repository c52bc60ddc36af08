import { useFormatTime } from '@/components/use-format-time';
import { createLocalClock, parseTimeOfDay } from './local-clock';

/** A day without a daylight-saving change, on which every time of day exists. */
const REFERENCE_INSTANT = Date.UTC(2024, 0, 15);

/** Returns a formatter for "HH:mm" that follows the device's 12 or 24 hour setting. */
export function useFormatTimeOfDay(): (timeOfDay: string) => string {
  const formatTime = useFormatTime();
  return (timeOfDay) => {
    const clock = createLocalClock(REFERENCE_INSTANT);
    return formatTime(clock.findInstant(clock.midnight + parseTimeOfDay(timeOfDay)));
  };
}
