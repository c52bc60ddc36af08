import type { IncomingMessage } from 'node:http';
import type { ServerState } from '../state/server-state';
import type { Exchange } from './exchange';
import { randomUUID } from 'node:crypto';
import { parseRequestUrl } from './exchange';

const MAX_SESSION_COUNT = 5000;

/** Browsers share cookies between the ports of a host, so each mock server uses its own name. */
function getCookieName(request: IncomingMessage): string {
  return `session${request.socket.localPort}`;
}

function getPresentedSecret(request: IncomingMessage): string | null {
  return request.headers.authorization?.match(/^Bearer (.*)$/)?.[1] ?? parseRequestUrl(request).searchParams.get('api-key');
}

function hasSession(request: IncomingMessage, state: ServerState): boolean {
  const sessionId = request.headers.cookie?.match(new RegExp(`(?:^|; )${getCookieName(request)}=([^;]+)`))?.[1];
  return sessionId !== undefined && state.sessionIds.has(sessionId);
}

export function hasValidSecret(request: IncomingMessage, state: ServerState): boolean {
  return getPresentedSecret(request) === state.secret;
}

/** A presented secret takes precedence over the session, also when it is wrong. */
export function isAuthenticated({ request, state }: Exchange): boolean {
  return getPresentedSecret(request) === null ? hasSession(request, state) : hasValidSecret(request, state);
}

export function ensureSession({ request, response, state }: Exchange): void {
  if (hasSession(request, state)) {
    return;
  }
  const [oldestSessionId] = state.sessionIds;
  if (oldestSessionId !== undefined && state.sessionIds.size >= MAX_SESSION_COUNT) {
    state.sessionIds.delete(oldestSessionId);
  }
  const sessionId = randomUUID();
  state.sessionIds.add(sessionId);
  response.setHeader('Set-Cookie', `${getCookieName(request)}=${sessionId}; Path=/; HttpOnly`);
}
