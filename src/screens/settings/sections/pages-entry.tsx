import type { SectionEntry } from '../section-entry';
import { PagesSection, usePagesSummary } from '@/features/pages';
import { useServices } from '../../services-context';

function PagesContent() {
  return <PagesSection controller={useServices().pages} />;
}

export const pagesEntry: SectionEntry = { icon: 'view-dashboard-outline', tint: 'blue', useSummary: usePagesSummary, Content: PagesContent };
