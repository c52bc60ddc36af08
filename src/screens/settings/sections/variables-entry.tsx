import type { SectionEntry } from '../section-entry';

export const variablesEntry: SectionEntry = { icon: 'variable', tint: 'violet', useSummary: () => '', Content: () => null };
