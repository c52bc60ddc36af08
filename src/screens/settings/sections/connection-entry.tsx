import type { SectionEntry } from '../section-entry';
import { ConnectionSection, useServerLabel } from '@/features/connection';
import { useServices } from '../../services-context';

function ConnectionContent() {
  return <ConnectionSection controller={useServices().connection} />;
}

export const connectionEntry: SectionEntry = { icon: 'lan-connect', tint: 'green', useSummary: useServerLabel, Content: ConnectionContent };
