import { createRepeatCounter } from './backoff';

const STABLE_PERIOD_MS = 60_000;

describe('createRepeatCounter', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['counts a failure within the stable period', STABLE_PERIOD_MS - 1, 2],
    ['resets after the stable period', STABLE_PERIOD_MS, 0],
    ['resets after the clock is set back by the stable period', -STABLE_PERIOD_MS, 0],
  ])('%s', (_name, clockChangeMs, expectedCount) => {
    const countRepeats = createRepeatCounter(STABLE_PERIOD_MS);
    countRepeats();
    countRepeats();

    jest.setSystemTime(Date.now() + clockChangeMs);

    expect(countRepeats()).toBe(expectedCount);
  });
});
