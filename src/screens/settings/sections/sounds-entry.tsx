import type { SectionEntry } from '../section-entry';
import { SoundsSection, useSoundsSummary } from '@/features/sounds';
import { useServices } from '../../services-context';

function SoundsContent() {
  return <SoundsSection controller={useServices().sounds} />;
}

export const soundsEntry: SectionEntry = { icon: 'music-note', tint: 'orange', useSummary: useSoundsSummary, Content: SoundsContent };
