import type { SectionEntry } from '../section-entry';

export const dimmingEntry: SectionEntry = { icon: 'weather-night', tint: 'amber', useSummary: () => '', Content: () => null };
