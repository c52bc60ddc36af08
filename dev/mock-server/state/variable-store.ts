import type { ObjectStore } from './object-store';

/** A variable as Indigo serializes it. */
export type Variable = {
  class: 'indigo.Variable';
  id: number;
  name: string;
  value: string;
  readOnly: boolean;
  remoteDisplay: boolean;
  folderId: number;
  description: string;
  sharedProps: Record<string, never>;
};

export type VariableInput = Pick<Variable, 'id' | 'name'> & Partial<Pick<Variable, 'value' | 'readOnly' | 'remoteDisplay'>>;

export type VariableStore = ObjectStore<Variable>;

export function createVariable(input: VariableInput): Variable {
  return {
    class: 'indigo.Variable',
    value: '',
    readOnly: false,
    remoteDisplay: true,
    folderId: 0,
    description: '',
    sharedProps: {},
    ...input,
  };
}
