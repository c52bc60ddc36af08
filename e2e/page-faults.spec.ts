import { createSolidPng, DEVICE_IDS, PAGE_IDS, TEST_SECRET, VARIABLE_IDS } from '../dev/mock-server';
import { expect, test } from './support';
import { matchRectangle } from './support/match-rectangle';
import { getPageElement, measureOnScreen, tapElement } from './support/page-elements';
import { getLoggedEvents, waitForSnapshot } from './support/stored-data';

const RETRY_TIMEOUT_MS = 25_000;

test('shows "Waiting for server" until the server starts', async ({ app, mock, page }) => {
  await mock.stop();
  await app.launchConfigured();
  await expect(page.getByText('Waiting for server')).toBeVisible();

  await mock.restart();
  await expect(app.getVisiblePage().getByAltText('Door lock')).toBeVisible({ timeout: RETRY_TIMEOUT_MS });
});

test('shows the saved page at the live page’s position while the server is down, and then the live page', async ({ app, mock, page }) => {
  await app.openKiosk();
  const liveBox = await measureOnScreen(getPageElement(app, 'Door lock'));
  await waitForSnapshot(app);
  await mock.stop();
  await app.relaunch();

  await expect(page.getByText(/^Offline · as of/)).toBeVisible();
  const snapshotBox = await page.getByTestId('page-snapshot').locator('iframe').contentFrame().getByAltText('Door lock').boundingBox();
  expect(snapshotBox).toEqual(matchRectangle(liveBox));

  await mock.restart();
  await expect(page.getByTestId('page-snapshot')).toHaveCount(0, { timeout: RETRY_TIMEOUT_MS });
  expect(await app.getVisiblePageId()).toBe(PAGE_IDS.hallway);
});

test('saves a snapshot with its images and without the secret', async ({ app }) => {
  await app.openKiosk();
  const html = await waitForSnapshot(app);

  expect(html.includes('url("data:image/')).toBe(true);
  expect(html.includes(TEST_SECRET)).toBe(false);
});

test.describe('pages with a session cookie', () => {
  test.use({ mockOptions: { markup: { subrequestAuth: 'cookie' } } });

  test('reloads after a restart of the server without leaving the screen empty, and the buttons work', async ({ app, mock, page }) => {
    await app.openKiosk();
    const oldFrame = await page.getByTestId('visible-page-view').elementHandle();
    const emptyStates = await page.evaluateHandle(() => {
      const states: number[] = [];
      new MutationObserver(() => document.querySelector('[data-testid="visible-page-view"]') ?? states.push(Date.now()))
        .observe(document.body, { subtree: true, childList: true, attributes: true });
      return states;
    });

    await mock.restart();
    await expect.poll(() => oldFrame?.evaluate(element => element.isConnected), { timeout: RETRY_TIMEOUT_MS }).toBe(false);
    await tapElement(app, 'Ceiling light');

    await expect.poll(() => mock.getDevice(DEVICE_IDS.ceilingLight).isOn).toBe(false);
    expect(await emptyStates.jsonValue()).toEqual([]);
  });
});

for (const [unknownPage, expectedText] of [['notFound', 'Default page not found'], ['emptyPage', 'Default page not found'], ['serverError', /still exists/]] as const) {
  test(`explains a deleted default page when the server answers with ${unknownPage}`, async ({ app, mock, page }) => {
    mock.setMarkup({ unknownPage });
    mock.deletePage(PAGE_IDS.hallway);
    await app.launchConfigured();
    await expect(page.getByText(expectedText)).toBeVisible({ timeout: RETRY_TIMEOUT_MS });

    await app.openSettings();
  });
}

test('remounts the same page after the web process is killed', async ({ app, mock }) => {
  await app.openKiosk();
  await tapElement(app, 'Living room');
  await app.waitForPage(PAGE_IDS.livingRoom);
  await app.terminateWebViews();
  await tapElement(app, 'Floor lamp');

  await expect.poll(() => mock.getActions().at(-1)?.elementName).toBe('Floor lamp');
  expect((await getLoggedEvents(app))[0]).toMatchObject({ code: 'pageCrashed', count: 1 });
});

test('keeps the visible page during a load that never finishes, and shows the next push', async ({ app, mock, page }) => {
  await app.openKiosk();
  mock.setPageFault(PAGE_IDS.garage, { kind: 'stall' });
  mock.pushVariable({ variableId: VARIABLE_IDS.page, value: String(PAGE_IDS.garage) });
  await expect(page.getByTestId('hidden-page-view')).toHaveCount(1);
  expect(await app.getVisiblePageId()).toBe(PAGE_IDS.hallway);

  mock.pushVariable({ variableId: VARIABLE_IDS.page, value: String(PAGE_IDS.frontDoor) });
  await expect.poll(() => app.getVisiblePageId()).toBe(PAGE_IDS.frontDoor);
});

test('"Reload page" shows an image that was replaced under the same name', async ({ app, mock, page }) => {
  await app.openKiosk();
  mock.replaceImage('Fan+on.png', createSolidPng('#ff0000'));
  const getImageWidth = () => app.getVisiblePage().getByAltText('Ventilation').evaluate((image: HTMLImageElement) => image.naturalWidth);
  const previousWidth = await getImageWidth();
  await app.openSettings('Pages');
  await page.getByRole('button', { name: 'Reload page' }).click();

  await expect(page.getByText('Page reloaded')).toBeVisible();
  expect(await getImageWidth()).not.toBe(previousWidth);
});
