import type { IconName } from '@/components/ui';
import type { PressAnimation } from '@/lib/page-bridge/press-feedback';

export const ANIMATION_ICONS: Record<PressAnimation, IconName> = {
  none: 'cancel',
  pulse: 'arrow-expand-all',
  shrink: 'arrow-collapse-all',
  flash: 'flash',
  ripple: 'access-point',
};
