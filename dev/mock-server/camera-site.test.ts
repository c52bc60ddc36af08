import type { MockServer } from '.';
import { setUpServer } from './testing/set-up-server';
import { waitUntil } from './testing/wait-until';

let server: MockServer;
setUpServer(started => server = started);

describe('the camera site', () => {
  it('logs the URL, headers and referrer of a request', async () => {
    await fetch(`${server.cameraOrigin}/porch?size=large`, { headers: { Referer: `${server.origin}/`, Authorization: 'Bearer leaked' } });

    expect(server.getCameraRequests()).toMatchObject([
      { url: '/porch?size=large', referrer: `${server.origin}/`, headers: { authorization: 'Bearer leaked' } },
    ]);
  });

  it('counts the stream of each camera until the client closes it', async () => {
    const response = await fetch(`${server.cameraOrigin}/porch/stream`);
    expect([server.getOpenCameraStreamCount('porch'), server.getOpenCameraStreamCount('driveway')]).toEqual([1, 0]);

    await response.body?.cancel();
    await waitUntil(() => server.getOpenCameraStreamCount() === 0);
  });

  it('serves a file that a test added', async () => {
    server.setCameraFile('/custom.html', '<p>Custom</p>');

    expect(await (await fetch(`${server.cameraOrigin}/custom.html`)).text()).toBe('<p>Custom</p>');
  });
});
