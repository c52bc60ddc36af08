import type { SectionEntry } from '../section-entry';

export const securityEntry: SectionEntry = { icon: 'shield-lock-outline', tint: 'red', useSummary: () => '', Content: () => null };
