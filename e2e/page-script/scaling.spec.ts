import type { PageLayout } from '@/lib/page-bridge/page-transform';
import { expect } from '@playwright/test';
import { PAGE_IDS } from '../../dev/mock-server';
import { matchRectangle } from '../support/match-rectangle';
import { describeMarkups, test, VIEWPORT_SIZE } from './support/fixtures';
import { BLACK, BLUE, BOX_CENTER, BOX_ON_SCREEN, BOX_STYLE, createImageFile, ENDLESS_IMAGE_FILE, GREEN, RED } from './support/markup';
import { DEFAULT_LAYOUT, selectImage } from './support/test-view';

const HALF_SIZE_LAYOUT: PageLayout = { ...DEFAULT_LAYOUT, fitMode: 'none', scale: 0.5 };
/** Records the page's width on the screen in the last frame before the first message. */
const RECORD_LOADING_WIDTH_SCRIPT = `<script>
  requestAnimationFrame(function recordWidth() {
    if (postedData.length > 0) return;
    window.loadingWidth = measureOnScreen(document.body).width;
    requestAnimationFrame(recordWidth);
  });
</script>`;

describeMarkups(() => {
  test('fits the page and centres it, whatever lies outside it', async ({ view }) => {
    await view.openPage(PAGE_IDS.links);
    expect(await view.getRectangle('body')).toEqual(matchRectangle({ x: 0, y: 56.25, width: 1000, height: 687.5 }));
  });

  test('draws black beside the page, also where an element extends beyond it', async ({ view }) => {
    await view.openPage(PAGE_IDS.links, { layout: HALF_SIZE_LAYOUT });
    const { x, y, width, height } = await view.getRectangle(selectImage('Partly outside'));
    await expect.poll(() => view.getColor({ x: x + width - 10, y: y + height / 2 })).toBe(BLACK);
    await expect.poll(() => view.getColor({ x: x + 10, y: y + height / 2 })).not.toBe(BLACK);
  });

  test('operates a popup on a scaled page', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.links, { layout: HALF_SIZE_LAYOUT });
    const { x, y } = await view.getRectangle(selectImage('Popup controls'));
    await view.tap({ x: x + 4, y: y + 4 });
    await view.tap('button');
    await expect.poll(() => server.getActions().flatMap(({ actions }) => actions.map(action => action.kind))).toEqual(['turnOn']);
  });
});

for (const [name, layout, expected] of [
  ['fit', { height: 250 }, { x: 0, y: 150, width: 1000, height: 500 }],
  ['fill', { height: 250, fitMode: 'fill' }, { x: -300, y: 0, width: 1600, height: 800 }],
  ['none', { fitMode: 'none' }, { x: 250, y: 200, width: 500, height: 400 }],
  ['scale and offsets', { scale: 0.25, offsetX: 30, offsetY: -20 }, { x: 405, y: 280, width: 250, height: 200 }],
] as const) {
  test(`applies the layout "${name}" to a loaded page`, async ({ view }) => {
    await view.openContent('');
    await view.configure({ layout: { ...DEFAULT_LAYOUT, ...layout } });
    expect(await view.getRectangle('body')).toEqual(matchRectangle(expected));
  });
}

// A native view can be revealed before its next frame, so the frames from before `ready` must be scaled too.
for (const [name, html] of Object.entries({
  'its markup': '<body style="width:500px;height:400px"><img src="/endless">',
  'a script': '<body><img src="/endless"><script>setTimeout(() => document.body.style.cssText = "width:500px;height:400px", 100)</script>',
})) {
  test(`scales a page that is still loading when ${name} sets the size`, async ({ view }) => {
    view.proxy.setFile('/endless', ENDLESS_IMAGE_FILE);
    await view.openDocument(html + RECORD_LOADING_WIDTH_SCRIPT);
    expect(await view.evaluate('loadingWidth')).toBe(VIEWPORT_SIZE.width);
  });
}

test('fits the page again after rotation', async ({ view, driver }) => {
  await view.openContent('');
  await driver.setViewportSize({ width: 600, height: 900 });
  await expect.poll(() => view.getRectangle('body')).toEqual(matchRectangle({ x: 0, y: 210, width: 600, height: 480 }));
});

test('prefers the size from the page feed', async ({ view }) => {
  const feedSize = { width: 800, height: 600 };
  expect(await view.openContent('', { feedSize })).toMatchObject({ detectedSize: feedSize });
});

test('uses the viewport size for a page with a tiled background', async ({ view }) => {
  view.proxy.setFile('/tile.png', createImageFile(RED));
  const { detectedSize } = await view.openDocument(`<body style="background:url(/tile.png)"><div style="${BOX_STYLE}"><b>Lamp</b><b>On</b></div>`);
  expect(detectedSize).toEqual(VIEWPORT_SIZE);
});

test('finds a sized wrapper inside one without a size', async ({ view }) => {
  const { detectedSize } = await view.openDocument(`<main><div style="position:relative;width:640px;height:480px"><b style="${BOX_STYLE}">Lamp</b></div></main>`);
  expect(detectedSize).toEqual({ width: 640, height: 480 });
});

test('ignores the size of a placeholder that the page replaces while it loads', async ({ view }) => {
  view.proxy.setFile('/endless', ENDLESS_IMAGE_FILE);
  const script = '<script>setTimeout(() => document.querySelector("div").replaceWith("Lamp"), 300)</script>';
  const { detectedSize } = await view.openDocument(`<body><div style="width:64px;height:64px"><b>Loading</b></div><img src="/endless">${script}`);
  expect(detectedSize).toEqual(VIEWPORT_SIZE);
});

test('reports a size that the page sets later', async ({ view }) => {
  await view.openContent('');
  await view.runScript('document.body.style.width = "900px"');
  expect(await view.waitForMessage('sizeChanged')).toMatchObject({ detectedSize: { width: 900, height: 400 } });
});

test('stays scaled when the page replaces its head and body', async ({ view }) => {
  await view.openContent('');
  await view.runScript(`document.documentElement.innerHTML = '<body><p style="${BOX_STYLE};margin:0">Lamp</p></body>'`);
  expect(await view.getRectangle('p')).toEqual(matchRectangle(BOX_ON_SCREEN));
});

test('overrides a viewport tag that allows zoom', async ({ view }) => {
  await view.openDocument('<meta name="viewport" content="width=320, maximum-scale=5"><body>Lamp</body>');
  const contents = await view.evaluate<string[]>('[...document.querySelectorAll("meta[name=viewport]")].map(tag => tag.content)');
  expect([...new Set(contents)]).toEqual([expect.stringContaining('maximum-scale=1,')]);
});

test('does not scroll to an element outside the page', async ({ view }) => {
  await view.openContent(`<a style="${BOX_STYLE}"></a><button style="position:absolute;left:3000px;top:3000px"></button>`, { layout: { ...DEFAULT_LAYOUT, scale: 2 } });
  const rectangle = await view.getRectangle('a');
  await view.runScript('document.querySelector("button").scrollIntoView(); scrollTo(200, 200)');
  expect(await view.getRectangle('a')).toEqual(rectangle);
});

for (const [name, html, color] of [
  ['no background', '<body style="width:500px;height:400px">Lamp', '#ffffff'],
  ['a bgcolor attribute', `<body bgcolor="${GREEN}" style="width:500px;height:400px">Lamp`, GREEN],
  ['a background on the root element', `<style>html{background:${BLUE}}</style><body style="width:500px;height:400px">Lamp`, BLUE],
] as const) {
  test(`keeps the colour of a page with ${name}`, async ({ view }) => {
    await view.openDocument(html);
    await expect.poll(() => view.getColor(BOX_CENTER)).toBe(color);
  });
}

test('keeps a background that a script gives the root element while the page loads', async ({ view }) => {
  view.proxy.setFile('/endless', ENDLESS_IMAGE_FILE);
  const script = `<script>setTimeout(() => document.documentElement.style.background = '${GREEN}', 100)</script>`;
  await view.openDocument(`<body style="width:500px;height:400px"><img src="/endless">${script}`);
  await expect.poll(() => view.getColor(BOX_CENTER)).toBe(GREEN);
});

test.describe('the page\'s own scripts', () => {
  test.beforeEach(({ view }) => view.openContent(`<div style="${BOX_STYLE}" onclick="window.tapPoint = [event.pageX, event.pageY, event.clientX]"></div>`));

  test('get event coordinates in design pixels', async ({ view }) => {
    await view.tap(BOX_CENTER);
    expect(await view.evaluate('tapPoint')).toEqual([200, 150, 200]);
  });

  test('measure elements in design pixels', async ({ view }) => {
    expect(await view.evaluate('document.querySelector("div").getBoundingClientRect().toJSON()')).toMatchObject({ left: 100, right: 300, top: 100 });
  });

  test('find elements by design point', async ({ view }) => {
    expect(await view.evaluate('document.elementFromPoint(110, 110).tagName')).toBe('DIV');
  });

  test('get the design size as the window size', async ({ view }) => {
    expect(await view.evaluate('[innerWidth, innerHeight]')).toEqual([500, 400]);
  });
});
