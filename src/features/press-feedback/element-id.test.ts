import { normalizeElementId, parseGeometryKey } from './element-id';

describe('parseGeometryKey', () => {
  it('reads the page and the rectangle, which can start outside the page', () => {
    expect(parseGeometryKey('101:-40,120,200x96')).toEqual({ pageId: 101, x: -40, y: 120, width: 200, height: 96 });
  });

  it.each(['btnLight', '101', '101:40,120', 'a101:40,120,200x96'])('returns null for "%s"', (elementId) => {
    expect(parseGeometryKey(elementId)).toBeNull();
  });
});

describe('normalizeElementId', () => {
  it.each([
    [' btnLight ', 'btnLight'],
    ['#btnLight', 'btnLight'],
    ['id="btnLight"', 'btnLight'],
    ['ID = “btnLight”', 'btnLight'],
    ['idleButton', 'idleButton'],
    ['Box 1', 'Box 1'],
    ['101: 40, 120, 200 × 96', '101:40,120,200x96'],
  ])('reads "%s" as "%s"', (text, expectedId) => {
    expect(normalizeElementId(text)).toBe(expectedId);
  });
});
