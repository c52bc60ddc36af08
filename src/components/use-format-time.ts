import { useCallback } from 'react';
import { useAppContext } from '@/stores/app-context';

/** Returns a formatter for the time of day that follows the device's 12 or 24 hour setting. `timeZone` defaults to the device's. */
export function useFormatTime(timeZone?: string): (time: Date | number) => string {
  const uses24HourFormat = useAppContext().platform.clock.uses24HourFormat();
  // Hermes on Android prints the hour after midnight as 24 in every 24-hour cycle.
  return useCallback(time => new Date(time).toLocaleTimeString('en', {
    timeZone,
    hour: uses24HourFormat ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourFormat ? 'h23' : 'h12',
  }).replace(/^24:/, '00:'), [timeZone, uses24HourFormat]);
}

/** Returns the same formatter for a stored "HH:mm". */
export function useFormatTimeOfDay(): (timeOfDay: string) => string {
  const formatUtcTime = useFormatTime('UTC');
  return timeOfDay => formatUtcTime(new Date(`1970-01-01T${timeOfDay}:00Z`));
}
