import type { TestView } from './support/test-view';
import type { Size } from '@/lib/page-bridge/geometry';
import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { MAX_SNAPSHOT_BYTES } from '@/lib/page-bridge/page-commands';
import { applySnapshotTransform } from '@/lib/page-bridge/page-styles';
import { computePageTransform } from '@/lib/page-bridge/page-transform';
import { createSolidPng, PAGE_IDS, TEST_SECRET } from '../../dev/mock-server';
import { describeMarkups, test, VIEWPORT_SIZE } from './support/fixtures';
import { BLUE, BOX_CENTER, BOX_STYLE, createImageFile, GREEN, RED } from './support/markup';
import { DEFAULT_LAYOUT, selectImage } from './support/test-view';

type Snapshot = { html: string; detectedSize: Size };

async function captureSnapshot(view: TestView): Promise<Snapshot> {
  await view.sendCommand({ type: 'captureSnapshot' });
  return view.waitForMessage('snapshot');
}

/** Shows the snapshot as the app does: scaled, and without the page script. */
async function showSnapshot(view: TestView, { html, detectedSize }: Snapshot): Promise<void> {
  const transform = computePageTransform(DEFAULT_LAYOUT, detectedSize, VIEWPORT_SIZE);
  view.proxy.setFile('/snapshot.html', { body: applySnapshotTransform(html, transform) });
  await view.driver.navigate(`${view.proxy.origin}/snapshot.html`);
  await view.waitUntil('location.pathname === "/snapshot.html" && document.readyState === "complete"');
}

/** Returns the share of the pixels that differ visibly between two screenshots. */
function getDifferenceRatio(first: Buffer, second: Buffer): number {
  const secondData = PNG.sync.read(second).data;
  const { data } = PNG.sync.read(first);
  return data.reduce((count, value, index) => count + Number(Math.abs(value - secondData[index]!) > 8), 0) / data.length;
}

/** Returns a PNG of about 4 MB that compression cannot shrink, and whose top half is green. */
function createNoisePng(): Buffer {
  const png = new PNG({ width: 1500, height: 1200 });
  const halfLength = png.data.length / 2;
  png.data.fill(Buffer.from([0, 255, 0, 255]), 0, halfLength);
  createHash('shake256', { outputLength: halfLength }).update('noise').digest().copy(png.data, halfLength);
  return PNG.sync.write(png, { filterType: 0 });
}

describeMarkups(() => {
  test('looks like the live page', async ({ view, driver }) => {
    await view.openPage(PAGE_IDS.livingRoom);
    const liveScreenshot = await driver.captureScreenshot();
    await showSnapshot(view, await captureSnapshot(view));
    await expect.poll(async () => getDifferenceRatio(liveScreenshot, await driver.captureScreenshot())).toBeLessThan(0.002);
  });

  test('holds no secret, link or script', async ({ view }) => {
    await view.openPage(PAGE_IDS.links);
    expect((await captureSnapshot(view)).html).not.toMatch(new RegExp(`${TEST_SECRET}|api-key| href=| onclick=|<script`));
  });

  test('holds no camera image', async ({ view }) => {
    await view.openPage(PAGE_IDS.frontDoor);
    await showSnapshot(view, await captureSnapshot(view));
    const hasImage = (name: string) => view.evaluate(`getComputedStyle(document.querySelector('${selectImage(name)}')).content.includes('base64')`);
    expect([await hasImage('Door lock'), await hasImage('Porch camera')]).toEqual([true, false]);
  });
});

test('masks the secret where the page shows it as text', async ({ view }) => {
  await view.openContent(`<p id="${TEST_SECRET}">Key: ${TEST_SECRET}</p><style>a[href$="${TEST_SECRET}"]{color:red}</style>`);
  expect((await captureSnapshot(view)).html).not.toContain(TEST_SECRET);
});

test('keeps markup in text and styles as text', async ({ view }) => {
  await view.openContent('<p>&lt;hr&gt;</p><style>p::after{content:"\\3c/style>\\3c hr>"}</style>');
  await showSnapshot(view, await captureSnapshot(view));
  expect(await view.evaluate('[document.querySelector("p").textContent, document.querySelectorAll("hr").length]')).toEqual(['<hr>', 0]);
});

test('forbids requests', async ({ view }) => {
  view.proxy.setFile('/lamp.png', createImageFile(RED));
  await view.openContent('');
  await showSnapshot(view, await captureSnapshot(view));
  expect(await view.evaluate('Object.assign(new Image(), { src: "/lamp.png" }).decode().then(() => "loaded", () => "blocked")')).toBe('blocked');
});

test('leaves out embedded frames', async ({ view }) => {
  await view.openPage(PAGE_IDS.energy);
  expect((await captureSnapshot(view)).html).not.toContain('<iframe');
});

test('leaves out the image in the picked frame box', async ({ view }) => {
  view.proxy.setFile('/door.png', createImageFile(RED));
  await view.openContent(`<img src="/door.png" style="${BOX_STYLE}">`, { frameBox: { x: 100, y: 100, width: 200, height: 100 } });
  await showSnapshot(view, await captureSnapshot(view));
  await expect.poll(() => view.getColor(BOX_CENTER)).toBe(BLUE);
});

test('embeds a repeated image once', async ({ view }) => {
  view.proxy.setFile('/lamp.png', createImageFile(RED));
  await view.openContent('<img src="/lamp.png"><img src="/lamp.png"><p style="background:url(/lamp.png)"></p>');
  expect((await captureSnapshot(view)).html.split(createSolidPng(RED).toString('base64'))).toHaveLength(2);
});

test('resolves an image relative to the style sheet that imports it', async ({ view }) => {
  view.proxy.setFile('/theme/lamp.png', createImageFile(RED));
  view.proxy.setFile('/theme/page.css', { body: 'div{background:url(lamp.png)}', headers: { 'Content-Type': 'text/css' } });
  await view.openContent(`<style>@import "/theme/page.css";</style><div style="${BOX_STYLE}"></div>`);
  await showSnapshot(view, await captureSnapshot(view));
  await expect.poll(() => view.getColor(BOX_CENTER)).toBe(RED);
});

test('downscales a background that exceeds the size limit', async ({ view }) => {
  view.proxy.setFile('/wall.png', { ...createImageFile(RED), body: createNoisePng() });
  await view.openDocument('<body style="background:url(/wall.png) no-repeat">Hallway');
  const snapshot = await captureSnapshot(view);
  await showSnapshot(view, snapshot);
  expect(Buffer.byteLength(snapshot.html)).toBeLessThanOrEqual(MAX_SNAPSHOT_BYTES);
  await expect.poll(() => view.getColor({ x: 990, y: 390 })).toBe(GREEN);
});

test('fails when the markup alone exceeds the size limit', async ({ view }) => {
  await view.openContent('<p hidden></p>');
  await view.runScript(`document.querySelector('p').append('é'.repeat(${MAX_SNAPSHOT_BYTES / 2}))`);
  await view.sendCommand({ type: 'captureSnapshot' });
  expect((await view.waitForMessage('snapshotFailed')).reason).toContain(String(MAX_SNAPSHOT_BYTES));
});
