import type { IncomingMessage, ServerResponse } from 'node:http';
import type { RequestRecord, ServerState } from '../state/server-state';
import { STATUS_CODES } from 'node:http';
import { text } from 'node:stream/consumers';
import { parseJson } from '@/lib/parse-json';

/** One request, with what a route needs to answer it. */
export type Exchange = {
  request: IncomingMessage;
  response: ServerResponse;
  url: URL;
  state: ServerState;
  cameraOrigin: string;
};

export function parseRequestUrl(request: IncomingMessage): URL {
  const target = request.url ?? '/';
  return new URL(`http://mock.invalid${target.startsWith('/') ? target : '/'}`);
}

export function createRequestRecord(request: IncomingMessage): RequestRecord {
  return {
    at: Date.now(),
    method: request.method ?? 'GET',
    url: request.url ?? '/',
    path: parseRequestUrl(request).pathname,
    headers: request.headers,
    referrer: request.headers.referer,
  };
}

export async function readJsonBody(request: IncomingMessage): Promise<unknown> {
  return parseJson(await text(request));
}

export function sendJson(response: ServerResponse, body: unknown, status = 200): void {
  response.writeHead(status, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' }).end(JSON.stringify(body));
}

export function sendHtml(response: ServerResponse, html: string, status = 200): void {
  response.writeHead(status, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' }).end(html);
}

/** The API reports errors as JSON, and the web UI as a document with content of its own. */
export function sendError({ response, url }: Pick<Exchange, 'response' | 'url'>, status: number): void {
  const reason = STATUS_CODES[status] ?? 'Error';
  if (url.pathname.startsWith('/v2/api/')) {
    sendJson(response, { error: reason, id: null }, status);
  }
  else {
    sendHtml(response, `<!DOCTYPE html><title>${status} ${reason}</title><h1>${status} ${reason}</h1>`, status);
  }
}

/** Calls `onTick` now and then at each interval, until the response closes. */
export function repeatWhileOpen(response: ServerResponse, intervalMs: number, onTick: () => void): void {
  const timer = setInterval(onTick, intervalMs);
  response.on('close', () => clearInterval(timer));
  onTick();
}

export function trackWhileOpen(response: ServerResponse, openResponses: Set<ServerResponse>): void {
  openResponses.add(response);
  response.on('close', () => openResponses.delete(response));
}

/** Runs `task` after `delayMs`, unless `connection` closes first. */
export function runAfterDelay(connection: NodeJS.EventEmitter, delayMs: number, task: () => void): void {
  if (delayMs === 0) {
    task();
    return;
  }
  const timer = setTimeout(task, delayMs);
  connection.once('close', () => clearTimeout(timer));
}
