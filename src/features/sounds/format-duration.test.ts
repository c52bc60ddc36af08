import { formatDuration } from './format-duration';

it.each([[20, '0.1 s'], [2400, '2.4 s'], [59_960, '1 min 0 s'], [125_000, '2 min 5 s']])('formats %d ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
