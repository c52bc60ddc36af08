import type { SectionEntry } from '../section-entry';
import { ConnectionBadge } from '@/features/connection';
import { DiagnosticsSection, useDiagnosticsSummary } from '@/features/diagnostics';

export const diagnosticsEntry: SectionEntry = {
  icon: 'pulse',
  tint: 'teal',
  useSummary: useDiagnosticsSummary,
  Content: () => <DiagnosticsSection connectionBadge={<ConnectionBadge />} />,
};
