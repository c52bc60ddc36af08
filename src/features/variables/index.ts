export { VariablesSection } from './components/variables-section';
export { useVariablesSummary } from './hooks/use-variables-summary';
export type { VariablesController } from './variables-controller';
export { createVariablesController } from './variables-controller';
