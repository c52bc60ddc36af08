import type { MockServer } from '../mock-server-types';
import { afterEach, beforeEach } from '@jest/globals';
import { startMockServer } from '../start-mock-server';
import { TEST_SECRET } from '../test-login';

export const AUTHORIZATION = { Authorization: `Bearer ${TEST_SECRET}` };

/** Starts a server for each test of the calling file, and passes it to `onStart`. */
export function setUpServer(onStart: (server: MockServer) => void): void {
  let server: MockServer;
  beforeEach(async () => {
    server = await startMockServer();
    onStart(server);
  });
  afterEach(() => server.close());
}

export function fetchPath(server: MockServer, path: string, init: RequestInit = {}): Promise<Response> {
  return fetch(server.origin + path, { headers: AUTHORIZATION, redirect: 'manual', ...init });
}

export async function fetchPageHtml(server: MockServer, pageId: number): Promise<string> {
  return (await fetch(server.getPageUrl(pageId))).text();
}
