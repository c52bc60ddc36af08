import type { TestView } from './support/test-view';
import { expect } from '@playwright/test';
import { DEVICE_IDS, PAGE_IDS } from '../../dev/mock-server';
import { describeMarkups, test } from './support/fixtures';
import { BOX_CENTER, BOX_STYLE, createImageFile, GREEN, RED } from './support/markup';
import { selectImage } from './support/test-view';

const CAMERA = `document.querySelector('${selectImage('Porch camera')}')`;

function setRetained(view: TestView, isRetained: boolean): Promise<void> {
  return view.sendCommand({ type: 'setRetained', isRetained });
}

async function switchLightOff(view: TestView): Promise<void> {
  view.server.updateDevice(DEVICE_IDS.ceilingLight, { isOn: false });
  await view.waitUntil(`document.querySelector('${selectImage('Ceiling light')}').currentSrc.includes('+off')`);
}

describeMarkups(() => {
  test('follows the devices while retained, without a camera image', async ({ view }) => {
    await view.openPage(PAGE_IDS.hallway);
    await setRetained(view, true);
    await switchLightOff(view);
    await view.waitUntil(`${CAMERA}.currentSrc.startsWith('data:')`);
  });

  test('shows the camera image again when revealed', async ({ view }) => {
    await view.openPage(PAGE_IDS.hallway);
    await setRetained(view, true);
    await view.waitUntil(`${CAMERA}.currentSrc.startsWith('data:')`);
    await setRetained(view, false);
    await expect.poll(() => view.evaluate(`${CAMERA}.naturalWidth > 0 && ${CAMERA}.currentSrc`)).toContain(view.proxy.origin);
  });
}, ['default', 'blankTarget', 'scriptRendered', 'delegated']);

describeMarkups(() => {
  test('closes an image stream, or reports that the engine cannot', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.hallway);
    await setRetained(view, true);
    await expect.poll(async () => server.getOpenStreamCount() === 0 || (await view.getMessages('retentionFailed')).length > 0).toBe(true);
  });
}, ['streaming', 'scriptStreaming']);

test('pauses a page that requests each picture when the last has loaded', async ({ view }) => {
  view.proxy.setFile('/refreshingimage', createImageFile(RED));
  await view.openContent(`<img src="/refreshingimage" style="${BOX_STYLE}">`);
  await view.runScript('window.loadCount = 0; document.images[0].onload = () => loadCount++');
  await setRetained(view, true);
  await view.runScript('await document.images[0].decode(); await new Promise(requestAnimationFrame)');
  expect(await view.evaluate('loadCount')).toBe(0);
});

test('shows the latest picture when revealed', async ({ view }) => {
  view.proxy.setFile('/refreshingimage', createImageFile(RED));
  await view.openContent(`<img src="/refreshingimage" style="${BOX_STYLE}">`);
  await setRetained(view, true);
  view.proxy.setFile('/refreshingimage', createImageFile(GREEN));
  await view.runScript('document.images[0].src = "/refreshingimage?t=1700000000000"');
  await setRetained(view, false);
  await expect.poll(() => view.getColor(BOX_CENTER)).toBe(GREEN);
});

test('closes the inline frame', async ({ view, server }) => {
  await view.openPage(PAGE_IDS.frontDoor);
  await view.openFrame(`${server.cameraOrigin}/porch`);
  await expect.poll(() => server.getOpenCameraStreamCount()).toBe(1);
  await setRetained(view, true);
  await expect.poll(() => server.getOpenCameraStreamCount()).toBe(0);
});

test.describe('an embedded webcam', () => {
  test.beforeEach(async ({ view, server }) => {
    await view.openContent(`<iframe src="${server.cameraOrigin}/porch"></iframe>`);
    await expect.poll(() => server.getOpenCameraStreamCount()).toBe(1);
    await setRetained(view, true);
    await expect.poll(() => server.getOpenCameraStreamCount()).toBe(0);
  });

  test('streams again when the page is revealed', async ({ view, server }) => {
    await setRetained(view, false);
    await expect.poll(() => server.getOpenCameraStreamCount()).toBe(1);
  });

  test('stays unloaded when the page adds another', async ({ view, server }) => {
    await view.runScript(`document.body.innerHTML = '<iframe src="${server.cameraOrigin}/driveway"></iframe>'`);
    await expect.poll(() => view.evaluate('frames[0].location.href')).toBe('about:srcdoc');
  });

  test('streams again after the page copied its own markup', async ({ view, server }) => {
    await view.runScript('document.body.innerHTML += ""');
    await setRetained(view, false);
    await expect.poll(() => server.getOpenCameraStreamCount()).toBe(1);
  });
});

test('ignores play() while retained', async ({ view }) => {
  await view.openContent('');
  await setRetained(view, true);
  await view.runScript('window.player = Object.assign(new Audio("/chime.wav"), { muted: true }); player.play()');
  expect(await view.evaluate('player.paused')).toBe(true);
});
