import fc from 'fast-check';
import { decodeVariableMessage } from './wire-schemas';

const decodeJson = (message: unknown) => decodeVariableMessage(JSON.stringify(message));
const decodePatch = (patch: unknown[]) => decodeJson({ message: 'patch', objectType: 'indigo.Variable', objectId: 7, patch });

describe('decodeVariableMessage', () => {
  it.each([['value'], [['value']]])('reads a change of the value with the path %j', (path) => {
    expect(decodePatch([['change', path, ['old', 'new']]])).toMatchObject({ objectId: 7, patch: [{ field: 'value', text: 'new' }] });
  });

  it('drops the operations that change neither the value nor the name', () => {
    const patch = [['change', 'description', ['a', 'b']], ['change', ['sharedProps', 'value'], ['a', 'b']], ['add', '', [['value', 'b']]]];

    expect(decodePatch(patch)).toMatchObject({ message: 'patch', patch: [] });
  });

  it('keeps the valid variables of a list that has an invalid one', () => {
    const list = [{ id: 1, name: 'first', value: 'a', newField: true }, { id: 2, name: 'second', value: 5 }];

    expect(decodeJson({ message: 'refresh', list })).toEqual({ message: 'refresh', list: [{ id: 1, name: 'first', value: 'a', readOnly: false }] });
  });

  it('treats a message with an error key as an error, whatever its message field says', () => {
    expect(decodeJson({ id: 'r1', message: 'delete', objectId: 7, error: 'refused' })).toEqual({ message: 'invalid', description: 'refused', requestId: 'r1' });
  });

  it('rejects a message about another object type', () => {
    expect(decodeJson({ message: 'delete', objectType: 'indigo.Device', objectId: 7 }).message).toBe('invalid');
  });

  it('reports arbitrary data as invalid without throwing', () => {
    fc.assert(fc.property(fc.oneof(fc.json(), fc.string(), fc.uint8Array()), (data) => {
      expect(decodeVariableMessage(data).message).toBe('invalid');
    }), { seed: 1, numRuns: 500 });
  });
});
