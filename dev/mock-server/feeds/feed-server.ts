import type { Buffer } from 'node:buffer';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import type { FeedName, ServerState } from '../state/server-state';
import { STATUS_CODES } from 'node:http';
import { WebSocketServer } from 'ws';
import { parseJson } from '@/lib/parse-json';
import { hasValidSecret } from '../http/authentication';
import { createRequestRecord, parseRequestUrl, runAfterDelay } from '../http/exchange';
import { createChangeMessage, handleClientMessage, serializePage } from './feed-messages';

const FEEDS_BY_PATH: Record<string, FeedName> = {
  '/v2/api/ws/variable-feed': 'variable-feed',
  '/v2/api/ws/page-feed': 'page-feed',
};

function rejectUpgrade(connection: Duplex, status: number): void {
  connection.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`);
}

export class FeedServer {
  private readonly upgrader = new WebSocketServer({ noServer: true, clientTracking: false });
  private readonly feedsBySocket = new Map<WebSocket, FeedName>();

  constructor(private readonly state: ServerState) {
    state.variables.subscribe((previous, current) =>
      this.broadcastMessage('variable-feed', createChangeMessage('variable-feed', previous, current)));
    state.pages.subscribe((previous, current) => this.broadcastMessage(
      'page-feed',
      createChangeMessage('page-feed', previous && serializePage(previous, state), current && serializePage(current, state)),
    ));
  }

  handleUpgrade(request: IncomingMessage, connection: Duplex, head: Buffer): void {
    const { state } = this;
    state.requestLog.append(createRequestRecord(request));
    runAfterDelay(connection, state.latencyMs, () => state.faults.runWhenResponsive(() => {
      const { pathname } = parseRequestUrl(request);
      const feed = FEEDS_BY_PATH[pathname];
      const injectedStatus = state.faults.getInjectedStatus(pathname);
      if (!feed || (injectedStatus !== undefined && injectedStatus !== 401)) {
        return rejectUpgrade(connection, injectedStatus ?? 404);
      }
      this.upgrader.handleUpgrade(request, connection, head, (socket) => {
        socket.on('error', () => socket.terminate());
        if (injectedStatus === undefined && hasValidSecret(request, state)) {
          this.acceptSocket(socket, feed);
        }
        else {
          // Indigo completes the handshake for a wrong secret, then disconnects without a close frame.
          connection.end();
        }
      });
    }));
  }

  listSockets(feed?: FeedName): WebSocket[] {
    return [...this.feedsBySocket].filter(([, socketFeed]) => feed === undefined || socketFeed === feed).map(([socket]) => socket);
  }

  broadcast(feed: FeedName, data: string | Uint8Array): void {
    this.listSockets(feed).forEach(socket => this.state.faults.runWhenResponsive(() => socket.send(data)));
  }

  /** A paused socket does not even answer a close frame. */
  setPaused(isPaused: boolean): void {
    this.listSockets().forEach(socket => isPaused ? socket.pause() : socket.resume());
  }

  dropSockets(): void {
    this.listSockets().forEach(socket => socket.terminate());
    this.feedsBySocket.clear();
  }

  private broadcastMessage(feed: FeedName, message: object | null): void {
    if (message) {
      this.broadcast(feed, JSON.stringify(message));
    }
  }

  private acceptSocket(socket: WebSocket, feed: FeedName): void {
    const { state } = this;
    this.feedsBySocket.set(socket, feed);
    socket.on('close', () => this.feedsBySocket.delete(socket));
    socket.on('message', data => state.faults.runWhenResponsive(() => {
      const text = String(data);
      state.socketMessageLog.append({ at: Date.now(), feed, text });
      const reply = handleClientMessage(feed, parseJson(text), state);
      if (reply) {
        socket.send(JSON.stringify(reply));
      }
    }));
  }
}
