import { useEffect, useEffectEvent } from 'react';
import { useAppContext } from '@/stores/app-context';

/**
 * iOS can fail a request while its Local Network prompt is open, and the app becomes active when the prompt closes.
 * `retryRequest` is called then, if `isEnabled`.
 */
export function useLocalNetworkRetry(isEnabled: boolean, retryRequest: () => void): void {
  const { appState, operatingSystem } = useAppContext().platform;
  const handleActiveChange = useEffectEvent((isActive: boolean) => {
    if (isActive && isEnabled && operatingSystem === 'ios')
      retryRequest();
  });
  useEffect(() => appState.onActiveChange(isActive => handleActiveChange(isActive)), [appState]);
}
