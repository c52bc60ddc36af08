import fc from 'fast-check';
import { getControlPageUrl, getFeedUrl } from './indigo-urls';

describe('getControlPageUrl', () => {
  it('keeps any secret inside the api-key parameter', () => {
    fc.assert(fc.property(fc.string({ minLength: 1 }), (secret) => {
      const url = new URL(getControlPageUrl({ origin: 'http://indigo.test:8176', secret }, 101));

      expect([url.host, ...url.searchParams]).toEqual(['indigo.test:8176', ['id', '101'], ['api-key', secret]]);
    }), { seed: 1 });
  });
});

describe('getFeedUrl', () => {
  it.each([
    ['http://indigo.test:8176', 'ws://indigo.test:8176/v2/api/ws/page-feed'],
    ['https://home.indigodomo.net', 'wss://home.indigodomo.net/v2/api/ws/page-feed'],
  ])('maps %s to its socket scheme, without the secret', (origin, expectedUrl) => {
    expect(getFeedUrl({ origin, secret: 'secret' }, 'page-feed')).toBe(expectedUrl);
  });
});
