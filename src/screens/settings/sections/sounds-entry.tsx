import type { SectionEntry } from '../section-entry';

export const soundsEntry: SectionEntry = { icon: 'music-note', tint: 'orange', useSummary: () => '', Content: () => null };
