import type { TestView } from './support/test-view';
import { expect } from '@playwright/test';
import { TEST_SECRET } from '../../dev/mock-server';
import { test } from './support/fixtures';
import { BOX_CENTER, BOX_STYLE, createImageFile, GREEN, RED } from './support/markup';

/** On a tap, which grants user activation, tries what a frame must not do and posts the results to its parent. */
const REPORTING_DOCUMENT = `<body style="margin:0;height:100vh"><script>
  const runOrNull = (action) => { try { return action() ?? null; } catch { return null; } };
  onclick = () => parent.postMessage({
    referrer: document.referrer,
    parentUrl: runOrNull(() => parent.location.href),
    hasOpenedWindow: runOrNull(() => open('about:blank')) !== null,
    hasNavigatedTop: runOrNull(() => { top.location = '/target'; return true; }) === true,
  }, '*');
  parent.postMessage('loaded', '*');
</script>`;
const RECEIVER_SCRIPT = '<script>onmessage = ({ data }) => { window[data === "loaded" ? "isFrameLoaded" : "frameReport"] = data; }</script>';

function serveReportingDocument(view: TestView, host: 'external' | 'public'): string {
  view.server.setCameraFile('/report.html', REPORTING_DOCUMENT);
  view.server.setOwnerFile('/public/report.html', REPORTING_DOCUMENT);
  return host === 'external' ? `${view.server.cameraOrigin}/report.html` : `${view.proxy.origin}/public/report.html`;
}

async function getFrameReport(view: TestView): Promise<unknown> {
  await view.waitUntil('window.isFrameLoaded');
  // A frame in another process takes no input until its first paint.
  await expect(async () => {
    await view.tap(BOX_CENTER);
    expect(await view.evaluate('"frameReport" in window')).toBe(true);
  }).toPass();
  return view.evaluate('frameReport');
}

const ISOLATED_REPORT = { referrer: expect.not.stringContaining(TEST_SECRET), parentUrl: null, hasOpenedWindow: false, hasNavigatedTop: false };

for (const host of ['external', 'public'] as const) {
  test(`isolates an inline frame on the ${host} host`, async ({ view }) => {
    view.proxy.setFile('/refreshingimage', createImageFile(RED));
    await view.openContent(`${RECEIVER_SCRIPT}<img src="/refreshingimage" style="${BOX_STYLE}">`);
    await view.openFrame(serveReportingDocument(view, host));
    expect(await getFrameReport(view)).toEqual(ISOLATED_REPORT);
  });

  test(`isolates an iframe that the page embeds from the ${host} host`, async ({ view }) => {
    await view.openContent(`${RECEIVER_SCRIPT}<iframe src="${serveReportingDocument(view, host)}" style="${BOX_STYLE}"></iframe>`);
    expect(await getFrameReport(view)).toEqual(ISOLATED_REPORT);
  });
}

test('sends no secret in the referrer of a page that asks for full referrers', async ({ view, server }) => {
  await view.openDocument('<meta name="referrer" content="unsafe-url"><body>Cameras');
  await view.runScript(`document.body.innerHTML = '<iframe src="${server.cameraOrigin}/porch"></iframe>'`);
  await expect.poll(() => server.getOpenCameraStreamCount()).toBe(1);
  expect(JSON.stringify(server.getCameraRequests())).not.toContain(TEST_SECRET);
});

test('keeps a stricter sandbox that the page set', async ({ view, server }) => {
  await view.openContent(`<iframe sandbox="allow-scripts allow-popups" src="${server.cameraOrigin}/porch"></iframe>`);
  expect(await view.evaluate('document.querySelector("iframe").sandbox.value')).toBe('allow-scripts');
});

test('keeps an embedded webcam streaming', async ({ view, server }) => {
  await view.openContent(`<iframe src="${server.cameraOrigin}/porch"></iframe>`);
  await expect.poll(() => server.getOpenCameraStreamCount()).toBe(1);
});

test('lets a graph under /public/ draw with a script from the server', async ({ view }) => {
  view.proxy.setFile('/public/graph.js', { body: `document.body.style.background = '${GREEN}'`, headers: { 'Content-Type': 'text/javascript' } });
  view.proxy.setFile('/public/graph.html', { body: '<body><script src="graph.js"></script>' });
  await view.openContent(`<iframe src="/public/graph.html" style="${BOX_STYLE}"></iframe>`);
  await expect.poll(() => view.getColor(BOX_CENTER)).toBe(GREEN);
});

test('lets a graph under /static/ fetch its data from the server', async ({ view }) => {
  view.proxy.setFile('/static/power.csv', { body: '1,2,3' });
  view.proxy.setFile('/static/graph.html', { body: '<script>fetch("power.csv").then(response => response.text()).then(text => parent.postMessage(text, "*"))</script>' });
  await view.openContent(`${RECEIVER_SCRIPT}<iframe src="/static/graph.html"></iframe>`);
  await expect.poll(() => view.evaluate('window.frameReport')).toBe('1,2,3');
});

for (const path of ['/', '/index.html', '/web/controlpage.html?id=103']) {
  test(`returns an embedded frame to its source when it follows a link to ${path}`, async ({ view }) => {
    view.proxy.setFile(path.split('?')[0] ?? '', { body: '<button>Toggle</button>' });
    view.proxy.setFile('/static/graph.html', { body: `<a href="${path}"></a><script>onload = () => parent.loadCount = (parent.loadCount ?? 0) + 1</script>` });
    await view.openContent('<iframe src="/static/graph.html"></iframe>');
    await view.waitUntil('window.loadCount');
    await view.runScript('window.loadCount = 0; document.querySelector("iframe").contentDocument.querySelector("a").click()');
    await view.waitUntil('window.loadCount === 1');
    expect(await view.evaluate('document.querySelector("iframe").contentDocument.location.pathname')).toBe('/static/graph.html');
  });
}

test('removes an embedded frame whose source is the full Indigo interface', async ({ view }) => {
  view.proxy.setFile('/index.html', { body: '<button>Toggle</button>' });
  await view.openContent('<iframe src="/index.html"></iframe>');
  await expect.poll(() => view.evaluate('document.querySelectorAll("iframe").length')).toBe(0);
});
