import type { SectionEntry } from '../section-entry';

export const connectionEntry: SectionEntry = { icon: 'lan-connect', tint: 'green', useSummary: () => '', Content: () => null };
