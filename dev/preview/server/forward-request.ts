import type { Buffer } from 'node:buffer';
import type { ClientRequest, IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import http from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream';

const HOP_BY_HOP_HEADERS = ['connection', 'keep-alive', 'transfer-encoding'];

export function omitHeaders(headers: IncomingHttpHeaders, names: string[]): IncomingHttpHeaders {
  return Object.fromEntries(Object.entries(headers).filter(([name]) => !names.includes(name)));
}

/** Returns the headers that describe the response, without those of the upstream connection. */
export function getEndToEndHeaders(upstreamResponse: IncomingMessage): IncomingHttpHeaders {
  return omitHeaders(upstreamResponse.headers, HOP_BY_HOP_HEADERS);
}

/** The upstream sees what a native client would send: its own host, and no origin or referrer. */
function createUpstreamRequest(request: IncomingMessage, upstreamUrl: URL): ClientRequest {
  // The path is passed apart from the URL, so that no request target can select another host.
  return (upstreamUrl.protocol === 'https:' ? https : http).request(upstreamUrl, {
    path: request.url,
    method: request.method,
    headers: omitHeaders(request.headers, ['host', 'origin', 'referer']),
    agent: false,
  });
}

/** Resolves with the upstream's response, or with null after a failure, which drops the client's connection. */
export function forwardRequest(request: IncomingMessage, response: ServerResponse, upstreamUrl: URL): Promise<IncomingMessage | null> {
  return new Promise((resolve) => {
    const upstreamRequest = createUpstreamRequest(request, upstreamUrl);
    upstreamRequest.on('response', resolve);
    upstreamRequest.on('error', () => {
      response.destroy();
      resolve(null);
    });
    response.on('close', () => upstreamRequest.destroy());
    request.pipe(upstreamRequest);
  });
}

/** Streams `body` without buffering. When either side ends early, the other is destroyed. */
export function streamBody(body: NodeJS.ReadableStream | AsyncIterable<Buffer>, response: ServerResponse): void {
  response.flushHeaders();
  pipeline(body, response, () => {});
}

/** Forwards a socket handshake, then relays bytes in both directions. */
export function forwardUpgrade(request: IncomingMessage, connection: Duplex, upstreamUrl: URL): void {
  const upstreamRequest = createUpstreamRequest(request, upstreamUrl);
  upstreamRequest.on('upgrade', (upstreamResponse, upstreamConnection, upstreamHead) => {
    const headerLines = Object.entries(upstreamResponse.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    connection.write(`HTTP/1.1 101 Switching Protocols\r\n${headerLines.join('')}\r\n`);
    connection.write(upstreamHead);
    upstreamConnection.setNoDelay();
    pipeline(connection, upstreamConnection, connection, () => {});
  });
  upstreamRequest.on('response', () => connection.destroy());
  upstreamRequest.on('error', () => connection.destroy());
  connection.on('close', () => upstreamRequest.destroy());
  upstreamRequest.end();
}
