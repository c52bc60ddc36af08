import type { ReactNode } from 'react';
import type { PinStatus } from '@/features/security';
import { useEffect, useState } from 'react';
import { loadPinStatus } from '@/features/security';
import { useAppContext } from '@/stores/app-context';
import { PinScreen } from './pin-screen';

/** Shows the PIN prompt until it is passed, and then `children`. It decides once, so a PIN that `children` set applies from the next mount. */
export function PinGate({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const context = useAppContext();
  const [status, setStatus] = useState<PinStatus | 'loading' | 'unlocked'>('loading');

  useEffect(() => {
    if (status === 'loading')
      void loadPinStatus(context).then(setStatus);
  }, [context, status]);

  if (status === 'notSet' || status === 'unlocked')
    return children;
  return (
    <PinScreen
      status={status}
      onUnreadable={() => setStatus('unreadable')}
      onRetry={() => setStatus('loading')}
      onUnlock={() => setStatus('unlocked')}
      onClose={onClose}
    />
  );
}
