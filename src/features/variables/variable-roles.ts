import type { Settings } from '@/stores/settings-schema';
import type { Stores } from '@/stores/stores';

/** The roles of the variables that the server sets and the app follows. */
export const INPUT_ROLES = ['page', 'brightness', 'sound'] as const;
/** The roles of the variables that the app writes. */
const STATUS_ROLES = ['battery', 'currentPage'] as const;
export const VARIABLE_ROLES = [...INPUT_ROLES, ...STATUS_ROLES];

export type InputRole = (typeof INPUT_ROLES)[number];
export type StatusRole = (typeof STATUS_ROLES)[number];
export type VariableRole = InputRole | StatusRole;

export function isStatusRole(role: VariableRole): role is StatusRole {
  return role === 'battery' || role === 'currentPage';
}

export function getVariableId(settings: Settings, role: VariableRole): number | null {
  return isStatusRole(role) ? settings.statusVariables[`${role}VarId`] : settings.variables[`${role}VarId`];
}

export function saveVariableId(stores: Stores, role: VariableRole, variableId: number | null): void {
  stores.updateSettings(isStatusRole(role) ? 'statusVariables' : 'variables', { [`${role}VarId`]: variableId });
}

/** Returns the one role of `variableId`. If stored settings give it several, the first applies, so an input is never overwritten. */
export function findRole(settings: Settings, variableId: number): VariableRole | undefined {
  return VARIABLE_ROLES.find(role => getVariableId(settings, role) === variableId);
}

export function getBoundVariableIds(settings: Settings): number[] {
  return [...new Set(VARIABLE_ROLES.map(role => getVariableId(settings, role)))].filter(variableId => variableId !== null);
}

export function isClearedAfterUse({ variables }: Settings, role: VariableRole): boolean {
  return (role === 'page' && variables.clearPageAfterUse) || (role === 'sound' && variables.clearSoundAfterUse);
}
