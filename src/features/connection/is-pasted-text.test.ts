import fc from 'fast-check';
import { isPastedText } from './is-pasted-text';

describe('isPastedText', () => {
  it('is false for one keystroke or a deletion at any selection', () => {
    fc.assert(fc.property(fc.string(), fc.string(), fc.string(), fc.string({ maxLength: 1 }), (before, selection, after, key) => {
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
