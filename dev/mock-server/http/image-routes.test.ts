import type { MockServer } from '..';
import { Buffer } from 'node:buffer';
import { createSolidPng, DEMO_PAGES, getDemoPage, PAGE_IDS } from '..';
import { AUTHORIZATION, fetchPageHtml, fetchPath, setUpServer } from '../testing/set-up-server';
import { waitUntil } from '../testing/wait-until';

const FAN_PATH = '/web/images/Fan+on.png';
const CAMERA_INDEX = getDemoPage(PAGE_IDS.hallway).elements.findIndex(({ kind }) => kind === 'refreshingImage');
const STREAM_PATH = `/web/media?page=${PAGE_IDS.hallway}&index=${CAMERA_INDEX}`;

let server: MockServer;
setUpServer(started => server = started);

async function fetchBytes(path: string): Promise<Buffer> {
  return Buffer.from(await (await fetchPath(server, path)).arrayBuffer());
}

async function fetchConditionalHeaders(): Promise<Record<string, string>> {
  return { ...AUTHORIZATION, 'If-None-Match': (await fetchPath(server, FAN_PATH)).headers.get('etag') ?? '' };
}

describe('page images', () => {
  it.each(DEMO_PAGES.map(page => [page.name, page.id] as const))('of %s all load', async (_name, pageId) => {
    const html = await fetchPageHtml(server, pageId);
    const urls = [...html.matchAll(/<img src="([^"]+)"/g)].map(([, url = '']) => url.replaceAll('&#38;', '&'));
    const responses = await Promise.all(urls.map(url => fetch(server.origin + url)));

    expect(new Set(responses.map(response => response.status))).toEqual(new Set([200]));
  });

  it('are cacheable', async () => {
    expect((await fetchPath(server, FAN_PATH)).headers.get('cache-control')).toContain('max-age=86400');
  });

  it('answer 304 to a current ETag', async () => {
    expect((await fetchPath(server, FAN_PATH, { headers: await fetchConditionalHeaders() })).status).toBe(304);
  });

  it('answer an old ETag with the replaced content', async () => {
    const headers = await fetchConditionalHeaders();
    const replacement = createSolidPng('#ff0000');
    server.replaceImage('Fan+on.png', replacement);

    expect(Buffer.from(await (await fetchPath(server, FAN_PATH, { headers })).arrayBuffer())).toEqual(replacement);
  });

  it('include an animated PNG', async () => {
    expect((await fetchBytes(FAN_PATH)).toString('latin1').match(/fcTL/g)).toHaveLength(8);
  });

  it('include a looping GIF', async () => {
    expect((await fetchBytes('/web/images/Washer+on.gif')).toString('latin1')).toMatch(/^GIF89a.*NETSCAPE2\.0/s);
  });
});

describe('an image stream', () => {
  it('has the content type of MJPEG', async () => {
    expect((await fetchPath(server, STREAM_PATH)).headers.get('content-type')).toContain('multipart/x-mixed-replace');
  });

  it('counts as open until the client closes it', async () => {
    const response = await fetchPath(server, STREAM_PATH);
    expect(server.getOpenStreamCount()).toBe(1);

    await response.body?.cancel();
    await waitUntil(() => server.getOpenStreamCount() === 0);
  });
});
