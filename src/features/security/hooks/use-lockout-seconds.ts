import { useLayoutEffect, useState } from 'react';
import { useAppContext } from '@/stores/app-context';
import { watchLockout } from '../lockout';

/** Returns the remaining seconds of the lockout, or 0 when there is none. */
export function useLockoutSeconds(): number {
  const context = useAppContext();
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  useLayoutEffect(() => watchLockout(context, setRemainingSeconds), [context]);
  return remainingSeconds;
}
