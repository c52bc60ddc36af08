import type { MockServer } from '../mock-server-types';
import type { FeedName } from '../state/server-state';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { parseJson } from '@/lib/parse-json';
import { TEST_SECRET } from '../test-login';
import { waitUntil } from './wait-until';

export type FeedClient = {
  socket: WebSocket;
  /** Received and not yet read. */
  messages: unknown[];
  closeCode: Promise<number>;
  send: (message: object) => void;
  readMessage: () => Promise<unknown>;
};

export async function connectFeed(server: MockServer, feed: FeedName = 'variable-feed', secret = TEST_SECRET): Promise<FeedClient> {
  const socket = new WebSocket(`ws://127.0.0.1:${server.port}/v2/api/ws/${feed}`, { headers: { Authorization: `Bearer ${secret}` } });
  const messages: unknown[] = [];
  socket.on('message', (data, isBinary) => messages.push(isBinary ? data : parseJson(String(data)) ?? String(data)));
  const closeCode = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    messages,
    closeCode,
    send: message => socket.send(JSON.stringify(message)),
    readMessage: async () => {
      await waitUntil(() => messages.length > 0);
      return messages.shift();
    },
  };
}
