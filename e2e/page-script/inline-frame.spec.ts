import type { TestView } from './support/test-view';
import { expect } from '@playwright/test';
import { PAGE_IDS } from '../../dev/mock-server';
import { matchRectangle } from '../support/match-rectangle';
import { describeMarkups, test } from './support/fixtures';
import { BLACK, BLUE, BOX_CENTER, BOX_ON_SCREEN, BOX_STYLE, createImageFile, FRAME_SELECTOR, GREEN, RED } from './support/markup';
import { DEFAULT_LAYOUT, selectImage } from './support/test-view';

const CAMERA = selectImage('Porch camera');
const REFRESHING_IMAGE = `<img src="/refreshingimage" style="${BOX_STYLE}">`;

/** Opens a green external page in the frame box of `content`. */
async function openGreenFrame(view: TestView, content: string): Promise<void> {
  view.proxy.setFile('/refreshingimage', createImageFile(RED));
  view.server.setCameraFile('/green', `<body style="background:${GREEN}">`);
  await view.openContent(content);
  await view.openFrame(`${view.server.cameraOrigin}/green`);
  await expect.poll(() => view.getColor({ x: BOX_ON_SCREEN.x + 20, y: BOX_ON_SCREEN.y + 20 })).toBe(GREEN);
}

describeMarkups(() => {
  test('opens the frame at the refreshing image\'s position and size', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.links);
    await view.openFrame(`${server.cameraOrigin}/porch`);
    expect(await view.getRectangle(FRAME_SELECTOR)).toEqual(matchRectangle(await view.getRectangle(CAMERA)));
  });

  test('keeps the stream playing while the page updates itself', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.links);
    await view.openFrame(`${server.cameraOrigin}/porch`);
    await view.tap(selectImage('Ceiling light'));
    await view.waitForOffImage('Ceiling light');
    await expect.poll(() => server.getOpenCameraStreamCount()).toBe(1);
    expect(server.getCameraRequests().filter(request => request.path === '/porch')).toHaveLength(1);
  });
});

test('downloads nothing when the page refreshes the covered image', async ({ view }) => {
  await openGreenFrame(view, REFRESHING_IMAGE);
  const requestCount = view.proxy.getRequestCount('/refreshingimage');
  await view.runScript('document.images[0].src = "/refreshingimage?t=1700000000000"; await document.images[0].decode()');
  expect(view.proxy.getRequestCount('/refreshingimage')).toBe(requestCount);
});

test.describe('with two cameras', () => {
  for (const name of ['Porch camera', 'Driveway camera']) {
    test(`uses the box of the ${name} when its button is pressed`, async ({ view }) => {
      await view.openPage(PAGE_IDS.cameras);
      await view.tap(selectImage(name === 'Porch camera' ? 'Watch porch' : 'Watch driveway'));
      await view.openFrame((await view.waitForMessage('navigate')).url);
      expect(await view.getRectangle(FRAME_SELECTOR)).toEqual(matchRectangle(await view.getRectangle(selectImage(name))));
    });
  }

  test('uses the picked box in place of the nearest', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.cameras, { frameBox: server.getElementRect(PAGE_IDS.cameras, 'Driveway camera') });
    await view.tap(selectImage('Watch porch'));
    await view.openFrame(`${server.cameraOrigin}/porch`);
    expect(await view.getRectangle(FRAME_SELECTOR)).toEqual(matchRectangle(await view.getRectangle(selectImage('Driveway camera'))));
  });
});

for (const [name, script] of Object.entries({
  'changing its query': 'document.images[0].src = "/door.png?t=1700000000000"',
  'being swapped for another element': 'document.images[0].replaceWith(Object.assign(document.images[0].cloneNode(), { src: "/door.png?0.8271635" }))',
})) {
  test(`detects an image that reloads by ${name}`, async ({ view, server }) => {
    view.proxy.setFile('/door.png', createImageFile(RED));
    await view.openContent(`<img src="/door.png" style="${BOX_STYLE}">`);
    await view.runScript(script);
    await view.openFrame(`${server.cameraOrigin}/porch`);
    expect(await view.getRectangle(FRAME_SELECTOR)).toEqual(matchRectangle(BOX_ON_SCREEN));
  });
}

test('reports a page without a refreshing image', async ({ view, server }) => {
  const url = `${server.cameraOrigin}/porch`;
  await view.openPage(PAGE_IDS.livingRoom);
  await view.sendCommand({ type: 'openFrame', url });
  expect(await view.waitForMessage('frameBoxMissing')).toEqual({ type: 'frameBoxMissing', url });
});

test.describe('an open frame', () => {
  test.beforeEach(async ({ view, server }) => {
    await view.openPage(PAGE_IDS.frontDoor);
    await view.openFrame(`${server.cameraOrigin}/porch`);
    await expect.poll(() => server.getOpenCameraStreamCount('porch')).toBe(1);
  });

  test('closes its stream when another source replaces it', async ({ view, server }) => {
    await view.openFrame(`${server.cameraOrigin}/driveway`);
    await expect.poll(() => [server.getOpenCameraStreamCount('porch'), server.getOpenCameraStreamCount('driveway')]).toEqual([0, 1]);
  });

  test('reloads for the same source', async ({ view, server }) => {
    await view.openFrame(`${server.cameraOrigin}/porch`);
    await expect.poll(() => server.getCameraRequests().filter(request => request.path === '/porch')).toHaveLength(2);
  });

  test('closes its stream on closeFrame', async ({ view, server }) => {
    await view.sendCommand({ type: 'closeFrame' });
    await expect.poll(() => server.getOpenCameraStreamCount()).toBe(0);
  });

  test('follows its box when the layout changes', async ({ view }) => {
    await view.configure({ layout: { ...DEFAULT_LAYOUT, scale: 0.5, offsetY: 40 } });
    expect(await view.getRectangle(FRAME_SELECTOR)).toEqual(matchRectangle(await view.getRectangle(CAMERA)));
  });

  test('is requested with no referrer', ({ server }) => {
    expect(server.getCameraRequests()[0]).toMatchObject({ path: '/porch', referrer: undefined });
  });
});

test('stays beneath a popup that opens over it', async ({ view }) => {
  await openGreenFrame(view, REFRESHING_IMAGE);
  const popup = `<div style="position:absolute;left:150px;top:120px;width:200px;height:200px;background:${BLACK}"><button></button></div>`;
  await view.runScript(`document.body.insertAdjacentHTML('beforeend', '${popup}')`);
  await expect.poll(() => view.getColor(BOX_CENTER)).toBe(BLACK);
  await expect.poll(() => view.getColor({ x: BOX_ON_SCREEN.x + 20, y: BOX_CENTER.y })).toBe(GREEN);
});

test('stays above a transparent button that covers part of the image', async ({ view }) => {
  await openGreenFrame(view, `${REFRESHING_IMAGE}<a href="#" style="${BOX_STYLE};width:180px"></a>`);
  await expect.poll(() => view.getColor(BOX_CENTER)).toBe(GREEN);
});

test('is clipped to the page', async ({ view }) => {
  await openGreenFrame(view, REFRESHING_IMAGE);
  await view.configure({ layout: { ...DEFAULT_LAYOUT, fitMode: 'none', width: 200 } });
  await expect.poll(() => view.getColor({ x: 650, y: 350 })).toBe(BLACK);
  await expect.poll(() => view.getColor({ x: 450, y: 350 })).toBe(BLUE);
  await expect.poll(() => view.getColor({ x: 550, y: 350 })).toBe(GREEN);
});

test('loads only http and https URLs', async ({ view }) => {
  await view.openPage(PAGE_IDS.frontDoor);
  await view.sendCommand({ type: 'openFrame', url: 'data:text/html,Camera' });
  await view.waitForMessage('frameBoxMissing');
  expect(await view.evaluate('window.length')).toBe(0);
});

test('closes a frame that is redirected to the server', async ({ view, server }) => {
  view.proxy.setFile('/devices.html', { body: 'Devices' });
  server.setCameraFile('/redirect', `<script>location.replace('${view.proxy.origin}/devices.html')</script>`);
  await view.openPage(PAGE_IDS.frontDoor);
  await view.openFrame(`${server.cameraOrigin}/redirect`);
  await expect.poll(() => view.evaluate('window.length')).toBe(0);
});
