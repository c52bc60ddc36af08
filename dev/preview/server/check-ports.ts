import { once } from 'node:events';
import { createServer } from 'node:net';

export type RequiredPort = { port: number; serverName: string };

/** A browser resolves `localhost` to either loopback address, and macOS lets them share a port with the wildcard address. */
const CHECKED_ADDRESSES = ['127.0.0.1', '::1', '0.0.0.0'];

async function isPortInUse(port: number): Promise<boolean> {
  for (const address of CHECKED_ADDRESSES) {
    const server = createServer();
    try {
      await once(server.listen(port, address), 'listening');
      await once(server.close(), 'close');
    }
    catch (error) {
      // Any other code means that this machine lacks the address, which is common for IPv6.
      if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE')
        return true;
    }
  }
  return false;
}

/** Rejects with a message that names each port in use. */
export async function assertPortsAvailable(requiredPorts: RequiredPort[]): Promise<void> {
  const lines: string[] = [];
  for (const { port, serverName } of requiredPorts) {
    if (await isPortInUse(port))
      lines.push(`Port ${port} (${serverName}) is already in use.`);
  }
  if (lines.length > 0)
    throw new Error([...lines, 'Stop the program that uses it, such as another "npm run dev", and try again.'].join('\n'));
}
