import type { SectionEntry } from '../section-entry';
import { SecuritySection, useSecuritySummary } from '@/features/security';

export const securityEntry: SectionEntry = { icon: 'shield-lock-outline', tint: 'red', useSummary: useSecuritySummary, Content: SecuritySection };
