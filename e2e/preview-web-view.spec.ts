import type { Page } from '@playwright/test';
import type { HarnessProps, HarnessWindow } from './support/web-view-harness';
import path from 'node:path';
import { bundleBrowserScript } from '../dev/preview/server/bundle-browser-script';
import { BLANK_PAGE_PATH } from '../dev/preview/server/preview-routes';
import { expect, test } from './support';

const TEST_PAGE = `<!DOCTYPE html><title>First</title>
<script>window.ReactNativeWebView.postMessage('page script')</script>
<a href="second.html">Link</a> <a href="second.html" target="_blank">New window</a>`;

const createPostScript = (text: string) => `window.ReactNativeWebView.postMessage(${JSON.stringify(text)})`;
const getLog = (page: Page) => page.evaluate(() => (window as HarnessWindow).webViewLog);
const getFrame = (page: Page) => page.locator('iframe').contentFrame();
const mountWebView = (page: Page, props: HarnessProps) => page.evaluate(value => (window as HarnessWindow).mountWebView(value), props);

let firstUrl: string;
let secondUrl: string;

test.beforeEach(async ({ page, servers, mock }) => {
  mock.setOwnerFile('/public/first.html', TEST_PAGE);
  mock.setOwnerFile('/public/second.html', '<title>Second</title>');
  firstUrl = `${servers.proxyOrigin}/public/first.html`;
  secondUrl = `${servers.proxyOrigin}/public/second.html`;
  await page.goto(servers.previewOrigin + BLANK_PAGE_PATH);
  await page.addScriptTag({ content: bundleBrowserScript(path.join(__dirname, 'support/web-view-harness.ts')) });
});

test('injected scripts run before the page\'s scripts and after its load', async ({ page }) => {
  await mountWebView(page, {
    source: { uri: firstUrl },
    injectedJavaScriptBeforeContentLoaded: createPostScript('before'),
    injectedJavaScript: createPostScript('after'),
  });

  await expect.poll(() => getLog(page)).toEqual(['loadStart', 'message before', 'message page script', 'message after', 'load First']);
});

test('a script injected later runs in the page', async ({ page }) => {
  await mountWebView(page, { source: { uri: firstUrl } });
  await expect.poll(() => getLog(page)).toContain('load First');

  await page.evaluate(script => (window as HarnessWindow).webView.sendCommand({ type: 'runScript', script }), createPostScript('later'));

  await expect.poll(() => getLog(page)).toContain('message later');
});

test('an html source runs the injected script', async ({ page }) => {
  await mountWebView(page, { source: { html: '<title>Inline</title>' }, injectedJavaScript: createPostScript('after') });

  await expect.poll(() => getLog(page)).toEqual(['loadStart', 'message after', 'load Inline']);
});

test('no script runs while JavaScript is disabled', async ({ page }) => {
  await mountWebView(page, { source: { html: '<p>static</p><script>document.body.textContent = "script"</script>' }, javaScriptEnabled: false });

  await expect(getFrame(page).locator('p')).toHaveText('static');
});

test('an HTTP error is reported with its status', async ({ page, servers }) => {
  await mountWebView(page, { source: { uri: `${servers.proxyOrigin}/v2/api/indigo.variables` } });

  await expect.poll(() => getLog(page)).toContain('httpError 401');
});

test('an unreachable server is reported as a load error', async ({ page, mock }) => {
  await mock.stop();

  await mountWebView(page, { source: { uri: firstUrl } });

  await expect.poll(() => getLog(page)).toEqual(['error']);
});

test('a refused navigation keeps the page', async ({ page }) => {
  await mountWebView(page, { source: { uri: firstUrl } });

  await getFrame(page).getByText('Link').click();

  await expect.poll(() => getLog(page)).toContain(`refused ${secondUrl}`);
  await expect(getFrame(page).getByText('Link')).toBeVisible();
});

test('an allowed navigation loads its target', async ({ page }) => {
  await mountWebView(page, { source: { uri: firstUrl }, allowedUrl: secondUrl });

  await getFrame(page).getByText('Link').click();

  await expect.poll(() => getLog(page)).toContain('load Second');
});

test('a new window is reported to the app', async ({ page }) => {
  await mountWebView(page, { source: { uri: firstUrl } });

  await getFrame(page).getByText('New window').click();

  await expect.poll(() => getLog(page)).toContain(`openWindow ${secondUrl}`);
});

for (const javaScriptEnabled of [true, false]) {
  test(`a touch reaches an ancestor in window coordinates, with javaScriptEnabled ${javaScriptEnabled}`, async ({ page }) => {
    await mountWebView(page, {
      source: { uri: firstUrl },
      javaScriptEnabled,
      injectedJavaScriptBeforeContentLoaded: 'Object.defineProperty(MouseEvent.prototype, "clientX", { get: () => 0 })',
    });
    await getFrame(page).getByText('Link').waitFor();

    await page.mouse.click(400, 300);

    await expect.poll(() => getLog(page)).toContain('pointerdown 400,300');
  });
}
