import type { Page } from '@playwright/test';
import type { MockServer } from '../dev/mock-server';
import type { PreviewApp } from './support';
import type { Rectangle } from '@/lib/page-bridge/geometry';
import type { DisplaySettings } from '@/stores/settings-schema';
import { PNG } from 'pngjs';
import { getCenter } from '@/lib/page-bridge/geometry';
import { PAGE_IDS } from '../dev/mock-server';
import { expect, test } from './support';
import { matchRectangle } from './support/match-rectangle';
import { getPageElement, measureOnScreen, tapAtElement, tapElement } from './support/page-elements';

/** The position of the hallway page's top-left corner on the screen, and its scale. */
type ExpectedTransform = { x: number; y: number; scale: number };

const ELEMENT_NAME = 'Door lock';
/** The 1024×704 page on the 1180×820 screen. */
const FITTED: ExpectedTransform = { x: 0, y: 4.4, scale: 1180 / 1024 };

function getExpectedRectangle(mock: MockServer, { x, y, scale }: ExpectedTransform): Rectangle {
  const design = mock.getElementRect(PAGE_IDS.hallway, ELEMENT_NAME);
  return { x: x + design.x * scale, y: y + design.y * scale, width: design.width * scale, height: design.height * scale };
}

async function expectElementAt(app: PreviewApp, rectangle: Rectangle): Promise<void> {
  await expect.poll(() => getPageElement(app, ELEMENT_NAME).boundingBox()).toEqual(matchRectangle(rectangle));
}

/** Taps near a corner, where a wrong mapping of coordinates would miss. */
async function expectTapToHitElement(app: PreviewApp, mock: MockServer, rectangle: Rectangle): Promise<void> {
  await expectElementAt(app, rectangle);
  await app.page.mouse.click(rectangle.x + rectangle.width * 0.9, rectangle.y + rectangle.height * 0.9);
  await expect.poll(() => mock.getTappedNames()).toEqual([ELEMENT_NAME]);
}

async function dragMouse(page: Page, deltaX: number, deltaY: number): Promise<void> {
  await page.mouse.move(400, 300);
  await page.mouse.down();
  // The first move only activates the gesture.
  await page.mouse.move(402, 300);
  await page.mouse.move(402 + deltaX, 300 + deltaY, { steps: 4 });
  await page.mouse.up();
}

test.describe('layout', () => {
  const LAYOUTS: [string, Partial<DisplaySettings>, ExpectedTransform][] = [
    ['fit', {}, FITTED],
    ['fill', { fitMode: 'fill' }, { x: -6.4, y: 0, scale: 820 / 704 }],
    ['none', { fitMode: 'none' }, { x: 78, y: 58, scale: 1 }],
    ['a scale', { fitMode: 'none', scale: 0.5 }, { x: 334, y: 234, scale: 0.5 }],
    ['offsets', { fitMode: 'none', offsetX: -60, offsetY: 25 }, { x: 18, y: 83, scale: 1 }],
    ['a typed page size', { width: 590, height: 820 }, { x: 295, y: 0, scale: 1 }],
  ];

  for (const [name, display, expectedTransform] of LAYOUTS) {
    test(`a tap hits its element with ${name}`, async ({ app, mock }) => {
      await app.openKiosk({ settings: { display } });

      await expectTapToHitElement(app, mock, getExpectedRectangle(mock, expectedTransform));
    });
  }

  test('a tap hits its element after a rotation', async ({ app, mock, page }) => {
    await app.openKiosk();

    await page.setViewportSize({ width: 820, height: 1180 });

    await expectTapToHitElement(app, mock, getExpectedRectangle(mock, { x: 0, y: 308.1, scale: 820 / 1024 }));
  });

  test('changes in Settings move the page that is already loaded', async ({ app, mock, page }) => {
    await app.openKiosk();
    await app.openSettings('Display');

    await page.getByRole('radio', { name: 'None' }).click();
    await page.getByLabel('Offset X').fill('-60');
    await app.closeSettings();

    await expectTapToHitElement(app, mock, getExpectedRectangle(mock, { x: 18, y: 58, scale: 1 }));
  });

  test('a tap near the middle of the scale slider gives exactly 1.00', async ({ app, page }) => {
    await app.openKiosk({ settings: { display: { scale: 2 } } });
    await app.openSettings('Display');
    const slider = page.getByRole('slider', { name: 'Scale' });
    const { x, y } = getCenter(await measureOnScreen(slider));

    // The browser's slider learns its width from a layout event, and reads every tap before that as its maximum.
    await expect(async () => {
      await page.mouse.click(x + 6, y);
      await expect(page.getByText('1.00', { exact: true })).toBeVisible({ timeout: 1000 });
    }).toPass();
  });
});

test.describe('adjusting on the page', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openKiosk({ settings: { display: { fitMode: 'none' } } });
    await app.openSettings('Display');
    await page.getByRole('button', { name: 'Adjust on the page' }).click();
  });

  test('a saved drag still applies after a relaunch', async ({ app, mock, page }) => {
    await dragMouse(page, 40, -30);
    await page.getByRole('button', { name: 'Save' }).click();

    await app.relaunch();
    await app.waitForPage();

    await expectTapToHitElement(app, mock, getExpectedRectangle(mock, { x: 118, y: 28, scale: 1 }));
  });

  test('Cancel moves the page back', async ({ app, mock, page }) => {
    await dragMouse(page, 40, -30);
    await expectElementAt(app, getExpectedRectangle(mock, { x: 118, y: 28, scale: 1 }));

    await page.getByRole('button', { name: 'Cancel' }).click();

    await expectElementAt(app, getExpectedRectangle(mock, { x: 78, y: 58, scale: 1 }));
  });

  test('a pinch enlarges the page', async ({ app, mock, page }) => {
    const session = await page.context().newCDPSession(page);
    const getTouchPoints = (distance: number) => [{ id: 0, x: 590 - distance, y: 300 }, { id: 1, x: 590 + distance, y: 300 }];

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(100) });
    for (let distance = 110; distance <= 250; distance += 10)
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(distance) });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    const designWidth = mock.getElementRect(PAGE_IDS.hallway, ELEMENT_NAME).width;
    await expect.poll(async () => (await measureOnScreen(getPageElement(app, ELEMENT_NAME))).width / designWidth).toBeGreaterThan(1.8);
  });
});

test('live video opens in the picked box instead of the detected one', async ({ app, page }) => {
  await app.openKiosk();
  const pickedRectangle = await measureOnScreen(getPageElement(app, 'Table lamp'));
  await app.openSettings('Display');
  await page.getByRole('button', { name: 'Pick the video box' }).click();
  await tapAtElement(app, 'Table lamp');
  await page.getByRole('button', { name: 'Use this box' }).click();
  await app.closeSettings();

  await tapElement(app, 'Watch porch');

  await expect.poll(() => app.getVisiblePage().locator('iframe[data-sconce-frame]').boundingBox()).toEqual(matchRectangle(pickedRectangle));
});

test('the screen is kept awake, and the rotation lock survives a relaunch', async ({ app, page }) => {
  await app.openKiosk();
  await app.openSettings('Display');
  await page.getByRole('switch', { name: 'Lock rotation' }).click();
  await expect(page.getByText('Locked in landscape.')).toBeVisible();

  await app.relaunch();

  await expect.poll(() => app.getDeviceState()).toMatchObject({ isKeptAwake: true, lockedOrientation: 'landscapeLeft' });
});

test.describe('images', () => {
  async function captureElement(app: PreviewApp, elementName: string): Promise<PNG> {
    return PNG.sync.read(await app.page.screenshot({ clip: await measureOnScreen(getPageElement(app, elementName)) }));
  }

  for (const [format, elementName] of [['PNG', 'Ventilation'], ['GIF', 'Washer']] as const) {
    test(`an animated ${format} plays`, async ({ app }) => {
      await app.openKiosk();
      const distinctFrames = new Set<string>();

      await expect.poll(async () => distinctFrames.add((await captureElement(app, elementName)).data.toString('base64')).size).toBeGreaterThan(3);
    });
  }
});
