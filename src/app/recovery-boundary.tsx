import type { ReactNode } from 'react';
import { useEffect, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScopedTheme } from 'uniwind';
import { KioskMessage } from '@/components/kiosk-message';
import { useBackButton } from '@/components/ui';
import { createRepeatCounter, getBackoffDelay, MAX_BACKOFF_DELAY_MS } from '@/lib/backoff';
import { getErrorMessage } from '@/lib/get-error-message';
import { useAppContext } from '@/stores/app-context';

/** A failure later than this after the previous one restarts the backoff. */
const STABLE_PERIOD_MS = 2 * MAX_BACKOFF_DELAY_MS;

function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  useBackButton(onRetry);
  return (
    <ScopedTheme theme="dark">
      <KioskMessage icon="restart" tone="accent" title={t('recovery.title')} description={t('recovery.description')} />
    </ScopedTheme>
  );
}

/** Remounts `children` after a render error, with backoff and without a touch. */
export function RecoveryBoundary({ children }: { children: ReactNode }) {
  const { logEvent } = useAppContext().stores;
  const boundaryRef = useRef<ErrorBoundary>(null);
  const [countRepeats] = useState(() => createRepeatCounter(STABLE_PERIOD_MS));
  const [failure, setFailure] = useState<{ attemptIndex: number } | null>(null);

  function recordFailure(error: unknown): void {
    logEvent({ code: 'renderFailed', value: getErrorMessage(error) });
    setFailure({ attemptIndex: countRepeats() });
  }

  useEffect(() => {
    if (!failure)
      return;
    const timer = setTimeout(() => boundaryRef.current?.resetErrorBoundary(), getBackoffDelay(failure.attemptIndex));
    return () => clearTimeout(timer);
  }, [failure]);

  return (
    <ErrorBoundary ref={boundaryRef} onError={recordFailure} fallbackRender={({ resetErrorBoundary }) => <RecoveryScreen onRetry={resetErrorBoundary} />}>
      {children}
    </ErrorBoundary>
  );
}
