import type { ConnectionStatus } from '../hooks/use-connection-status';
import type { BadgeKind, IconName, Tint } from '@/components/ui';

export const STATUS_STYLES: Record<ConnectionStatus, { badgeKind: BadgeKind; icon: IconName; tint: Tint }> = {
  connected: { badgeKind: 'success', icon: 'lan-check', tint: 'green' },
  connecting: { badgeKind: 'neutral', icon: 'lan-pending', tint: 'gray' },
  reconnecting: { badgeKind: 'warning', icon: 'lan-disconnect', tint: 'amber' },
  authFailed: { badgeKind: 'error', icon: 'key-remove', tint: 'red' },
  secretMissing: { badgeKind: 'error', icon: 'key-alert', tint: 'red' },
};
