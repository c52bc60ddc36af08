import type { VariableRole } from '../variable-roles';
import type { IconName, Tint } from '@/components/ui';

export const ROLE_ICONS: Record<VariableRole, { name: IconName; tint: Tint }> = {
  page: { name: 'view-dashboard-outline', tint: 'blue' },
  brightness: { name: 'brightness-6', tint: 'amber' },
  sound: { name: 'volume-high', tint: 'orange' },
  battery: { name: 'battery-70', tint: 'green' },
  currentPage: { name: 'eye-outline', tint: 'violet' },
};
