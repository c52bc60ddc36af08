import type { SocketEvent } from '@/stores/event-log';
import { useStore } from 'zustand';
import { useAppContext } from '@/stores/app-context';

/** Returns the logged events, newest first. */
export function useEvents(): SocketEvent[] {
  return useStore(useAppContext().stores.eventLog, eventLog => eventLog.events);
}
