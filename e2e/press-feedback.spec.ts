import type { PreviewApp } from './support';
import type { ElementOverride } from '@/lib/page-bridge/press-feedback';
import { isSameRectangle } from '@/lib/page-bridge/geometry';
import { expect, test } from './support';
import { getPageElement, measureOnScreen, tapAtElement, tapElement } from './support/page-elements';

const LIGHT_OVERRIDE: ElementOverride = { elementId: 'btnLight', animation: 'ripple', soundId: 3 };

const getSoundIds = async (app: PreviewApp) => (await app.getDeviceEvents('sound')).map(event => event.value);
const getFirstEffect = (app: PreviewApp) => app.page.getByTestId('press-effect').first();

/** Records the scale of each frame in which the overlay's first effect is visible. */
async function recordEffectScales(app: PreviewApp): Promise<() => Promise<number[]>> {
  const scales = await getFirstEffect(app).evaluateHandle((effect) => {
    const recordedScales: number[] = [];
    new MutationObserver(() => {
      const { opacity, transform } = getComputedStyle(effect);
      if (effect.clientWidth > 0 && Number(opacity) > 0)
        recordedScales.push(new DOMMatrix(transform).a);
    }).observe(effect, { attributes: true });
    return recordedScales;
  });
  return () => scales.jsonValue();
}

test('an element with an override ripples and plays its sound at touch-down', async ({ app, page }) => {
  await app.openKiosk();
  await app.openSettings('Press feedback');
  await page.getByRole('button', { name: 'Add override' }).click();
  await page.getByLabel('Element ID').fill('btnLight');
  await page.getByRole('dialog').getByRole('radio', { name: 'Ripple' }).click();
  await page.getByRole('button', { name: 'Sound', exact: true }).click();
  await page.getByRole('button', { name: 'Bubble', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await app.closeSettings();
  const previewCount = (await getSoundIds(app)).length;
  const getEffectScales = await recordEffectScales(app);

  await getPageElement(app, 'Ceiling light').hover();
  await page.mouse.down();

  await expect.poll(async () => (await getSoundIds(app)).slice(previewCount)).toEqual([3]);
  await expect.poll(async () => Math.min(...await getEffectScales())).toBeLessThan(1);
});

test('an element without an override plays the defaults', async ({ app }) => {
  await app.openKiosk({ settings: { pressFeedback: { defaultAnimation: 'flash', defaultSoundId: 2, overrides: [LIGHT_OVERRIDE] } } });
  const getEffectScales = await recordEffectScales(app);

  await tapAtElement(app, 'Porch light');

  await expect.poll(() => getSoundIds(app)).toEqual([2]);
  await expect.poll(async () => [...new Set(await getEffectScales())]).toEqual([1]);
});

test('a ripple is clipped to its element on a scaled and moved page', async ({ app, page }) => {
  await app.openKiosk({ settings: { display: { scale: 0.7, offsetX: 90, offsetY: -40 }, pressFeedback: { overrides: [LIGHT_OVERRIDE] } } });
  const elementRectangle = await measureOnScreen(getPageElement(app, 'Ceiling light'));

  await tapAtElement(app, 'Ceiling light');

  await expect.poll(async () => isSameRectangle(await measureOnScreen(page.getByTestId('press-effect-clip').first()), elementRectangle)).toBe(true);
});

test('each tap reaches the page once, also through a running ripple', async ({ app, mock }) => {
  await app.openKiosk({ settings: { pressFeedback: { overrides: [LIGHT_OVERRIDE] } } });

  await tapAtElement(app, 'Ceiling light');
  await tapAtElement(app, 'Ceiling light');
  await tapAtElement(app, 'Door lock');

  await expect.poll(() => mock.getTappedNames().sort()).toEqual(['Ceiling light', 'Ceiling light', 'Door lock']);
});

test('the background plays nothing', async ({ app, page }) => {
  await app.openKiosk({ settings: { pressFeedback: { overrides: [LIGHT_OVERRIDE] } } });

  await page.mouse.click(10, 400);
  await tapAtElement(app, 'Ceiling light');

  await expect.poll(() => getSoundIds(app)).toEqual([3]);
});

test('with reduced motion, a press plays its sound and no ripple', async ({ app, mock, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openKiosk({ settings: { pressFeedback: { overrides: [LIGHT_OVERRIDE] } } });

  await tapAtElement(app, 'Ceiling light');
  await expect.poll(() => mock.getActions()).toHaveLength(1);

  await expect.poll(() => getSoundIds(app)).toEqual([3]);
  await expect(page.getByTestId('press-effect-clip').first()).toHaveCSS('width', '0px');
});

test.describe('picking an element that has no ID', () => {
  test.use({ mockOptions: { markup: 'delegated' } });

  test.beforeEach(async ({ app, page }) => {
    await app.openKiosk({ settings: { pressFeedback: { defaultAnimation: 'none' } } });
    await app.openSettings('Press feedback');
    await page.getByRole('button', { name: 'Add override' }).click();
    await page.getByRole('dialog').getByRole('radio', { name: 'Ripple' }).click();
    await page.getByRole('button', { name: 'Pick on the page' }).click();
    await tapAtElement(app, 'Door lock');
  });

  test('highlights it', async ({ app, page }) => {
    const highlight = await measureOnScreen(page.getByTestId('picked-element'));

    await expect(async () => expect(isSameRectangle(highlight, await measureOnScreen(getPageElement(app, 'Door lock')))).toBe(true)).toPass({ timeout: 20_000 });
  });

  test('runs no action', async ({ app, mock, page }) => {
    await page.getByRole('button', { name: 'Use this button' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await app.closeSettings();

    await tapElement(app, 'Porch light');

    await expect.poll(() => mock.getTappedNames()).toEqual(['Porch light']);
  });

  test('gives an override that still applies at another scale', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Use this button' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await app.openSection('Display');
    await page.getByRole('radio', { name: 'None' }).click();
    await app.closeSettings();
    const getEffectScales = await recordEffectScales(app);

    await tapElement(app, 'Door lock');

    await expect.poll(getEffectScales).not.toEqual([]);
  });
});
