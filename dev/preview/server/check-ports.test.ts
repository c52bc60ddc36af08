import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { assertPortsAvailable } from './check-ports';

async function occupyPort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: (server.address() as AddressInfo).port, release: () => once(server.close(), 'close') };
}

describe('assertPortsAvailable', () => {
  it('names a port in use, its server and the next step', async () => {
    const { port, release } = await occupyPort();

    const error = await assertPortsAvailable([{ port, serverName: 'preview' }]).catch((reason: unknown) => reason);
    await release();

    expect(error).toEqual(new Error(
      `Port ${port} (preview) is already in use.\nStop the program that uses it, such as another "npm run dev", and try again.`,
    ));
  });

  it('accepts a free port and leaves it free', async () => {
    const { port, release } = await occupyPort();
    await release();

    await assertPortsAvailable([{ port, serverName: 'preview' }]);

    await expect(assertPortsAvailable([{ port, serverName: 'preview' }])).resolves.toBeUndefined();
  });
});
