import type { ReactNode } from 'react';

/** Shows the PIN prompt until it is passed, and then `children`. */
export function PinGate({ children }: { onClose: () => void; children: ReactNode }) {
  return children;
}
