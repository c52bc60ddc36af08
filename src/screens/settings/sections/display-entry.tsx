import type { SectionEntry } from '../section-entry';
import { DisplaySection, useDisplaySummary } from '@/features/display';
import { useServices } from '../../services-context';

function DisplayContent() {
  const { pages } = useServices();
  return <DisplaySection bridge={pages.bridge} />;
}

export const displayEntry: SectionEntry = { icon: 'fit-to-screen-outline', tint: 'sky', useSummary: useDisplaySummary, Content: DisplayContent };
