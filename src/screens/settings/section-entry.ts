import type { ComponentType } from 'react';
import type { IconName, Tint } from '@/components/ui';

export type SectionEntry = {
  icon: IconName;
  tint: Tint;
  /** Returns the one-line summary of the section's current values. */
  useSummary: () => string;
  /** Renders the section's cards as siblings. The screen supplies the title, scrolling and spacing. */
  Content: ComponentType;
};
