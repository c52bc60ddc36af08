import type { IncomingMessage, RequestListener, Server } from 'node:http';
import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocket, WebSocketServer } from 'ws';
import { Listener } from '../../mock-server/http/listener';
import { createIndigoProxy } from './indigo-proxy';

const PREVIEW_ORIGIN = 'http://localhost:8090';
const NAVIGATION_REQUEST = { headers: { accept: 'text/html' } };

const listeners: Listener[] = [];

async function startServer(server: Server): Promise<Listener> {
  const listener = new Listener(server, '127.0.0.1', 0);
  listeners.push(listener);
  await listener.start();
  return listener;
}

async function startProxy(handleRequest?: RequestListener) {
  const upstreamServer = createServer(handleRequest);
  const upstream = await startServer(upstreamServer);
  const { origin } = await startServer(createIndigoProxy({ upstreamUrl: new URL(upstream.origin), previewOrigin: PREVIEW_ORIGIN }));
  return { origin, upstream, upstreamServer };
}

function respondWith(body: string | Buffer, contentType = 'text/html', statusCode = 200): RequestListener {
  return (_request, response) => response.writeHead(statusCode, { 'content-type': contentType }).end(body);
}

afterEach(() => Promise.all(listeners.splice(0).map(listener => listener.stop())));

describe('requests', () => {
  it('forwards the method, path, authorization and body', async () => {
    const { origin } = await startProxy((request, response) => {
      response.write(`${request.method} ${request.url} ${request.headers.authorization} `);
      request.pipe(response);
    });

    const response = await fetch(`${origin}/v2/api/command?a=1`, { method: 'POST', headers: { authorization: 'Bearer key' }, body: 'text' });

    expect(await response.text()).toBe('POST /v2/api/command?a=1 Bearer key text');
  });

  it('keeps a redirect within the upstream on the proxy', async () => {
    const { origin } = await startProxy((request, response) => response.writeHead(302, { location: `http://${request.headers.host}/next` }).end());

    const response = await fetch(origin, { redirect: 'manual' });

    expect(response.headers.get('location')).toBe('/next');
  });

  it('drops the connection while the upstream is down', async () => {
    const { origin, upstream } = await startProxy();
    await upstream.stop();

    await expect(fetch(origin)).rejects.toThrow('fetch failed');
  });
});

describe('streams', () => {
  it('delivers a chunk while the response is still open', async () => {
    const { origin } = await startProxy((_request, response) => response.write('first frame'));

    const chunk = await (await fetch(origin)).body?.getReader().read();

    expect(Buffer.from(chunk?.value ?? []).toString()).toBe('first frame');
  });

  it('fails a response that the upstream cuts short', async () => {
    const { origin, upstream } = await startProxy((_request, response) => response.write('first frame'));
    const response = await fetch(origin);

    await upstream.stop();

    await expect(response.text()).rejects.toThrow('terminated');
  });

  it('closes a long poll upstream when the client leaves', async () => {
    const { origin, upstreamServer } = await startProxy(() => {});
    const abortController = new AbortController();
    void fetch(origin, { signal: abortController.signal }).catch(() => {});
    const [{ socket }] = await once(upstreamServer, 'request') as [IncomingMessage];

    abortController.abort();
    await once(socket, 'close');

    expect(socket.destroyed).toBe(true);
  });
});

describe('cross-origin access', () => {
  it('lets the preview read an error response', async () => {
    const { origin } = await startProxy(respondWith('', 'text/plain', 401));

    const response = await fetch(origin, { headers: { origin: PREVIEW_ORIGIN } });

    expect(response.headers.get('access-control-allow-origin')).toBe(PREVIEW_ORIGIN);
  });

  it('answers the preflight for the authorization header', async () => {
    const { origin } = await startProxy(respondWith('', 'text/plain', 401));

    const response = await fetch(origin, { method: 'OPTIONS', headers: { 'origin': PREVIEW_ORIGIN, 'access-control-request-headers': 'authorization' } });

    expect([response.status, response.headers.get('access-control-allow-headers')]).toEqual([204, 'authorization']);
  });

  it.each(['GET', 'OPTIONS'])('grants another origin nothing on %s', async (method) => {
    const { origin } = await startProxy((_request, response) => response.writeHead(200, { 'access-control-allow-origin': '*' }).end());

    const response = await fetch(origin, { method, headers: { origin: 'http://localhost:3000' } });

    expect(response.headers.get('access-control-allow-origin')).toBeNull();
  });
});

describe('bridge insertion', () => {
  it('puts the bridge after the doctype and before the page\'s scripts', async () => {
    const { origin } = await startProxy(respondWith('<!-- note --><!DOCTYPE html><script>page()</script>'));

    const html = await (await fetch(origin, NAVIGATION_REQUEST)).text();

    expect(html).toMatch(/^<!-- note --><!DOCTYPE html><script data-preview-origin=[\s\S]+<\/script><script>page\(\)<\/script>$/);
  });

  it('finds a doctype that arrives in two chunks', async () => {
    const { origin } = await startProxy((_request, response) => {
      response.writeHead(200, { 'content-type': 'text/html' }).write('<!DOCTY', () => setImmediate(() => response.end('PE html><p>')));
    });

    expect(await (await fetch(origin, NAVIGATION_REQUEST)).text()).toMatch(/^<!DOCTYPE html><script /);
  });

  it('keeps the document\'s non-ASCII text', async () => {
    const { origin } = await startProxy(respondWith('<p>Küche 21 °C'));

    expect(await (await fetch(origin, NAVIGATION_REQUEST)).text()).toContain('<p>Küche 21 °C');
  });

  it('gives the bridge the status of an error that is not HTML', async () => {
    const { origin } = await startProxy(respondWith('{"error":"refused"}', 'application/json', 401));

    expect(await (await fetch(origin, NAVIGATION_REQUEST)).text()).toContain('data-status-code="401"');
  });

  it('leaves HTML that the app fetches unchanged', async () => {
    const { origin } = await startProxy(respondWith('<title>Hallway</title>'));

    expect(await (await fetch(origin)).text()).toBe('<title>Hallway</title>');
  });
});

describe('sockets', () => {
  async function startSocketProxy() {
    const proxy = await startProxy();
    new WebSocketServer({ server: proxy.upstreamServer }).on('connection', (socket, request) =>
      socket.on('message', data => socket.send(`${request.url} ${data}`)));
    return { ...proxy, socketUrl: `${proxy.origin.replace('http', 'ws')}/feed?api-key=key` };
  }

  it('relays messages in both directions', async () => {
    const socket = new WebSocket((await startSocketProxy()).socketUrl);
    await once(socket, 'open');

    socket.send('refresh');

    expect(String(await once(socket, 'message').then(([data]) => data))).toBe('/feed?api-key=key refresh');
  });

  it('passes on a dropped socket as code 1006', async () => {
    const { socketUrl, upstream } = await startSocketProxy();
    const socket = new WebSocket(socketUrl);
    await once(socket, 'open');

    const [[closeCode]] = await Promise.all([once(socket, 'close'), upstream.stop()]);

    expect(closeCode).toBe(1006);
  });

  it('refuses the handshake while the upstream is down', async () => {
    const { socketUrl, upstream } = await startSocketProxy();
    await upstream.stop();

    await expect(once(new WebSocket(socketUrl), 'open')).rejects.toThrow('socket hang up');
  });
});
