import { createExcerpt } from './create-excerpt';

const SECRET = 'marker-secret-7f3a';

it('puts the text on one line', () => {
  expect(createExcerpt(' Door\n\topen ', SECRET)).toBe('Door open');
});

it('marks a cut with an ellipsis', () => {
  expect(createExcerpt('a'.repeat(1_000_000), SECRET)).toBe(`${'a'.repeat(100)}…`);
});

it('masks a secret that the cut would split', () => {
  expect(createExcerpt(`${'a'.repeat(90)}${SECRET}`, SECRET)).toBe(`${'a'.repeat(90)}••••`);
});
