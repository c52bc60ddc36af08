import type { SectionEntry } from '../section-entry';

export const diagnosticsEntry: SectionEntry = { icon: 'pulse', tint: 'teal', useSummary: () => '', Content: () => null };
