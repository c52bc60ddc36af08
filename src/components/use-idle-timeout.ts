import { useEffect, useEffectEvent } from 'react';
import { useAppContext } from '@/stores/app-context';

/** Calls `onTimeout` after `timeoutMs` without a touch. A null `timeoutMs` suspends the timer. */
export function useIdleTimeout(timeoutMs: number | null, onTimeout: () => void): void {
  const { session } = useAppContext().stores;
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (timeoutMs === null)
      return;
    let timer = setTimeout(handleTimeout, timeoutMs);
    const unsubscribe = session.subscribe(state => state.lastTouchAt, () => {
      clearTimeout(timer);
      timer = setTimeout(handleTimeout, timeoutMs);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [session, timeoutMs]);
}
