import type { Locator } from '@playwright/test';
import type { PreviewApp } from './preview-app';
import type { Rectangle } from '@/lib/page-bridge/geometry';
import { getCenter } from '@/lib/page-bridge/geometry';

export function getPageElement(app: PreviewApp, elementName: string): Locator {
  return app.getVisiblePage().getByAltText(elementName, { exact: true });
}

export async function measureOnScreen(locator: Locator): Promise<Rectangle> {
  const rectangle = await locator.boundingBox();
  if (!rectangle)
    throw new Error(`${locator} is not rendered.`);
  return rectangle;
}

export async function tapElement(app: PreviewApp, elementName: string): Promise<void> {
  await getPageElement(app, elementName).click();
}

/** Taps the screen where the element is drawn, whatever layer covers it. */
export async function tapAtElement(app: PreviewApp, elementName: string): Promise<void> {
  const { x, y } = getCenter(await measureOnScreen(getPageElement(app, elementName)));
  await app.page.mouse.click(x, y);
}
