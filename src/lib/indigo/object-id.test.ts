import { parseObjectId } from './object-id';

it.each(['1234567890', ' 1234567890 ', '1234567890.0', '\u202A1234567890\u202C'])('parses %j', (text) => {
  expect(parseObjectId(text)).toBe(1234567890);
});

it.each(['', '0', '-1', '1.5', '1e3', '102abc', '12345678901'])('rejects %j', (text) => {
  expect(parseObjectId(text)).toBeNull();
});
