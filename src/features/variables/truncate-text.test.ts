import fc from 'fast-check';
import { truncateText } from './truncate-text';

const CHARACTERS = ['a', ' ', 'ü', 'u\u0308', '語', 'कि', '🔔', '👍🏽', '❤️', '1️⃣', '🇩🇪', '👨‍👩‍👧', '🧑🏿‍🚒', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'];

it.each(CHARACTERS)('counts %j as one character', (character) => {
  expect(truncateText(character.repeat(3), 2)).toBe(character.repeat(2));
});

it('cuts any mix of characters at a character boundary', () => {
  fc.assert(fc.property(fc.array(fc.constantFrom(...CHARACTERS), { maxLength: 30 }), fc.nat(30), (characters, maxCharacterCount) => {
    expect(truncateText(characters.join(''), maxCharacterCount)).toBe(characters.slice(0, maxCharacterCount).join(''));
  }), { seed: 8176, numRuns: 500 });
});
