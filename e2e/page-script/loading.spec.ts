import { expect } from '@playwright/test';
import { createBenchmarkPage, PAGE_IDS } from '../../dev/mock-server';
import { describeMarkups, test } from './support/fixtures';
import { BLACK, BOX_CENTER, BOX_STYLE, createImageFile, ENDLESS_IMAGE_FILE, GREEN, RED } from './support/markup';
import { getPagePath, selectImage, TOKEN } from './support/test-view';

describeMarkups(() => {
  test('reports ready with the page size', async ({ view }) => {
    expect(await view.openPage(PAGE_IDS.hallway)).toEqual({ type: 'ready', detectedSize: { width: 1024, height: 704 } });
  });
});

test('waits for the images that a script adds after load', async ({ view, server }) => {
  server.setMarkup('scriptRendered');
  server.setLatency(100);
  await view.openPage(PAGE_IDS.garage);
  expect(await view.evaluate('document.images.length > 0 && [...document.images].every(image => image.naturalWidth > 0)')).toBe(true);
});

test('waits for images that keep arriving over a slow connection', async ({ view, server }) => {
  server.addPage(createBenchmarkPage({ id: 500, elementCount: 80, isAnimated: false }));
  server.setLatency(200);
  await view.openPage(500);
  expect(await view.evaluate('[...document.images].every(image => image.complete)')).toBe(true);
});

test('reports ready while an endless response delays load', async ({ view }) => {
  view.proxy.setFile('/endless', ENDLESS_IMAGE_FILE);
  await view.openContent('<img src="/endless">');
  expect(await view.evaluate('document.readyState')).toBe('interactive');
});

test('reports a document without content as empty', async ({ view, server }) => {
  server.setMarkup({ unknownPage: 'emptyPage' });
  await view.loadPath(getPagePath(999), 999);
  await view.waitForMessage('empty');
  expect(await view.getMessages('ready')).toEqual([]);
});

test('accepts a page that has only a background image', async ({ view }) => {
  view.proxy.setFile('/wall.png', createImageFile(RED, { width: 300, height: 200 }));
  const { detectedSize } = await view.openDocument('<body style="background:url(/wall.png) no-repeat"></body>');
  expect(detectedSize).toEqual({ width: 300, height: 200 });
});

test('reports ready when it is injected after load', async ({ view }) => {
  expect(await view.openPage(PAGE_IDS.garage, { injection: 'afterLoad' })).toMatchObject({ detectedSize: { width: 1024, height: 704 } });
});

test('ignores a second injection', async ({ view }) => {
  await view.openPage(PAGE_IDS.garage);
  await view.injectScript();
  await view.tap(selectImage('Garage door'));
  await view.waitForMessage('press');
  expect(await view.evaluate('postedData.map(data => JSON.parse(data).message.type)')).toEqual(['ready', 'press']);
});

test('answers a ping', async ({ view }) => {
  await view.openContent('');
  await view.sendCommand({ type: 'ping' });
  expect(await view.getMessages('pong')).toHaveLength(1);
});

test('keeps the token out of the globals and the DOM', async ({ view }) => {
  await view.openContent('');
  const exposedText = await view.evaluate(`Object.getOwnPropertyNames(window).filter(name => name !== 'postedData')
    .map((name) => { try { return String(window[name]) + JSON.stringify(window[name]); } catch { return ''; } })
    .join() + document.documentElement.outerHTML`);
  expect(exposedText).not.toContain(TOKEN);
});

for (const [name, path] of Object.entries({
  'another page': getPagePath(PAGE_IDS.garage),
  'a second id': `${getPagePath(PAGE_IDS.hallway)}&id=${PAGE_IDS.garage}`,
  'another path': getPagePath(PAGE_IDS.hallway).replace('/web/controlpage.html', '/index.html'),
})) {
  test(`reports ${name} as an unexpected document`, async ({ view }) => {
    await view.loadPath(path, PAGE_IDS.hallway);
    expect(await view.waitForMessage('unexpectedDocument')).toMatchObject({ url: view.proxy.origin + path });
  });
}

for (const injection of ['beforeDocumentElement', 'afterLoad'] as const) {
  test(`hides an unexpected document when injected ${injection}`, async ({ view }) => {
    view.proxy.setFile('/other.html', { body: `<body style="background:${RED}"><button style="${BOX_STYLE};background:${RED}"></button>` });
    await view.loadPath('/other.html', PAGE_IDS.hallway, { injection });
    await expect.poll(() => view.getColor(BOX_CENTER)).toBe(BLACK);
  });
}

test.describe('an image that was replaced on the server', () => {
  for (const [name, content] of Object.entries({
    element: `<img src="/lamp+on.png" style="${BOX_STYLE}">`,
    background: `<style>div{background:url(/lamp+on.png)}</style><div style="${BOX_STYLE}"></div>`,
  })) {
    test.describe(name, () => {
      test.beforeEach(async ({ view }) => {
        view.proxy.setFile('/lamp+on.png', createImageFile(RED));
        await view.openContent(content);
        view.proxy.setFile('/lamp+on.png', createImageFile(GREEN));
      });

      test('comes from the cache in an ordinary load', async ({ view }) => {
        await view.openContent(content);
        await expect.poll(() => view.getColor(BOX_CENTER)).toBe(RED);
      });

      test('appears after revalidation', async ({ view }) => {
        await view.openContent(content, { revalidateImages: true });
        await expect.poll(() => view.getColor(BOX_CENTER)).toBe(GREEN);
      });

      test('stays when the page renders it again', async ({ view }) => {
        await view.openContent(content, { revalidateImages: true });
        await view.runScript('document.body.innerHTML += ""');
        await expect.poll(() => view.getColor(BOX_CENTER)).toBe(GREEN);
      });

      test('stays in the loads that follow revalidation', async ({ view }) => {
        await view.openContent(content, { revalidateImages: true });
        await view.openContent(content);
        await expect.poll(() => view.getColor(BOX_CENTER)).toBe(GREEN);
      });
    });
  }

  test('appears when a state change first shows it after revalidation', async ({ view }) => {
    view.proxy.setFile('/lamp+on.png', createImageFile(RED));
    view.proxy.setFile('/lamp+off.png', createImageFile(BLACK));
    await view.openContent('<img src="/lamp+on.png">');
    view.proxy.setFile('/lamp+on.png', createImageFile(GREEN));
    await view.openContent(`<img src="/lamp+off.png" style="${BOX_STYLE}">`, { revalidateImages: true });
    await view.runScript('document.images[0].src = "/lamp+on.png"');
    await expect.poll(() => view.getColor(BOX_CENTER)).toBe(GREEN);
  });
});
