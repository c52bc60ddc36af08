import { parseSecret } from './parse-secret';

describe('parseSecret', () => {
  it.each([
    ['  abc-123\n', 'abc-123'],
    ['\u202Aabc-123\u202C', 'abc-123'],
    ['two words & 100% + more', 'two words & 100% + more'],
  ])('accepts %j', (text, expectedSecret) => {
    expect(parseSecret(text)).toBe(expectedSecret);
  });

  it.each(['', '   ', 'clé', 'it’s', 'abc\r\nX-Header: 1', 'a\tb'])('rejects %j, which cannot be a header value', (text) => {
    expect(parseSecret(text)).toBeNull();
  });
});
