import type { Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

/** Starts and stops an HTTP server. It keeps its port across restarts, and stopping cuts every connection. */
export class Listener {
  private readonly connections = new Set<Socket>();

  constructor(private readonly server: Server, private readonly host: string, public port: number) {
    server.on('connection', (socket) => {
      this.connections.add(socket);
      socket.on('close', () => this.connections.delete(socket));
      // A client can reset a connection whose upgrade is still deferred, when nothing else listens for errors.
      socket.on('error', () => socket.destroy());
    });
  }

  get isListening(): boolean {
    return this.server.listening;
  }

  get isWildcardHost(): boolean {
    return this.host === '0.0.0.0' || this.host === '::';
  }

  get origin(): string {
    const host = this.isWildcardHost ? '127.0.0.1' : this.host;
    return `http://${host.includes(':') ? `[${host}]` : host}:${this.port}`;
  }

  async start(): Promise<void> {
    if (!this.isListening) {
      await once(this.server.listen(this.port, this.host), 'listening');
      this.port = (this.server.address() as AddressInfo).port;
    }
  }

  async stop(): Promise<void> {
    if (this.isListening) {
      const closed = once(this.server.close(), 'close');
      this.connections.forEach(socket => socket.destroy());
      await closed;
      // Two immediates span one I/O poll phase, in which a client in this process discards its keep-alive connections.
      await setImmediate();
      await setImmediate();
    }
  }
}
