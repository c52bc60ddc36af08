import { useCallback } from 'react';
import { useAppContext } from '@/stores/app-context';

/** Returns a formatter for the time of day that follows the device's 12 or 24 hour setting. */
export function useFormatTime(): (time: Date | number) => string {
  const uses24HourFormat = useAppContext().platform.clock.uses24HourFormat();
  return useCallback(time => new Date(time).toLocaleTimeString('en', {
    hour: uses24HourFormat ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourFormat ? 'h23' : 'h12',
  }), [uses24HourFormat]);
}
