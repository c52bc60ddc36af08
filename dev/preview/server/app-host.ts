import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { forwardRequest, forwardUpgrade, getEndToEndHeaders, streamBody } from './forward-request';
import { serveFile } from './serve-file';

export const METRO_BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true&hot=false&lazy=true';

/** Serves the app's document, bundle and assets. */
export type AppHost = {
  getDocument: () => string;
  handleRequest: (request: IncomingMessage, response: ServerResponse, pathname: string) => Promise<void>;
  handleUpgrade: (request: IncomingMessage, connection: Duplex) => void;
};

export function createStaticAppHost(directory: string): AppHost {
  const documentPath = path.join(directory, 'index.html');
  if (!existsSync(documentPath))
    throw new Error(`${directory} holds no preview build. Run "npm run build:preview" with the same PREVIEW_DIRECTORY.`);
  return {
    getDocument: () => readFileSync(documentPath, 'utf8'),
    handleRequest: (_request, response, pathname) => serveFile(response, directory, pathname),
    handleUpgrade: (_request, connection) => connection.destroy(),
  };
}

/** Requests wait for `metroStarted`, so that a page opened early shows its startup message and not an error. */
export function createMetroAppHost(metroUrl: URL, metroStarted: Promise<void>): AppHost {
  const template = readFileSync(path.join(__dirname, '../public/index.html'), 'utf8');
  return {
    getDocument: () => template.replace('</body>', `<script src="${METRO_BUNDLE_PATH}" defer></script></body>`),
    handleRequest: async (request, response) => {
      await metroStarted;
      const metroResponse = await forwardRequest(request, response, metroUrl);
      if (metroResponse)
        streamBody(metroResponse, response.writeHead(metroResponse.statusCode ?? 500, getEndToEndHeaders(metroResponse)));
    },
    handleUpgrade: (request, connection) => forwardUpgrade(request, connection, metroUrl),
  };
}
