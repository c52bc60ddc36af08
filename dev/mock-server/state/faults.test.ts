import type { MockServer } from '..';
import { PAGE_IDS, VARIABLE_IDS } from '..';
import { connectFeed } from '../testing/feed-client';
import { fetchPath, setUpServer } from '../testing/set-up-server';
import { waitUntil } from '../testing/wait-until';

const VARIABLES_PATH = '/v2/api/indigo.variables';

let server: MockServer;
setUpServer(started => server = started);

/** Sends a request, stops the server once it has received it, and returns whether a response had been sent by then. */
async function isRequestAnswered(): Promise<boolean> {
  const result = fetchPath(server, VARIABLES_PATH).then(() => true, () => false);
  await waitUntil(() => server.getRequests().some(request => request.path === VARIABLES_PATH));
  await server.stop();
  return result;
}

it('answers a request at once without a fault', async () => {
  expect(await isRequestAnswered()).toBe(true);
});

describe('a silent server', () => {
  it('keeps a socket open and sends nothing on it', async () => {
    const client = await connectFeed(server);
    server.setSilent(true);
    server.pushVariable({ variableId: VARIABLE_IDS.page, value: '102' });
    client.send({ message: 'refresh', objectType: 'indigo.Variable' });
    // A responsive server would have answered the socket by the time it logs this later request.
    void fetchPath(server, VARIABLES_PATH).catch(() => {});
    await waitUntil(() => server.getRequests().some(request => request.path === VARIABLES_PATH));
    const { readyState } = client.socket;
    server.dropSockets();
    await client.closeCode;

    expect([readyState, client.messages]).toEqual([client.socket.OPEN, []]);
  });

  it('does not answer a request', async () => {
    server.setSilent(true);

    expect(await isRequestAnswered()).toBe(false);
  });

  it('delivers the deferred patches when the silence ends', async () => {
    const client = await connectFeed(server);
    server.setSilent(true);
    server.pushVariable({ variableId: VARIABLE_IDS.page, value: '102' });
    server.setSilent(false);

    expect(await client.readMessage()).toMatchObject({ message: 'patch' });
  });

  it('completes a deferred handshake when the faults are cleared', async () => {
    server.setSilent(true);
    const client = connectFeed(server);
    await waitUntil(() => server.getRequests().length === 1);
    expect(server.getOpenSocketCount()).toBe(0);

    server.clearFaults();
    await client;
    expect(server.getOpenSocketCount()).toBe(1);
  });
});

describe('an HTTP fault', () => {
  it.each([401, 500, 503])('answers with status %i', async (status) => {
    server.setHttpFault({ status });

    expect((await fetchPath(server, VARIABLES_PATH)).status).toBe(status);
  });

  it('does not affect the paths outside pathPrefix', async () => {
    server.setHttpFault({ status: 503, pathPrefix: '/web/' });

    expect((await fetchPath(server, VARIABLES_PATH)).status).toBe(200);
  });

  it('of 503 refuses a socket handshake', async () => {
    server.setHttpFault({ status: 503 });

    await expect(connectFeed(server)).rejects.toThrow('503');
  });

  it('of 401 drops a socket after its handshake', async () => {
    server.setHttpFault({ status: 401 });

    expect(await (await connectFeed(server)).closeCode).toBe(1006);
  });
});

describe('a page fault', () => {
  it('stalls a load after its headers', async () => {
    server.setPageFault(PAGE_IDS.garage, { kind: 'stall' });
    const response = await fetch(server.getPageUrl(PAGE_IDS.garage));
    const body = response.text().then(() => 'complete', () => 'interrupted');
    await server.stop();

    expect([response.status, await body]).toEqual([200, 'interrupted']);
  });

  it('redirects', async () => {
    const url = `${server.cameraOrigin}/porch`;
    server.setPageFault(PAGE_IDS.garage, { kind: 'redirect', url });

    expect((await fetch(server.getPageUrl(PAGE_IDS.garage))).url).toBe(url);
  });

  it('does not affect other pages', async () => {
    server.setPageFault(PAGE_IDS.garage, { kind: 'status', status: 500 });

    expect((await fetch(server.getPageUrl(PAGE_IDS.hallway))).status).toBe(200);
  });
});

describe('latency', () => {
  it('delays a response', async () => {
    server.setLatency(30_000);

    expect(await isRequestAnswered()).toBe(false);
  });
});
