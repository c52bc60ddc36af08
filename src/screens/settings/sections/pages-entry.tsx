import type { SectionEntry } from '../section-entry';

export const pagesEntry: SectionEntry = { icon: 'view-dashboard-outline', tint: 'blue', useSummary: () => '', Content: () => null };
