import type { SectionEntry } from '../section-entry';
import { DimmingSection, useDimmingSummary } from '@/features/dimming';
import { useServices } from '../../services-context';

function DimmingContent() {
  return <DimmingSection controller={useServices().dimming} />;
}

export const dimmingEntry: SectionEntry = { icon: 'weather-night', tint: 'amber', useSummary: useDimmingSummary, Content: DimmingContent };
