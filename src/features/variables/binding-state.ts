import type { VariableLookup } from './server-variables';
import type { VariableRole } from './variable-roles';
import type { Settings } from '@/stores/settings-schema';
import { isEmptyValue, parseBrightness, parsePageId, parseSoundCommand } from './parse-values';
import { getVariableId, isClearedAfterUse, isStatusRole } from './variable-roles';

export type BindingState = 'unbound' | 'offline' | 'missing' | 'readOnly' | 'readOnlyClear' | 'empty' | 'value' | 'ignored';

export type Binding = {
  role: VariableRole;
  variableId: number | null;
  state: BindingState;
  /** The server's value, which can be very long or hold the secret. */
  rawValue: string;
};

type BindingSources = {
  settings: Settings;
  lookups: Record<number, VariableLookup>;
  hasSound: (soundId: number) => boolean;
};

export function isProblemState(state: BindingState): boolean {
  return ['missing', 'readOnly', 'readOnlyClear', 'ignored'].includes(state);
}

function isRecognizedValue(role: VariableRole, value: string, hasSound: BindingSources['hasSound']): boolean {
  if (role === 'page')
    return parsePageId(value) !== null;
  if (role === 'brightness')
    return parseBrightness(value) !== null;
  if (role === 'sound') {
    const command = parseSoundCommand(value);
    return command !== null && (command.type === 'speech' || hasSound(command.soundId));
  }
  return true;
}

/** Describes the binding of `role` for Settings. */
export function resolveBinding(role: VariableRole, { settings, lookups, hasSound }: BindingSources): Binding {
  const variableId = getVariableId(settings, role);
  if (variableId === null)
    return { role, variableId, state: 'unbound', rawValue: '' };

  const lookup = lookups[variableId] ?? { status: 'offline' };
  if (lookup.status !== 'found')
    return { role, variableId, state: lookup.status, rawValue: '' };

  const { value, readOnly } = lookup.variable;
  const binding = { role, variableId, rawValue: value };
  if (readOnly && isStatusRole(role))
    return { ...binding, state: 'readOnly' };
  if (readOnly && isClearedAfterUse(settings, role))
    return { ...binding, state: 'readOnlyClear' };
  if (isEmptyValue(value))
    return { ...binding, state: 'empty' };
  return { ...binding, state: isRecognizedValue(role, value, hasSound) ? 'value' : 'ignored' };
}
