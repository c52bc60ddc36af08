import type { SectionEntry } from '../section-entry';
import { useVariablesSummary, VariablesSection } from '@/features/variables';
import { useServices } from '../../services-context';

function useSummary(): string {
  return useVariablesSummary(useServices().variables);
}

function Content() {
  return <VariablesSection controller={useServices().variables} />;
}

export const variablesEntry: SectionEntry = { icon: 'variable', tint: 'violet', useSummary, Content };
