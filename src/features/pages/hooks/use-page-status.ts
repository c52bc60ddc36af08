import type { LoadFailure, PageLoader } from '../loading/page-loader';
import { useStore } from 'zustand';
import { useIsSecretMissing, useSettings } from '@/stores/app-context';

/** Why no live page is on the screen. */
export type PageStatus = {
  kind: LoadFailure['reason'] | 'loading' | 'secretMissing' | 'defaultPageMissing';
  /** Epoch milliseconds of the next attempt, null during an attempt, and undefined when the app does not retry. */
  retryAt?: number | null;
};

export function usePageStatus(loader: PageLoader): PageStatus {
  const isSecretMissing = useIsSecretMissing();
  const defaultPageId = useSettings(settings => settings.server.defaultPageId);
  const failure = useStore(loader.store, state => state.failure);

  if (isSecretMissing)
    return { kind: 'secretMissing' };
  if (defaultPageId === null)
    return { kind: 'defaultPageMissing' };
  return failure ? { kind: failure.reason, retryAt: failure.retryAt } : { kind: 'loading' };
}
