export { VariablesSection } from './components/variables-section';
export { useVariablesSummary } from './hooks/use-variables-summary';
export { createVariablesController, type VariablesController } from './variables-controller';
