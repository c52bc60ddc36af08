import type { VariableLookup } from './server-variables';
import type { VariableRole } from './variable-roles';
import type { Settings } from '@/stores/settings-schema';
import { isEmptyValue } from './parse-values';
import { findRole, isClearedAfterUse, isStatusRole } from './variable-roles';

type BindingCheck
  = | { result: 'accepted' }
    | { result: 'otherRole'; role: VariableRole }
    | { result: 'readOnly' }
    | { result: 'needsConfirmation'; risk: 'clear' | 'overwrite' | 'unchecked' };

type Candidate = { role: VariableRole; variableId: number; lookup: VariableLookup };

/** Decides whether a variable may be bound to a role, and whether the owner must confirm that the app will write to it. */
export function checkBinding(settings: Settings, { role, variableId, lookup }: Candidate): BindingCheck {
  const currentRole = findRole(settings, variableId);
  if (currentRole !== undefined && currentRole !== role)
    return { result: 'otherRole', role: currentRole };

  const isWritten = isStatusRole(role) || isClearedAfterUse(settings, role);
  if (currentRole === role || !isWritten || lookup.status === 'missing')
    return { result: 'accepted' };
  if (lookup.status === 'offline')
    return { result: 'needsConfirmation', risk: 'unchecked' };
  if (lookup.variable.readOnly && isStatusRole(role))
    return { result: 'readOnly' };
  if (isEmptyValue(lookup.variable.value))
    return { result: 'accepted' };
  return { result: 'needsConfirmation', risk: isStatusRole(role) ? 'overwrite' : 'clear' };
}
