import type { Buffer } from 'node:buffer';
import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';

export type FixtureFile = {
  body: string | Buffer;
  headers?: OutgoingHttpHeaders;
  status?: number;
  /** Leaves the response open after `body`. */
  isEndless?: boolean;
};

export type InjectingProxy = {
  origin: string;
  /** Inserts `script` at the start of the document whose path and query are `url`. */
  setInjection: (url: string, script: string) => void;
  /** Serves `file` at `path` in place of the upstream server. The default type is HTML. */
  setFile: (path: string, file: FixtureFile) => void;
  getRequestCount: (path: string) => number;
  getOpenResponseCount: (path: string) => number;
  close: () => Promise<void>;
};

/** Stands in for the web view's script injection, which WebDriver lacks, and serves the tests' own files. */
export async function startInjectingProxy(upstreamOrigin: string): Promise<InjectingProxy> {
  const injections = new Map<string, string>();
  const files = new Map<string, FixtureFile>();
  const exchanges: { path: string; response: ServerResponse }[] = [];

  function injectScript(html: string, script: string): string {
    const element = `<script src="data:text/javascript;charset=utf-8,${encodeURIComponent(script)}"></script>`;
    return html.replace(/^(<!DOCTYPE html>)?/, doctype => doctype + element);
  }

  function forwardRequest(request: IncomingMessage, response: ServerResponse, script: string | undefined): void {
    const upstreamRequest = sendRequest(upstreamOrigin + request.url, { method: request.method, headers: request.headers, agent: false });
    upstreamRequest.on('response', async (upstreamResponse) => {
      const { 'content-length': _contentLength, ...headers } = upstreamResponse.headers;
      response.writeHead(upstreamResponse.statusCode ?? 502, headers);
      if (script)
        response.end(injectScript(await text(upstreamResponse), script));
      else
        pipeline(upstreamResponse, response, () => {});
    });
    upstreamRequest.on('error', () => response.destroy());
    response.on('close', () => upstreamRequest.destroy());
    request.pipe(upstreamRequest);
  }

  const server = createServer((request, response) => {
    const { pathname: path, search } = new URL(request.url ?? '/', upstreamOrigin);
    const script = injections.get(path + search);
    const file = files.get(path);
    exchanges.push({ path, response });
    if (!file)
      return forwardRequest(request, response, script);
    response.writeHead(file.status ?? 200, { 'Content-Type': 'text/html; charset=utf-8', ...file.headers });
    response.write(script ? injectScript(String(file.body), script) : file.body);
    if (!file.isEndless)
      response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setInjection: (url, script) => injections.set(url, script),
    setFile: (path, file) => files.set(path, file),
    getRequestCount: path => exchanges.filter(exchange => exchange.path === path).length,
    getOpenResponseCount: path => exchanges.filter(exchange => exchange.path === path && !exchange.response.closed).length,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
