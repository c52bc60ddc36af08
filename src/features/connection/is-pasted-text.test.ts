import fc from 'fast-check';
import { isPastedText } from './is-pasted-text';

describe('isPastedText', () => {
  it('is false for one keystroke or a deletion at any selection', () => {
    const editArbitrary = fc.record({ before: fc.string(), selection: fc.string(), after: fc.string(), key: fc.string({ maxLength: 1 }) });
    fc.assert(fc.property(editArbitrary, ({ before, selection, after, key }) => {
      expect(isPastedText(before + selection + after, before + key + after)).toBe(false);
    }), { seed: 1, numRuns: 500 });
  });

  it.each([
    ['', 'indigo:8176'],
    ['indigo', 'indigo:8176'],
    ['a-much-longer-host-name.example.test', 'indigo?api-key=abc'],
  ])('is true when %j becomes %j', (previousText, text) => {
    expect(isPastedText(previousText, text)).toBe(true);
  });
});
