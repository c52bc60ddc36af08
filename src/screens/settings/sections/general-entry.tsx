import type { SectionEntry } from '../section-entry';

export const generalEntry: SectionEntry = { icon: 'cog-outline', tint: 'gray', useSummary: () => '', Content: () => null };
