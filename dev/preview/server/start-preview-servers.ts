import type { MockServer } from '../../mock-server';
import type { AppHost } from './app-host';
import { createServer } from 'node:http';
import { getErrorMessage } from '@/lib/get-error-message';
import { Listener } from '../../mock-server/http/listener';
import { createIndigoProxy } from './indigo-proxy';
import { routePreviewRequest } from './preview-routes';

const LOOPBACK_ADDRESS = '127.0.0.1';

export type PreviewServersOptions = {
  appHost: AppHost;
  /** The mock server, or the URL of a real one. */
  upstream: MockServer | URL;
  /** The default of both ports is 0, an ephemeral port. */
  previewPort?: number;
  proxyPort?: number;
};

export type PreviewServers = {
  previewOrigin: string;
  proxyOrigin: string;
  proxyPort: number;
  close: () => Promise<void>;
};

/** Starts the preview's web server and the proxy. Both origins use `localhost`, so that a page's session cookie is same-site. */
export async function startPreviewServers({ appHost, upstream, previewPort = 0, proxyPort = 0 }: PreviewServersOptions): Promise<PreviewServers> {
  const mock = upstream instanceof URL ? null : upstream;
  const upstreamUrl = new URL(upstream.origin);

  const previewServer = createServer();
  const previewListener = new Listener(previewServer, LOOPBACK_ADDRESS, previewPort);
  await previewListener.start();
  const previewOrigin = `http://localhost:${previewListener.port}`;

  const proxyListener = new Listener(createIndigoProxy({ upstreamUrl, previewOrigin }), LOOPBACK_ADDRESS, proxyPort);
  await proxyListener.start();

  const context = { appHost, mock, upstreamUrl, previewOrigin, proxyPort: proxyListener.port };
  previewServer.on('upgrade', appHost.handleUpgrade);
  previewServer.on('request', (request, response) => {
    routePreviewRequest(request, response, context).catch((error: unknown) =>
      response.writeHead(500, { 'content-type': 'text/plain' }).end(getErrorMessage(error)));
  });

  return {
    previewOrigin,
    proxyOrigin: `http://localhost:${proxyListener.port}`,
    proxyPort: proxyListener.port,
    close: async () => void await Promise.all([previewListener.stop(), proxyListener.stop()]),
  };
}
