import { BoundedLog, MAX_LOG_ENTRY_COUNT } from './bounded-log';

describe('a bounded log', () => {
  it('discards its oldest entry when it is full', () => {
    const log = new BoundedLog<number>();
    const entries = Array.from({ length: MAX_LOG_ENTRY_COUNT + 1 }, (_, index) => index);
    entries.forEach(entry => log.append(entry));

    expect(log.list()).toEqual(entries.slice(1));
  });
});
