import type { SectionEntry } from '../section-entry';

export const pressFeedbackEntry: SectionEntry = { icon: 'gesture-tap', tint: 'pink', useSummary: () => '', Content: () => null };
