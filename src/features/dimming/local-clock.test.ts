import { parseWallTime } from './local-clock';

it.each([
  ['1/15/2030, 00:05', '2030-01-15T00:05Z'],
  ['1/15/2030, 24:05', '2030-01-15T00:05Z'],
  ['1/15/2030, 12:05', '2030-01-15T12:05Z'],
  ['1/15/2030, 12:05 AM', '2030-01-15T00:05Z'],
  ['1/15/2030, 12:05 PM', '2030-01-15T12:05Z'],
  ['1/15/2030, 11:05\u202FPM', '2030-01-15T23:05Z'],
])('parses the system\'s format "%s"', (text, expectedTime) => {
  expect(parseWallTime(text)).toBe(Date.parse(expectedTime));
});
