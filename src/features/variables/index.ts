export type { VariablesController } from './variables-controller';
export { createVariablesController } from './variables-controller';
