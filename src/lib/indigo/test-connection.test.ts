import type { MockServer } from '../../../dev/mock-server';
import { MARKUP_PRESET_NAMES, PAGE_IDS, TEST_SECRET } from '../../../dev/mock-server';
import { setUpServer } from '../../../dev/mock-server/testing/set-up-server';
import { waitUntil } from '../../../dev/mock-server/testing/wait-until';
import { nodeNetwork } from '../../../dev/testing/node-network';
import { testConnection } from './test-connection';

let server: MockServer;
setUpServer(startedServer => server = startedServer);

function runTest({ pageId = PAGE_IDS.hallway, secret = TEST_SECRET, origin = server.origin }: { pageId?: number; secret?: string; origin?: string } = {}) {
  return testConnection(nodeNetwork, { origin, secret }, pageId);
}

describe('testConnection against the mock server', () => {
  it('reads the page\'s name and size from the page feed', async () => {
    const { pageName, pages } = await runTest();

    expect(pageName).toBe('Hallway');
    expect(pages).toContainEqual({ id: PAGE_IDS.hallway, name: 'Hallway', size: { width: 1024, height: 704 } });
  });

  it('closes its socket', async () => {
    await runTest();

    await waitUntil(() => server.getOpenSocketCount() === 0);
  });

  it.each(MARKUP_PRESET_NAMES)('names a page that the feed omits by its title (%s)', async (markup) => {
    server.setMarkup(markup);
    server.setPageHidden(PAGE_IDS.garage, true);

    expect((await runTest({ pageId: PAGE_IDS.garage })).pageName).toBe('Garage');
  });

  it('succeeds without a list when only the sockets fail', async () => {
    server.setHttpFault({ status: 502, pathPrefix: '/v2/api/ws' });

    expect(await runTest()).toEqual({ pageName: 'Hallway', pages: null });
  });

  it('accepts a secret with characters that a URL reserves', async () => {
    const secret = 'a+b &c=d#e%/?';
    server.setSecret(secret);

    expect((await runTest({ secret })).pageName).toBe('Hallway');
  });

  it('reports a wrong secret', async () => {
    await expect(runTest({ secret: 'wrong' })).rejects.toMatchObject({ reason: 'authRefused' });
  });

  it('reports a stopped server', async () => {
    await server.stop();

    await expect(runTest()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('reports HTTPS to a plain port as unreachable', async () => {
    await expect(runTest({ origin: server.origin.replace('http:', 'https:') })).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it.each(['notFound', 'serverError', 'emptyPage'] as const)('reports an unknown page that is answered with %s', async (unknownPage) => {
    server.setMarkup({ unknownPage });

    await expect(runTest({ pageId: 999 })).rejects.toMatchObject({ reason: 'pageNotFound' });
  });

  it('reports status 500 for a listed page as a server error', async () => {
    server.setPageFault(PAGE_IDS.hallway, { kind: 'status', status: 500 });

    await expect(runTest()).rejects.toMatchObject({ reason: 'serverError' });
  });

  it('reports a web server that is not Indigo', async () => {
    server.setCameraFile('/web/controlpage.html', '<html><title>Router</title><body>Sign in</body></html>');

    await expect(runTest({ origin: server.cameraOrigin })).rejects.toMatchObject({ reason: 'unexpectedReply' });
  });

  it('does not follow a redirect to another origin', async () => {
    server.setPageFault(PAGE_IDS.hallway, { kind: 'redirect', url: `${server.cameraOrigin}/porch` });

    await expect(runTest()).rejects.toMatchObject({ reason: 'redirected' });
    expect(server.getCameraRequests()).toEqual([]);
  });
});
