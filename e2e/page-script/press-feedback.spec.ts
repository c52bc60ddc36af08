import type { TestView } from './support/test-view';
import { expect } from '@playwright/test';
import { PRESS_KEYFRAMES } from '@/lib/page-bridge/press-feedback';
import { DEVICE_IDS, PAGE_IDS } from '../../dev/mock-server';
import { matchRectangle } from '../support/match-rectangle';
import { describeMarkups, test } from './support/fixtures';
import { BOX_CENTER, BOX_ON_SCREEN, BOX_STYLE } from './support/markup';
import { BUTTON, createFeedback, PAUSE_ANIMATIONS_SCRIPT } from './support/press-markup';
import { DEFAULT_LAYOUT, selectImage } from './support/test-view';

const LIGHT = selectImage('Ceiling light');
const LABEL = '<p style="position:absolute;left:100px;top:250px;width:100px;height:50px">Label</p>';

async function getElementIds(view: TestView): Promise<string[]> {
  return (await view.getMessages('press')).map(press => press.elementId);
}

describeMarkups(() => {
  test('reports a press at touch-down', async ({ view, driver }) => {
    await view.openPage(PAGE_IDS.links);
    await driver.pressPointer(await view.getCenter(LIGHT));
    const presses = await view.getMessages('press');
    await driver.releasePointer();
    expect(presses).toMatchObject([{ rectangle: matchRectangle(await view.getRectangle(LIGHT)) }]);
  });

  test('delivers an animated tap exactly once', async ({ view }) => {
    await view.openPage(PAGE_IDS.links, createFeedback('shrink'));
    await view.tap(LIGHT);
    // A browser drops a mouse click whose element the page replaces before the release.
    await view.waitForOffImage('Ceiling light');
    await view.tap(selectImage('Table lamp'));
    await expect.poll(() => view.server.getTappedNames().sort()).toEqual(['Ceiling light', 'Table lamp']);
  });

  test('reports nothing for the background', async ({ view }) => {
    await view.openPage(PAGE_IDS.links);
    await view.tap({ x: 4, y: 400 });
    expect(await view.getMessages('press')).toEqual([]);
  });

  test('keeps the element ID across a new scale and a re-rendering', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.links);
    await view.tap(LIGHT);
    await view.waitForOffImage('Ceiling light');
    await view.configure({ layout: { ...DEFAULT_LAYOUT, scale: 0.37, offsetX: 11 } });
    await view.tap(LIGHT);

    const { x, y, width, height } = server.getElementRect(PAGE_IDS.links, 'Ceiling light');
    const expectedId = server.getMarkup().elementIdentity === 'id' ? 'btnLight' : `108:${x},${y},${width}x${height}`;
    expect(await getElementIds(view)).toEqual([expectedId, expectedId]);
  });

  test('picks the element of a press without running its action', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.links);
    await view.sendCommand({ type: 'pickElement', purpose: 'control', point: await view.getCenter(LIGHT) });
    await view.tap(LIGHT);
    await expect.poll(() => server.getDevice(DEVICE_IDS.ceilingLight).isOn).toBe(false);
    expect((await view.waitForMessage('elementPicked')).element?.elementId).toBe((await getElementIds(view))[0]);
    expect(view.server.getTappedNames()).toHaveLength(1);
  });
});

for (const [name, content] of Object.entries({
  'a handler property': `<div style="${BOX_STYLE}"></div><script>document.querySelector('div').ontouchstart = () => {}</script>`,
  'a pointer cursor': `<div style="${BOX_STYLE};cursor:pointer"><b style="position:absolute;inset:10px"></b></div>`,
  'an inline link around it': `<a href="#"><b style="${BOX_STYLE}"></b></a>`,
})) {
  test(`detects a control that has ${name}`, async ({ view }) => {
    await view.openContent(`${content}<i onclick="">Other control</i>`);
    await view.tap(BOX_CENTER);
    expect(await view.getMessages('press')).toMatchObject([{ rectangle: matchRectangle(BOX_ON_SCREEN), point: BOX_CENTER }]);
  });
}

test('reports nothing for a label beside a control', async ({ view }) => {
  await view.openContent(BUTTON + LABEL);
  await view.tap('p');
  expect(await view.getMessages('press')).toEqual([]);
});

test('reports nothing for a handler that covers the page', async ({ view }) => {
  await view.openContent('<div style="position:absolute;inset:0" onclick=""></div>');
  await view.tap(BOX_CENTER);
  expect(await view.getMessages('press')).toEqual([]);
});

for (const [name, markup, injection] of [
  ['delegated listeners', { pressHandlers: 'delegated' }, 'beforeDocumentElement'],
  ['listeners that were added before the injection', { pressHandlers: 'perElement' }, 'afterLoad'],
] as const) {
  test(`detects controls among links on a page with ${name}`, async ({ view, server }) => {
    server.setMarkup(markup);
    await view.openPage(PAGE_IDS.links, { injection });
    await view.tap(LIGHT);
    expect(await getElementIds(view)).toEqual(['btnLight']);
  });
}

test('uses the id of an image inside the control', async ({ view }) => {
  await view.openContent(`<a href="#" style="${BOX_STYLE}"><img id="btnFan" style="display:block;width:200px;height:100px"></a>`);
  await view.tap(BOX_CENTER);
  expect(await getElementIds(view)).toEqual(['btnFan']);
});

test('reports the corner radius in screen points', async ({ view }) => {
  await view.openContent(`<div style="${BOX_STYLE};border-radius:12px" onclick=""></div>`);
  await view.tap(BOX_CENTER);
  expect(await view.getMessages('press')).toMatchObject([{ cornerRadius: 24 }]);
});

for (const animation of ['pulse', 'shrink'] as const) {
  test(`${animation} scales the element by its keyframes`, async ({ view }) => {
    await view.openContent(BUTTON + PAUSE_ANIMATIONS_SCRIPT, createFeedback(animation));
    await view.tap(BOX_CENTER);
    expect((await view.getRectangle('div')).width).toBeCloseTo(BOX_ON_SCREEN.width * PRESS_KEYFRAMES[animation].scales[1]!, 0);
  });
}

test('an override with an overlay animation leaves the element still', async ({ view }) => {
  await view.openContent(BUTTON + PAUSE_ANIMATIONS_SCRIPT, createFeedback('pulse', [{ elementId: '900:100,100,200x100', animation: 'ripple', soundId: 3 }]));
  await view.tap(BOX_CENTER);
  expect(await view.getRectangle('div')).toEqual(matchRectangle(BOX_ON_SCREEN));
});

test('keeps the element ID and the rectangle during the animation', async ({ view }) => {
  await view.openContent(BUTTON + PAUSE_ANIMATIONS_SCRIPT, createFeedback('pulse'));
  await view.tap(BOX_CENTER);
  await view.tap(BOX_CENTER);
  expect(await view.waitForMessage('press', 1)).toMatchObject({ elementId: '900:100,100,200x100', rectangle: matchRectangle(BOX_ON_SCREEN) });
});

test('delivers a tap at the edge of a shrinking element once', async ({ view }) => {
  await view.openContent(BUTTON + PAUSE_ANIMATIONS_SCRIPT, createFeedback('shrink'));
  await view.tap({ x: BOX_ON_SCREEN.x + 2, y: BOX_CENTER.y });
  expect(await view.evaluate('window.clickCount')).toBe(1);
});

test('follows a link that is tapped at its edge while it shrinks', async ({ view }) => {
  await view.openContent(`<a href="/target" style="${BOX_STYLE}"></a>${PAUSE_ANIMATIONS_SCRIPT}`, createFeedback('shrink'));
  await view.tap({ x: BOX_ON_SCREEN.x + 2, y: BOX_CENTER.y });
  expect(await view.getMessages('navigate')).toHaveLength(1);
});

test('picks nothing on the background', async ({ view }) => {
  await view.openContent(BUTTON);
  await view.sendCommand({ type: 'pickElement', purpose: 'control', point: { x: 900, y: 700 } });
  expect(await view.waitForMessage('elementPicked')).toMatchObject({ element: null });
});

test('picks the image beneath a caption as the frame box', async ({ view }) => {
  await view.openContent(`<img style="${BOX_STYLE}"><b style="position:absolute;left:180px;top:140px">Porch</b>`);
  await view.sendCommand({ type: 'pickElement', purpose: 'frameBox', point: await view.getCenter('b') });
  expect((await view.waitForMessage('elementPicked')).element).toMatchObject({
    screenRectangle: matchRectangle(BOX_ON_SCREEN),
    designRectangle: matchRectangle({ x: 100, y: 100, width: 200, height: 100 }),
  });
});
