import { findReloadPattern, hasRefreshKeyword, matchesRefreshPattern } from './refresh-patterns';

const ORIGIN = 'http://indigo.invalid';

describe('findReloadPattern', () => {
  it.each([
    ['an added timestamp', '/image?index=4', '/image?index=4&t=1700000000000'],
    ['a changed timestamp', '/image?t=1700000000', '/image?t=1700000005'],
    ['a bare random number', '/door.jpg?0.1234567', '/door.jpg?0.7654321'],
  ])('takes %s for a reload', (_name, previousPath, nextPath) => {
    expect(findReloadPattern(ORIGIN + previousPath, ORIGIN + nextPath)).not.toBeNull();
  });

  it.each([
    ['another file', '/Lamp+on.png?t=1700000000', '/Lamp+off.png?t=1700000005'],
    ['another state', '/image?state=on&t=1700000000', '/image?state=off&t=1700000005'],
    ['another level', '/image?level=30', '/image?level=40'],
    ['the same URL', '/Lamp+on.png', '/Lamp+on.png'],
  ])('does not take %s for a reload', (_name, previousPath, nextPath) => {
    expect(findReloadPattern(ORIGIN + previousPath, ORIGIN + nextPath)).toBeNull();
  });
});

describe('matchesRefreshPattern', () => {
  it.each([
    ['/image?index=4', true],
    ['/image?index=4&t=1700000009', true],
    ['/image?index=5', false],
    ['/other?index=4', false],
  ])('for %s is %s', (path, expected) => {
    expect(matchesRefreshPattern(ORIGIN + path, { path: `${ORIGIN}/image`, parameters: ['index=4'] })).toBe(expected);
  });
});

describe('hasRefreshKeyword', () => {
  it.each([
    [`${ORIGIN}/refreshingimage?url=file:///door.png`, true],
    [`${ORIGIN}/video.mjpg`, true],
    [`${ORIGIN}/images/Refresh.png`, false],
    [`${ORIGIN}/image?api-key=refresh`, false],
    ['http://stream.invalid/logo.jpg', false],
    ['data:image/png;base64,refresh', false],
  ])('for %s is %s', (url, expected) => {
    expect(hasRefreshKeyword(url)).toBe(expected);
  });
});
