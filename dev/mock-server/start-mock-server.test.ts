import type { MockServer } from '.';
import { startMockServer, VARIABLE_IDS } from '.';
import { connectFeed } from './testing/feed-client';
import { fetchPath, setUpServer } from './testing/set-up-server';

let server: MockServer;
setUpServer(started => server = started);

describe('the server lifecycle', () => {
  it('refuses connections after stop', async () => {
    await server.stop();

    await expect(connectFeed(server)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  it('keeps the camera site running after stop', async () => {
    await server.stop();

    expect((await fetch(`${server.cameraOrigin}/porch`)).status).toBe(200);
  });

  it.each<[string, () => unknown]>([
    ['stop', () => server.stop()],
    ['dropSockets', () => server.dropSockets()],
    ['setSecret', () => server.setSecret('replacement')],
  ])('cuts a socket without a close frame on %s', async (_name, cutSockets) => {
    const client = await connectFeed(server);
    await cutSockets();

    expect([await client.closeCode, server.getOpenSocketCount()]).toEqual([1006, 0]);
  });

  it('restarts on the same port with a value that was pushed while stopped', async () => {
    await server.stop();
    server.pushVariable({ variableId: VARIABLE_IDS.page, value: '102' });
    await server.restart();

    expect(await (await fetchPath(server, `/v2/api/indigo.variables/${VARIABLE_IDS.page}`)).json()).toMatchObject({ value: '102' });
  });

  it('serves a client that had a keep-alive connection right after a restart', async () => {
    for (let count = 0; count < 20; count++) {
      await Promise.all([1, 2].map(async () => (await fetchPath(server, '/')).text()));
      await server.restart();
    }

    expect((await fetchPath(server, '/')).status).toBe(200);
  });

  it('rejects when its port is in use', async () => {
    await expect(startMockServer({ port: server.port })).rejects.toMatchObject({ code: 'EADDRINUSE' });
  });

  it('names the ID when a pushed variable does not exist', () => {
    expect(() => server.pushVariable({ variableId: 7, value: '' })).toThrow('no variable with id 7');
  });
});
