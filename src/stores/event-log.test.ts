import { appendEvent } from './event-log';

const appendAll = detailsList => detailsList.reduce((events, details, index) => appendEvent(events, details, index), []);

it('keeps the newest 50 events, newest first', () => {
  const events = appendAll(Array.from({ length: 60 }, (_, pageId) => ({ code: 'pageLinkBlocked', pageId })));

  expect(events.map(event => event.pageId)).toEqual(Array.from({ length: 50 }, (_, index) => 59 - index));
});

it('collapses a repeat into a count with its first and latest time', () => {
  const events = appendAll([{ code: 'reconnectAttempt' }, { code: 'reconnectAttempt' }, { code: 'reconnectAttempt' }]);

  expect(events).toEqual([{ code: 'reconnectAttempt', kind: 'disconnected', count: 3, firstAt: 0, at: 2 }]);
});

it('keeps earlier events through an outage of alternating errors', () => {
  const outage = Array.from({ length: 500 }, () => [{ code: 'reconnectAttempt' }, { code: 'pageLoadFailed', pageId: 101 }]).flat();

  const events = appendAll([{ code: 'connected' }, ...outage]);

  expect(events.map(event => event.code)).toEqual(['pageLoadFailed', 'reconnectAttempt', 'connected']);
});

it('keeps events with different values apart', () => {
  expect(appendAll([{ code: 'variableUpdate', value: '1' }, { code: 'variableUpdate', value: '2' }])).toHaveLength(2);
});

it('shortens a long value without splitting a surrogate pair', () => {
  const [event] = appendAll([{ code: 'valueIgnored', value: `x${'🔔'.repeat(500)}` }]);

  expect(event.value).toBe(`x${'🔔'.repeat(59)}…`);
});
