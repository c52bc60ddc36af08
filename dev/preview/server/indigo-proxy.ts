import type { IncomingHttpHeaders, IncomingMessage, Server, ServerResponse } from 'node:http';
import { Buffer } from 'node:buffer';
import { createServer } from 'node:http';
import { hasCompletePrologue, insertBridge } from '../web-view/insert-bridge';
import { getBridgeSource } from './bundle-browser-script';
import { forwardRequest, forwardUpgrade, getEndToEndHeaders, omitHeaders, streamBody } from './forward-request';

export type IndigoProxyOptions = {
  upstreamUrl: URL;
  /** The only origin that may read responses and inject scripts. */
  previewOrigin: string;
};

/** These would block the iframe or the bridge, open a login prompt, or misstate the length of the changed body. */
const OMITTED_DOCUMENT_HEADERS = ['content-length', 'content-security-policy', 'x-frame-options', 'www-authenticate'];

function getCorsHeaders(request: IncomingMessage, previewOrigin: string): IncomingHttpHeaders {
  if (request.headers.origin !== previewOrigin)
    return {};
  return {
    'access-control-allow-origin': previewOrigin,
    'access-control-allow-headers': request.headers['access-control-request-headers'] ?? '',
    'access-control-max-age': '600',
  };
}

function getResponseHeaders(upstreamResponse: IncomingMessage, upstreamUrl: URL): IncomingHttpHeaders {
  const headers = omitHeaders(getEndToEndHeaders(upstreamResponse), ['access-control-allow-origin']);
  if (headers.location?.startsWith(`${upstreamUrl.origin}/`))
    headers.location = headers.location.slice(upstreamUrl.origin.length);
  return headers;
}

/** Latin-1 maps each byte to one character, so the document's own encoding passes through unchanged. */
async function* streamWithBridge(body: AsyncIterable<Buffer>, bridgeElement: string): AsyncGenerator<Buffer> {
  let pendingText: string | null = '';
  for await (const chunk of body) {
    if (pendingText === null) {
      yield chunk;
      continue;
    }
    pendingText += chunk.toString('latin1');
    if (hasCompletePrologue(pendingText)) {
      yield Buffer.from(insertBridge(pendingText, bridgeElement), 'latin1');
      pendingText = null;
    }
  }
  if (pendingText !== null)
    yield Buffer.from(insertBridge(pendingText, bridgeElement), 'latin1');
}

/** Creates the server that the preview's app connects to in place of Indigo, which supports neither CORS nor script injection. */
export function createIndigoProxy({ upstreamUrl, previewOrigin }: IndigoProxyOptions): Server {
  const bridgeSource = getBridgeSource();

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const corsHeaders = getCorsHeaders(request, previewOrigin);
    if (request.method === 'OPTIONS') {
      response.writeHead(204, corsHeaders).end();
      return;
    }
    const isNavigation = request.headers.accept?.startsWith('text/html') ?? false;
    if (isNavigation)
      request.headers['accept-encoding'] = 'identity';

    const upstreamResponse = await forwardRequest(request, response, upstreamUrl);
    if (!upstreamResponse)
      return;
    const { statusCode = 500 } = upstreamResponse;
    const headers = { ...getResponseHeaders(upstreamResponse, upstreamUrl), ...corsHeaders };
    const isHtml = headers['content-type']?.startsWith('text/html') ?? false;
    if (!isNavigation || (!isHtml && statusCode < 400)) {
      streamBody(upstreamResponse, response.writeHead(statusCode, headers));
      return;
    }

    const bridgeElement = `<script data-preview-origin="${previewOrigin}" data-status-code="${statusCode}">${bridgeSource}</script>`;
    const documentHeaders = omitHeaders(headers, OMITTED_DOCUMENT_HEADERS);
    if (isHtml) {
      streamBody(streamWithBridge(upstreamResponse, bridgeElement), response.writeHead(statusCode, documentHeaders));
      return;
    }
    // Only the bridge can report an error's status, so a text or JSON body is shown inside an HTML document.
    response.writeHead(statusCode, { ...documentHeaders, 'content-type': 'text/html; charset=utf-8' });
    response.write(`<!DOCTYPE html>${bridgeElement}<plaintext>`);
    streamBody(upstreamResponse, response);
  }

  return createServer((request, response) => void handleRequest(request, response))
    .on('upgrade', (request, connection) => forwardUpgrade(request, connection, upstreamUrl));
}
