import type { MockServer } from '../dev/mock-server';
import type { PreviewApp } from './support/preview-app';
import { DEVICE_IDS, MARKUP_PRESET_NAMES, PAGE_IDS, VARIABLE_IDS } from '../dev/mock-server';
import { expect, test } from './support';
import { matchRectangle } from './support/match-rectangle';
import { getPageElement, measureOnScreen, tapElement } from './support/page-elements';
import { getLoggedEvents } from './support/stored-data';

function openLinksPage(app: PreviewApp): Promise<void> {
  return app.openKiosk({ settings: { server: { defaultPageId: PAGE_IDS.links } } });
}

function getForbiddenRequests(mock: MockServer): string[] {
  return mock.getRequests().map(request => request.url).filter(url => /^\/(?:$|\?|index\.html|web\/controlpages|web\/controlpage\.html\?id=103)/.test(url));
}

async function waitForEventCount(app: PreviewApp, code: string, expectedCount: number): Promise<void> {
  const countEvents = async () => (await getLoggedEvents(app)).filter(event => event.code === code).reduce((sum, event) => sum + event.count, 0);
  await expect.poll(countEvents, { message: `${code} events` }).toBe(expectedCount);
}

for (const markup of MARKUP_PRESET_NAMES) {
  test.describe(`${markup} markup`, () => {
    test.use({ mockOptions: { markup } });

    test('links to a page that is not allowed, the page list and the device list do nothing', async ({ app, mock }) => {
      await openLinksPage(app);
      for (const [index, name] of ['Advance to 103', 'Replace with 103', 'New window 103'].entries()) {
        await tapElement(app, name);
        await waitForEventCount(app, 'pageLinkBlocked', index + 1);
      }
      for (const [index, name] of ['Page list', 'Device list'].entries()) {
        await tapElement(app, name);
        await waitForEventCount(app, 'linkBlocked', index + 1);
      }

      expect(await app.getVisiblePageId()).toBe(PAGE_IDS.links);
      expect(getForbiddenRequests(mock)).toEqual([]);
    });

    test('each kind of link loads an allowed page', async ({ app }) => {
      await openLinksPage(app);
      for (const name of ['Advance to 102', 'Replace with 102', 'New window 102']) {
        await tapElement(app, name);
        await app.waitForPage(PAGE_IDS.livingRoom);
        await app.getVisiblePage().locator('body').evaluate(() => history.back());
        await app.waitForPage(PAGE_IDS.links);
      }

      expect(app.page.context().pages()).toHaveLength(1);
    });

    test('the server action of a blocked link still runs', async ({ app, mock }) => {
      await openLinksPage(app);
      await tapElement(app, 'Toggle and link');
      await waitForEventCount(app, 'pageLinkBlocked', 1);

      await expect.poll(() => mock.getTappedNames()).toEqual(['Toggle and link']);
    });

    test('a camera button shows the live page inside the refreshing image’s box only', async ({ app }) => {
      await app.openKiosk();
      const imageBox = await measureOnScreen(getPageElement(app, 'Porch camera'));
      await tapElement(app, 'Watch porch');

      const frame = app.getVisiblePage().locator('iframe[data-sconce-frame]');
      await expect.poll(() => frame.contentFrame().locator('title').textContent()).toBe('Porch live');
      expect(await frame.boundingBox()).toEqual(matchRectangle(imageBox));
      expect(await app.getVisiblePageId()).toBe(PAGE_IDS.hallway);
    });
  });
}

test('a tab to a page that is not allowed stays on the page, and one to an allowed page loads it', async ({ app }) => {
  await app.openKiosk({ settings: { pages: { allowedPageIds: [PAGE_IDS.livingRoom] } } });
  await tapElement(app, 'Garage');
  await waitForEventCount(app, 'pageLinkBlocked', 1);
  expect(await app.getVisiblePageId()).toBe(PAGE_IDS.hallway);

  await tapElement(app, 'Living room');
  await expect(app.getVisiblePage().getByAltText('Floor lamp')).toBeVisible();
});

test('"Back" on a pushed page returns to the previous page', async ({ app, mock }) => {
  await app.openKiosk();
  await tapElement(app, 'Living room');
  await app.waitForPage(PAGE_IDS.livingRoom);
  mock.pushVariable({ variableId: VARIABLE_IDS.page, value: String(PAGE_IDS.links) });
  await app.waitForPage(PAGE_IDS.links);
  await tapElement(app, 'Back');

  await expect.poll(() => app.getVisiblePageId()).toBe(PAGE_IDS.livingRoom);
});

test('a public page opens in the frame box', async ({ app, servers }) => {
  await openLinksPage(app);
  await tapElement(app, 'Public page');

  await expect(app.getVisiblePage().locator('iframe[data-sconce-frame]')).toHaveAttribute('src', `${servers.proxyOrigin}/public/energy.html`);
});

test('no scripted navigation leaves the page', async ({ app, mock }) => {
  await openLinksPage(app);
  const scripts = [
    'history.pushState(null, "", "/index.html")',
    'document.head.insertAdjacentHTML("beforeend", "<meta http-equiv=refresh content=0;url=/index.html>")',
    'document.body.appendChild(Object.assign(document.createElement("form"), { action: "/index.html", method: "post" })).submit()',
    'window.open("/index.html")',
    'Object.assign(document.createElement("a"), { href: "tel:5550100" }).click()',
    'location.href = "/web/controlpage.html?id=102&id=103"',
    'location.href = "/public/..%2Findex.html"',
  ];
  for (const [index, script] of scripts.entries()) {
    await app.getVisiblePage().locator('body').evaluate((body, text) => body.append(Object.assign(document.createElement('script'), { text })), script);
    await waitForEventCount(app, 'linkBlocked', index + 1);
  }

  await expect(app.getVisiblePage().getByAltText('Page list')).toBeVisible();
  expect(getForbiddenRequests(mock)).toEqual([]);
});

test('an allowed page that redirects to the device list is never shown', async ({ app, mock }) => {
  await app.openKiosk();
  mock.setPageFault(PAGE_IDS.livingRoom, { kind: 'redirect', url: '/index.html' });
  await tapElement(app, 'Living room');
  await waitForEventCount(app, 'linkBlocked', 1);

  await expect(app.page.getByTestId('hidden-page-view')).toHaveCount(0);
  expect(await app.getVisiblePageId()).toBe(PAGE_IDS.hallway);
});

test.describe('the corner of the screen', () => {
  // The page's corner element is then beneath the screen's corner.
  test.use({ viewport: { width: 1024, height: 704 } });

  test('a single tap reaches the page', async ({ app, mock, page }) => {
    await openLinksPage(app);
    const wasOn = mock.getDevice(DEVICE_IDS.tableLamp).isOn;
    // A finger is still down when the tap blocker appears.
    await page.mouse.move(1012, 12);
    await page.mouse.down();
    await page.getByTestId('corner-tap-blocker').waitFor();
    await page.mouse.up();

    await expect.poll(() => mock.getDevice(DEVICE_IDS.tableLamp).isOn).toBe(!wasOn);
  });

  test('five taps open Settings and toggle the device only once', async ({ app, mock, page }) => {
    await openLinksPage(app);
    await app.tapCorner(1);
    // Scripted taps would otherwise all land within one frame, which no finger can do.
    await page.getByTestId('corner-tap-blocker').waitFor();
    await app.tapCorner(4);
    await app.closeSettings();
    // A later tap's action arrives after those of the five.
    await tapElement(app, 'Ceiling light');

    await expect.poll(() => mock.getTappedNames()).toEqual(['Corner', 'Ceiling light']);
  });
});
