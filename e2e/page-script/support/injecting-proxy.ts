import type { Buffer } from 'node:buffer';
import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Listener } from '../../../dev/mock-server/http/listener';
import { forwardRequest, getEndToEndHeaders, omitHeaders, streamBody } from '../../../dev/preview/server/forward-request';

export type FixtureFile = {
  body: string | Buffer;
  headers?: OutgoingHttpHeaders;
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

  async function serveFromUpstream(request: IncomingMessage, response: ServerResponse, script: string | undefined): Promise<void> {
    const upstreamResponse = await forwardRequest(request, response, new URL(upstreamOrigin));
    if (!upstreamResponse)
      return;

    response.writeHead(upstreamResponse.statusCode ?? 502, omitHeaders(getEndToEndHeaders(upstreamResponse), ['content-length']));
    if (script)
      response.end(injectScript(await text(upstreamResponse), script));
    else
      streamBody(upstreamResponse, response);
  }

  const server = createServer((request, response) => {
    const { pathname: path, search } = new URL(request.url ?? '/', upstreamOrigin);
    const script = injections.get(path + search);
    const file = files.get(path);
    exchanges.push({ path, response });
    if (!file)
      return serveFromUpstream(request, response, script);
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8', ...file.headers });
    response.write(script ? injectScript(String(file.body), script) : file.body);
    if (!file.isEndless)
      response.end();
  });
  const listener = new Listener(server, '127.0.0.1', 0);
  await listener.start();

  return {
    origin: listener.origin,
    setInjection: (url, script) => injections.set(url, script),
    setFile: (path, file) => files.set(path, file),
    getRequestCount: path => exchanges.filter(exchange => exchange.path === path).length,
    getOpenResponseCount: path => exchanges.filter(exchange => exchange.path === path && !exchange.response.closed).length,
    close: () => listener.stop(),
  };
}
