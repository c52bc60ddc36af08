import type { IncomingMessage } from 'node:http';
import type { MockServer, MockServerOptions } from './mock-server-types';
import { createServer } from 'node:http';
import { CameraSite } from './camera-site';
import { createContentControls, createFaultControls, createObservations } from './controls';
import { FeedServer } from './feeds/feed-server';
import { parseRequestUrl } from './http/exchange';
import { Listener } from './http/listener';
import { handleRequest } from './http/router';
import { resolveMarkup } from './markup';
import { PATHS } from './pages/page-urls';
import { ServerState } from './state/server-state';

/** A device on the LAN reaches the camera site under the host name that it used for the server. */
function getCameraOrigin(request: IncomingMessage, cameraListener: Listener): string {
  const hostname = request.headers.host?.replace(/:\d+$/, '');
  return cameraListener.isWildcardHost && hostname ? `http://${hostname}:${cameraListener.port}` : cameraListener.origin;
}

/** Rejects with Node's EADDRINUSE error when a port is taken. */
export async function startMockServer(options: MockServerOptions = {}): Promise<MockServer> {
  const { host = '127.0.0.1', port = 0, cameraPort = 0 } = options;
  const state = new ServerState(options);
  const parts = { state, feeds: new FeedServer(state), cameraSite: new CameraSite() };
  const { feeds, cameraSite } = parts;

  const cameraServer = createServer((request, response) => cameraSite.handleRequest(request, response));
  const cameraListener = new Listener(cameraServer, host, cameraPort);
  const server = createServer((request, response) =>
    handleRequest({ request, response, url: parseRequestUrl(request), state, cameraOrigin: getCameraOrigin(request, cameraListener) }));
  server.on('upgrade', (request, connection, head) => feeds.handleUpgrade(request, connection, head));
  const listener = new Listener(server, host, port);

  const stop = async () => {
    state.sessionIds.clear();
    feeds.dropSockets();
    await listener.stop();
  };
  const close = async () => {
    await Promise.all([stop(), cameraListener.stop()]);
  };

  try {
    await listener.start();
    await cameraListener.start();
  }
  catch (error) {
    await close();
    throw error;
  }

  return {
    ...createContentControls(parts),
    ...createFaultControls(parts),
    ...createObservations(parts),
    port: listener.port,
    origin: listener.origin,
    cameraOrigin: cameraListener.origin,
    getPageUrl: pageId => `${listener.origin}${PATHS.controlPage}?id=${pageId}&api-key=${encodeURIComponent(state.secret)}`,
    getMarkup: () => state.markup,
    setMarkup: (markup) => {
      state.markup = resolveMarkup(markup);
    },
    isRunning: () => listener.isListening,
    stop,
    close,
    restart: async () => {
      await stop();
      await listener.start();
    },
  };
}
