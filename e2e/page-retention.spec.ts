import type { MockServer } from '../dev/mock-server';
import type { PreviewApp } from './support/preview-app';
import { getDemoPage, PAGE_IDS, VARIABLE_IDS } from '../dev/mock-server';
import { expect, test } from './support';
import { tapElement } from './support/page-elements';

async function pushPage(app: PreviewApp, mock: MockServer, pageId: number): Promise<void> {
  mock.pushVariable({ variableId: VARIABLE_IDS.page, value: String(pageId) });
  await app.waitForPage(pageId);
}

for (const markup of ['streaming', 'scriptStreaming'] as const) {
  test.describe(`long polls and MJPEG streams in ${markup} markup`, () => {
    test.use({ mockOptions: { markup } });

    test('hidden pages hold no stream, and a tap on the visible page reaches the server', async ({ app, mock, page }) => {
      await app.openKiosk();
      await pushPage(app, mock, PAGE_IDS.frontDoor);
      await pushPage(app, mock, PAGE_IDS.cameras);
      await expect(page.getByTestId('hidden-page-view')).toHaveCount(2);

      // The visible page has two cameras. With the hidden pages' streams, the host's six connections would be taken.
      await expect.poll(() => [mock.getOpenStreamCount(), mock.getOpenLongPollCount()]).toEqual([2, 3]);
      await tapElement(app, 'Porch light');
      await expect.poll(() => mock.getTappedNames()).toEqual(['Porch light']);
    });

    test('a page with three streams drops the hidden pages, so that its taps reach the server', async ({ app, mock }) => {
      const camerasPage = getDemoPage(PAGE_IDS.cameras);
      const thirdCamera = { kind: 'refreshingImage', camera: 'porch', name: 'Third camera', rect: { x: 600, y: 10, width: 160, height: 90 } } as const;
      mock.addPage({ ...camerasPage, elements: [...camerasPage.elements, thirdCamera] });
      await app.openKiosk();
      await pushPage(app, mock, PAGE_IDS.livingRoom);
      await pushPage(app, mock, PAGE_IDS.cameras);
      await expect.poll(() => mock.getOpenStreamCount()).toBe(3);

      await tapElement(app, 'Porch light');
      await expect.poll(() => mock.getTappedNames()).toEqual(['Porch light']);
    });
  });
}

test('a revealed page shows the current state without loading again', async ({ app, mock }) => {
  await app.openKiosk();
  await pushPage(app, mock, PAGE_IDS.livingRoom);
  mock.clearLogs();
  mock.pushVariable({ variableId: VARIABLE_IDS.outdoorTemperature, value: '-7' });
  await pushPage(app, mock, PAGE_IDS.hallway);

  await expect(app.getVisiblePage().getByText('-7')).toBeVisible();
  expect(mock.getRequests().filter(request => request.path === '/web/controlpage.html')).toEqual([]);
});

test('leaving a page closes its live video', async ({ app, mock }) => {
  await app.openKiosk();
  await tapElement(app, 'Watch porch');
  await expect.poll(() => mock.getOpenCameraStreamCount()).toBe(1);
  await pushPage(app, mock, PAGE_IDS.livingRoom);

  await expect.poll(() => mock.getOpenCameraStreamCount()).toBe(0);
});

test('nothing of a hidden page shows around a narrower visible page', async ({ app, mock, page }) => {
  await app.openKiosk({ settings: { dimming: { defaultBrightness: 1 } } });
  await pushPage(app, mock, PAGE_IDS.phone);
  const clip = { x: 0, y: 100, width: 360, height: 600 };
  const imageWithHiddenPage = await page.screenshot({ clip });

  await app.sendMemoryWarning();
  await expect(page.getByTestId('hidden-page-view')).toHaveCount(0);
  expect(imageWithHiddenPage.equals(await page.screenshot({ clip }))).toBe(true);
});
