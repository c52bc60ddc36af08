import { expect } from '@playwright/test';
import { PAGE_IDS } from '../../dev/mock-server';
import { describeMarkups, test } from './support/fixtures';
import { defineLinkTests } from './support/link-tests';
import { BOX_CENTER, BOX_STYLE } from './support/markup';
import { FIXTURE_PAGE_ID, getPagePath, selectImage } from './support/test-view';

const LINK = `style="${BOX_STYLE}" href="/target"`;
const BUTTON = `style="${BOX_STYLE}"`;

// The other presets assign to `location`: see navigation.chromium.spec.ts.
describeMarkups(defineLinkTests, ['default', 'blankTarget', 'streaming']);

describeMarkups(() => {
  test('reports a link that opens a new window', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.links);
    await view.tap(selectImage('External window'));
    expect(await view.getMessages('navigate')).toEqual([{ type: 'navigate', url: `${server.cameraOrigin}/driveway` }]);
  });

  test('reports "back"', async ({ view }) => {
    await view.openPage(PAGE_IDS.links);
    await view.tap(selectImage('Back'));
    expect(await view.getMessages('back')).toHaveLength(1);
  });
});

for (const [name, content, expectedUrl] of [
  ['a link whose handler stops propagation', `<a ${LINK} onclick="event.stopPropagation()"></a>`, '/target'],
  ['a link whose handler stops immediate propagation', `<a ${LINK} onclick="event.stopImmediatePropagation()"></a>`, '/target'],
  ['a link whose handler removes it', `<a ${LINK} onclick="this.remove()"></a>`, '/target'],
  ['a link whose handler changes it', `<a ${LINK} onclick="this.href = '/changed'"></a>`, '/changed'],
  ['an SVG link', `<svg ${BUTTON}><a href="/target"><rect width="200" height="100"/></a></svg>`, '/target'],
  ['a detached link', `<button ${BUTTON} onclick="Object.assign(document.createElement('a'), { href: '/target' }).click()"></button>`, '/target'],
  ['a tel: link', `<a ${BUTTON} href="tel:5550100"></a>`, 'tel:5550100'],
  ['a mailto: link', `<a ${BUTTON} href="mailto:owner@example.invalid"></a>`, 'mailto:owner@example.invalid'],
  ['a GET form', `<form action="/target"><input type="hidden" name="id" value="102"><button ${BUTTON} name="room" value="a b"></button></form>`, '/target?id=102&room=a+b'],
  ['a POST form', `<form action="/target" method="post" target="_blank"><button ${BUTTON}></button></form>`, '/target'],
  ['form.submit()', `<form action="/target"></form><button ${BUTTON} onclick="document.forms[0].submit()"></button>`, '/target'],
  ['window.open() followed by a location', `<button ${BUTTON} onclick="window.open().location.href = '/target'"></button>`, '/target'],
  ['pushState() to another page', `<button ${BUTTON} onclick="history.pushState(null, '', '?id=103')"></button>`, '/web/controlpage.html?id=103'],
  ['replaceState() to another path', `<button ${BUTTON} onclick="history.replaceState(null, '', '/target')"></button>`, '/target'],
] as const) {
  test(`cancels and reports ${name}`, async ({ view }) => {
    await view.openContent(content);
    await view.tap(BOX_CENTER);
    expect(await view.getMessages('navigate')).toEqual([{ type: 'navigate', url: new URL(expectedUrl, view.proxy.origin).href }]);
    expect(await view.evaluate('location.href')).toBe(view.proxy.origin + getPagePath(FIXTURE_PAGE_ID));
  });
}

for (const [name, content, condition] of [
  ['a link that the page cancels', `<a ${LINK} onclick="window.hasRun = true; return false"></a>`, 'window.hasRun'],
  ['a link that a delegated listener cancels', `<a ${LINK}></a><script>addEventListener('click', (event) => { event.preventDefault(); window.hasRun = true; })</script>`, 'window.hasRun'],
  ['a form that the page cancels', `<form onsubmit="window.hasRun = true; return false"><button ${BUTTON}></button></form>`, 'window.hasRun'],
  ['a javascript: link', `<a ${BUTTON} href="javascript:void(window.hasRun = true)"></a>`, 'window.hasRun'],
  ['a fragment link', `<a ${BUTTON} href="#popup"></a>`, 'location.hash === "#popup"'],
  ['pushState() within the page', `<button ${BUTTON} onclick="history.pushState('open', '', '#popup')"></button>`, 'history.state === "open"'],
] as const) {
  test(`leaves ${name} to the page`, async ({ view }) => {
    await view.openContent(content);
    await view.tap(BOX_CENTER);
    await view.waitUntil(condition);
    expect(await view.getMessages('navigate')).toEqual([]);
  });
}

test('lets a link load into the page\'s own iframe', async ({ view, server }) => {
  await view.openContent(`<iframe name="graph"></iframe><a ${BUTTON} href="${server.cameraOrigin}/porch" target="graph"></a>`);
  await view.tap(BOX_CENTER);
  await expect.poll(() => server.getOpenCameraStreamCount()).toBe(1);
});

test('reports history.go(-1) as "back"', async ({ view }) => {
  await view.openContent('');
  await view.runScript('history.go(-1)');
  expect(await view.getMessages('back')).toHaveLength(1);
});

test('guards links after document.write() replaces the document', async ({ view }) => {
  await view.openContent('');
  await view.runScript(`document.write('<a ${LINK} target="_blank"></a>'); document.close()`);
  await view.tap('a');
  expect(await view.getMessages('navigate')).toHaveLength(1);
});
