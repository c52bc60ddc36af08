import type { SectionEntry } from '../section-entry';

export const displayEntry: SectionEntry = { icon: 'fit-to-screen-outline', tint: 'sky', useSummary: () => '', Content: () => null };
