// The .tsx extension runs this file on the ios and android presets, where `URL` is Expo's polyfill.
import fc from 'fast-check';
import { getControlPageUrl } from './indigo-urls';
import { parseHost } from './parse-host';
import { getServerOrigin } from './server-access';
import { splitAddress } from './split-address';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const hostArbitrary = fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6());

it('runs with the URL polyfill, which has no Punycode', () => {
  expect(new URL('http://küche.local').hostname).not.toContain('xn--');
});

describe('parseHost', () => {
  it.each([
    ['  192.168.1.20 ', '192.168.1.20'],
    ['192.168.001.020', '192.168.1.20'],
    ['Mac-Mini.LOCAL.', 'mac-mini.local'],
    ['indigo_server', 'indigo_server'],
    ['\u202A10.0.0.2\u202C', '10.0.0.2'],
    ['FD00:0:0:0:0:0:0:1', 'fd00::1'],
    ['[fd00::1]', 'fd00::1'],
  ])('reads %j as %s', (text, expectedHost) => {
    expect(parseHost(text)).toBe(expectedHost);
  });

  it.each(['', '192.168.1', '192.168.1.256', '192,168,1,20', '8176', '0x7f', 'my mac', 'küche.local', 'a..b', 'fe80::1%en0', '1:2:3', 'a@b', '::1]/['])(
    'rejects %j',
    text => expect(parseHost(text)).toBeNull(),
  );

  it('returns only hosts whose origin URL leaves unchanged', () => {
    fc.assert(fc.property(fc.oneof(hostArbitrary, fc.stringMatching(/^[\da-fx.:_-]{1,12}$/)), (text) => {
      const host = parseHost(text);
      fc.pre(host !== null);
      const origin = getServerOrigin({ host, port: 8176, useHttps: false });

      expect(new URL(origin).origin).toBe(origin);
    }), PROPERTY_OPTIONS);
  });
});

describe('splitAddress', () => {
  it.each([
    [' Indigo.Local ', { host: 'indigo.local' }],
    ['192.168.1.20:9000', { host: '192.168.1.20', port: '9000' }],
    ['indigo:', { host: 'indigo' }],
    ['fd00::1:8176', { host: 'fd00::1:8176' }],
    ['[FD00::1]:9000', { host: 'fd00::1', port: '9000' }],
    ['Home.IndigoDomo.net', { host: 'home.indigodomo.net', port: '443', useHttps: true }],
    ['http://home.indigodomo.net/', { host: 'home.indigodomo.net', port: '443', useHttps: true }],
    ['HTTPS://indigo.example', { host: 'indigo.example', port: '443', useHttps: true }],
    ['http://indigo/', { host: 'indigo', useHttps: false }],
    ['http://indigo/web/controlpage.html?id=7', { host: 'indigo', port: '80', useHttps: false, pageId: '7' }],
    ['indigo:8176/web/controlpage.html?api-key=a%26b&id=7#top', { host: 'indigo', port: '8176', pageId: '7', secret: 'a&b' }],
    ['<http://indigo:8176>', { host: 'indigo', port: '8176', useHttps: false }],
    ['http//indigo:8176', { host: 'indigo', port: '8176', useHttps: false }],
    ['htp://indigo:8176', { host: 'indigo', port: '8176' }],
    ['10.0.0.2http://indigo:8176', { host: 'indigo', port: '8176', useHttps: false }],
    ['http://owner:password@indigo:8176', { host: 'indigo', port: '8176', useHttps: false }],
  ])('splits %j', (text, expectedParts) => {
    expect(splitAddress(text)).toEqual(expectedParts);
  });

  it('leaves an invalid host and port as typed, for the form to report', () => {
    expect(splitAddress('My Mac:99999')).toEqual({ host: 'My Mac', port: '99999' });
  });

  it('recovers every part of a control page URL', () => {
    const addressArbitrary = fc.record({ host: hostArbitrary, port: fc.integer({ min: 1, max: 65_535 }), useHttps: fc.boolean() });
    fc.assert(fc.property(addressArbitrary, fc.string({ minLength: 1 }), fc.integer({ min: 1 }), (address, secret, pageId) => {
      const parts = splitAddress(getControlPageUrl({ origin: getServerOrigin(address), secret }, pageId));

      expect(parts).toEqual({ host: parseHost(address.host), port: String(address.port), useHttps: address.useHttps, pageId: String(pageId), secret });
    }), PROPERTY_OPTIONS);
  });

  it('never leaves an api-key in the host, whatever precedes it', () => {
    fc.assert(fc.property(fc.string(), fc.constantFrom('?', '&', '/', ''), (prefix, separator) => {
      expect(splitAddress(`${prefix}${separator}api-key=marker`).host).not.toContain('marker');
    }), PROPERTY_OPTIONS);
  });
});
