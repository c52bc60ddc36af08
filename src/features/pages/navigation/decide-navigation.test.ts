import fc from 'fast-check';
import { decideNavigation, formatUrlForLog, isFrameLoadAllowed } from './decide-navigation';

const ORIGIN = 'http://indigo.test:8176';
const SECRET = 'top secret/7f3a';
const PAGE_URL = `${ORIGIN}/web/controlpage.html`;
const POLICY = { access: { origin: ORIGIN, secret: SECRET }, permittedPageIds: [101, 102] };

describe('decideNavigation', () => {
  it.each([
    `${PAGE_URL}?id=102`,
    `${PAGE_URL}?api-key=any&id=102#top`,
    'HTTP://INDIGO.TEST:8176/web/controlpage.html?id=102',
  ])('shows the permitted page at %s', (url) => {
    expect(decideNavigation(url, POLICY)).toEqual({ type: 'showPage', pageId: 102 });
  });

  it.each([
    `${PAGE_URL}?id=103`,
    `${PAGE_URL}?id=103#id=102`,
    `${PAGE_URL}?pageid=102&id=103`,
    `${ORIGIN}/public/../web/controlpage.html?id=103`,
  ])('blocks page 103 at %s', (url) => {
    expect(decideNavigation(url, POLICY)).toEqual({ type: 'blockPage', pageId: 103 });
  });

  it.each([
    ['a second id', `${PAGE_URL}?id=102&id=103`],
    ['an encoded second id', `${PAGE_URL}?id=102&%69d=103`],
    ['an id with other characters', `${PAGE_URL}?id=102;id=103`],
    ['an id in another notation', `${PAGE_URL}?id=102.0`],
    ['the id "null"', `${PAGE_URL}?id=null`],
    ['no id', PAGE_URL],
    ['another port', 'http://indigo.test:8177/web/controlpage.html?id=102'],
    ['another scheme', 'https://indigo.test:8176/web/controlpage.html?id=102'],
    ['credentials', 'http://owner:password@indigo.test:8176/web/controlpage.html?id=102'],
    ['the server as a user name', 'http://indigo.test:8176@other.test/porch'],
    ['the device UI', `${ORIGIN}/`],
    ['the page list', `${ORIGIN}/web/controlpages.html`],
    ['a static file', `${ORIGIN}/static/graph.html`],
    ['dot segments', `${ORIGIN}/public/%2e%2e/index.html`],
    ['dot segments behind an encoded slash', `${ORIGIN}/public/..%2Findex.html`],
    ['dot segments that are encoded twice', `${ORIGIN}/public/%252e%252e%255cindex.html`],
    ['a prefix of the public directory', `${ORIGIN}/publications/a.html`],
    ['the secret', `http://camera.test/?key=${encodeURIComponent(SECRET)}`],
    ['the secret in form encoding', `http://camera.test/?${new URLSearchParams({ key: SECRET })}`],
    ['the secret in a nested URL', `http://camera.test/?from=${encodeURIComponent(`${PAGE_URL}?api-key=${encodeURIComponent(SECRET)}`)}`],
    ['the secret after a malformed escape', `http://camera.test/#%ff%74op%20secret/7f3a`],
    ['a phone number', 'tel:5550100'],
    ['a script', 'javascript:alert(1)'],
    ['a blob of the server', `blob:${ORIGIN}/public/1`],
    ['no scheme', 'not a URL'],
  ])('blocks a URL with %s', (_description, url) => {
    expect(decideNavigation(url, POLICY)).toEqual({ type: 'blockUrl' });
  });

  it.each([
    'https://camera.test/live?api-key=its-own-key',
    'http://indigo.test:8080/porch',
    `${ORIGIN}/public/energy%20graph.html?range=1%20day`,
  ])('opens %s in the frame', (url) => {
    expect(decideNavigation(url, POLICY)).toEqual({ type: 'openFrame', url });
  });

  it('opens a public page without the api-key that the link copied', () => {
    expect(decideNavigation(`${ORIGIN}/public/energy.html?api-key=${encodeURIComponent(SECRET)}&range=day`, POLICY))
      .toEqual({ type: 'openFrame', url: `${ORIGIN}/public/energy.html?range=day` });
  });
});

describe('generated URLs', () => {
  const PROPERTY_OPTIONS = { seed: 8176, numRuns: 5000 };
  const originArbitrary = fc.oneof(
    fc.constant(ORIGIN),
    fc.tuple(
      fc.constantFrom('http://', 'https://', 'ftp://', 'http:\\\\', 'blob:http://', '//'),
      fc.constantFrom('', '', 'owner@', 'indigo.test:8176@'),
      fc.constantFrom('indigo.test', 'INDIGO.test', 'indigo.test.other.test', 'camera.test'),
      fc.constantFrom(':8176', ':08176', ':8177', ''),
    ).map(parts => parts.join('')),
  );
  const pathArbitrary = fc.oneof(
    fc.constant('/web/controlpage.html'),
    fc.array(fc.constantFrom('/public', '/public', '/web', '/controlpage.html', '/index.html', '/..', '/%2e%2e', '/..%2f', '\\..', '/.', '/'), { maxLength: 4 })
      .map(segments => segments.join('')),
  );
  const queryArbitrary = fc
    .array(fc.constantFrom('id=101', 'id=102', 'id=103', '%69d=103', 'id=0102', 'id=', `api-key=${encodeURIComponent(SECRET)}`, `key=${SECRET}`, '#'), { maxLength: 3 })
    .map(parameters => `?${parameters.join('&')}`);
  const urlArbitrary = fc.oneof(
    { weight: 9, arbitrary: fc.tuple(originArbitrary, pathArbitrary, queryArbitrary).map(parts => parts.join('')) },
    { weight: 1, arbitrary: fc.oneof(fc.webUrl({ withQueryParameters: true }), fc.string()) },
  );

  it('reaches every kind of decision', () => {
    const types = new Set(fc.sample(urlArbitrary, PROPERTY_OPTIONS).map(url => decideNavigation(url, POLICY).type));

    expect(types).toEqual(new Set(['showPage', 'openFrame', 'blockPage', 'blockUrl']));
  });

  it('shows only a permitted page that the URL names exactly', () => {
    fc.assert(fc.property(urlArbitrary, (urlText) => {
      const decision = decideNavigation(urlText, POLICY);
      if (decision.type !== 'showPage')
        return;
      const url = new URL(urlText);
      expect(POLICY.permittedPageIds).toContain(decision.pageId);
      expect(url.href.split('?')[0]).toBe(PAGE_URL);
      expect(url.searchParams.getAll('id')).toEqual([String(decision.pageId)]);
    }), PROPERTY_OPTIONS);
  });

  it('opens only an HTTP URL without the secret, and on the server only a public file', () => {
    fc.assert(fc.property(urlArbitrary, (urlText) => {
      const decision = decideNavigation(urlText, POLICY);
      if (decision.type !== 'openFrame')
        return;
      const url = new URL(decision.url);
      expect(decision.url).toMatch(/^https?:\/\/[^@/]+\//);
      expect(decision.url).not.toContain('7f3a');
      if (url.origin === ORIGIN)
        expect(new URL(ORIGIN + decodeURIComponent(url.pathname)).pathname).toMatch(/^\/public\//);
    }), PROPERTY_OPTIONS);
  });
});

describe('isFrameLoadAllowed', () => {
  it.each([
    ['about:blank', true],
    ['about:srcdoc', true],
    ['https://camera.test/live', true],
    [`${ORIGIN}/static/graph.html?api-key=${encodeURIComponent(SECRET)}`, true],
    [`${PAGE_URL}?id=102`, true],
    [`${PAGE_URL}?id=103`, false],
    [`${ORIGIN}/index.html`, false],
    [`https://camera.test/live?key=${encodeURIComponent(SECRET)}`, false],
    ['tel:5550100', false],
  ])('answers %s with %s', (url, expectedAnswer) => {
    expect(isFrameLoadAllowed(url, POLICY)).toBe(expectedAnswer);
  });
});

describe('formatUrlForLog', () => {
  it.each([
    ['http://owner:password@camera.test:81/live?token=1#part', 'http://camera.test:81/live'],
    ['mailto:owner@example.com?subject=Hello', 'mailto:owner@example.com'],
    ['not a URL?token=1', undefined],
  ])('formats %s as %s', (url, expectedText) => {
    expect(formatUrlForLog(url)).toBe(expectedText);
  });
});
