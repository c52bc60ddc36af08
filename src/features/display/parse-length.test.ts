import { parseLength } from './parse-length';

const RANGE = { min: -10_000, max: 10_000 };

describe('parseLength', () => {
  it.each([
    [' 1024 ', 1024],
    ['1,024', 1024],
    ['1.024', 1024],
    ['1024 px', 1024],
    ['+20', 20],
    ['-20', -20],
    ['− 20', -20],
    ['–20', -20],
    ['-10,000', -10_000],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(parseLength(text, RANGE)).toBe(expectedValue);
  });

  it.each(['', '-', '12.5', '1,5', '1e3', '0x10', '20-', 'wide', '10001', '-10001'])('refuses "%s"', (text) => {
    expect(parseLength(text, RANGE)).toBeNull();
  });
});
