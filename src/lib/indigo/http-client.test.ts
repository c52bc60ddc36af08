import type { DeviceServices } from '@/platform/platform-services';
import { FAKE_SERVER, FakeIndigo } from '../../../dev/fakes/fake-indigo';
import { advanceTimers } from '../../../dev/testing/advance-timers';
import { checkSecret, fetchVariables, REQUEST_TIMEOUT_MS } from './http-client';

const createReplyingPlatform = (status: number, body: string) => ({ fetch: async () => ({ status, text: async () => body }) });
const createFailingPlatform = (message: string) => ({ fetch: () => Promise.reject(new Error(`fetch failed: ${message}`)) });

beforeEach(() => void jest.useFakeTimers());

describe('fetchVariables', () => {
  it('sends the secret in a header, without cookies, caching or redirects', async () => {
    const fetch = jest.fn(new FakeIndigo().fetch);

    await fetchVariables({ fetch }, FAKE_SERVER);

    expect(fetch).toHaveBeenCalledWith('http://indigo.test:8176/v2/api/indigo.variables', {
      headers: { 'Authorization': `Bearer ${FAKE_SERVER.secret}`, 'Cache-Control': 'no-cache' },
      credentials: 'omit',
      redirect: 'manual',
      signal: expect.any(AbortSignal),
    });
  });

  it('keeps the native error text, which may hold the secret, out of its error', async () => {
    const request = fetchVariables(createFailingPlatform(`Unexpected char in ${FAKE_SERVER.secret}`), FAKE_SERVER);

    await expect(request).rejects.toThrow(/^Indigo request failed: reason=unreachable, status=none$/);
  });
});

describe('checkSecret', () => {
  it.each([
    [200, '[]', 'accepted'],
    [200, '<html>Router login</html>', 'unexpectedReply'],
    [404, '[]', 'unexpectedReply'],
    [401, '', 'authRefused'],
    [403, '', 'authRefused'],
    [302, '', 'redirected'],
    [503, '', 'serverError'],
  ])('reads status %i with the body %j as %s', async (status, body, expectedResult) => {
    expect(await checkSecret(createReplyingPlatform(status, body), FAKE_SERVER)).toBe(expectedResult);
  });

  it.each([
    'The certificate for this server is invalid. You might be connecting to a server that is pretending to be “indigo.local”.',
    'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'javax.net.ssl.SSLHandshakeException: Chain validation failed',
    'javax.net.ssl.SSLPeerUnverifiedException: Hostname 192.168.1.20 not verified',
  ])('recognizes the certificate error "%s"', async (message) => {
    expect(await checkSecret(createFailingPlatform(message), FAKE_SERVER)).toBe('untrustedCertificate');
  });

  it.each([
    'Could not connect to the server.',
    'An SSL error has occurred and a secure connection to the server cannot be made.',
    'javax.net.ssl.SSLException: Unable to parse TLS packet header',
    'java.net.UnknownHostException: Unable to resolve host "certificate.local"',
  ])('reports "%s" as unreachable', async (message) => {
    expect(await checkSecret(createFailingPlatform(message), FAKE_SERVER)).toBe('unreachable');
  });

  it('times out on a silent server', async () => {
    const server = new FakeIndigo();
    server.mode = 'silent';

    const result = checkSecret(server, FAKE_SERVER);
    await advanceTimers(REQUEST_TIMEOUT_MS);

    expect(await result).toBe('unreachable');
  });

  it('rejects a body that resolves truncated after the timeout, as on Android', async () => {
    const fetch: DeviceServices['fetch'] = async (_url, { signal }) => ({
      status: 200,
      text: () => new Promise(resolve => signal.addEventListener('abort', () => resolve('[]'))),
    });

    const result = checkSecret({ fetch }, FAKE_SERVER);
    await advanceTimers(REQUEST_TIMEOUT_MS);

    expect(await result).toBe('unreachable');
  });
});
