import type { VariableLookup } from './server-variables';
import type { VariableRole } from './variable-roles';
import type { VariableBindings } from '@/stores/settings-schema';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { checkBinding } from './check-binding';

const VARIABLE_ID = 3001;

function createLookup(value: string, readOnly = false): VariableLookup {
  return { status: 'found', variable: { id: VARIABLE_ID, name: 'house_status', value, readOnly } };
}

function checkCandidate(role: VariableRole, lookup: VariableLookup, bindings?: Partial<VariableBindings>) {
  const settings = { ...DEFAULT_SETTINGS, variables: { ...DEFAULT_SETTINGS.variables, ...bindings } };
  return checkBinding(settings, { role, variableId: VARIABLE_ID, lookup });
}

it.each(['sound', 'battery'] as const)('refuses the page variable for the %s role', (role) => {
  expect(checkCandidate(role, createLookup(''), { pageVarId: VARIABLE_ID })).toEqual({ result: 'otherRole', role: 'page' });
});

it('refuses a read-only variable for a status role', () => {
  expect(checkCandidate('battery', createLookup('true', true))).toEqual({ result: 'readOnly' });
});

it.each([
  ['page', 'clear'],
  ['sound', 'clear'],
  ['battery', 'overwrite'],
  ['currentPage', 'overwrite'],
] as const)('asks before a variable that holds a value takes the %s role', (role, risk) => {
  expect(checkCandidate(role, createLookup('home'))).toEqual({ result: 'needsConfirmation', risk });
});

it('asks when the value cannot be read', () => {
  expect(checkCandidate('battery', { status: 'offline' })).toEqual({ result: 'needsConfirmation', risk: 'unchecked' });
});

it.each([
  ['an empty variable', checkCandidate('page', createLookup(''))],
  ['a missing variable', checkCandidate('page', { status: 'missing' })],
  ['the brightness role, which never writes', checkCandidate('brightness', createLookup('0.3'))],
  ['a role that does not clear after use', checkCandidate('page', createLookup('102'), { clearPageAfterUse: false })],
  ['the variable that the role already has', checkCandidate('page', createLookup('102'), { pageVarId: VARIABLE_ID })],
])('does not ask for %s', (_description, check) => {
  expect(check).toEqual({ result: 'accepted' });
});
