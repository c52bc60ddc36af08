import type { Binding } from '../binding-state';
import type { VariablesController } from '../variables-controller';
import { useStore } from 'zustand';
import { useSettings } from '@/stores/app-context';
import { resolveBinding } from '../binding-state';
import { VARIABLE_ROLES } from '../variable-roles';

/** Returns the live binding of every role. */
export function useBindings({ boundVariables, hasSound }: VariablesController): Binding[] {
  const settings = useSettings(state => state);
  const lookups = useStore(boundVariables);
  return VARIABLE_ROLES.map(role => resolveBinding(role, { settings, lookups, hasSound }));
}
