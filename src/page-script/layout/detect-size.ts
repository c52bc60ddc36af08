import type { Size } from '@/lib/page-bridge/geometry';
import { getBackgroundUrls } from '../dom/css-urls';
import { getPageElements, isOutOfFlow } from '../dom/elements';
import { loadImage } from '../dom/images';

function getPixelValue(element: Element, property: string): number | null {
  // getComputedStyle() would resolve `auto` and percentages to pixels too.
  const value = element.computedStyleMap().get(property);
  return value instanceof CSSUnitValue && value.unit === 'px' ? value.value : null;
}

function getDeclaredSize(element: Element): Size | null {
  const width = getPixelValue(element, 'width');
  const height = getPixelValue(element, 'height');
  return width && height ? { width, height } : null;
}

function isPageElement(element: Element): boolean {
  const isOffset = Boolean(getPixelValue(element, 'left') || getPixelValue(element, 'top'));
  return isOutOfFlow(element) && (isOffset || element.childElementCount < 2);
}

/** Returns the elements that hold most of the page, outermost first. */
function findWrappers(): Element[] {
  const elements = getPageElements();
  return elements.filter(element => element.childElementCount > 0
    && (element.getElementsByTagName('*').length + 1) * 2 > elements.length
    && !isPageElement(element));
}

function getUntiledBackgroundUrl(element: Element): string | undefined {
  const style = getComputedStyle(element);
  return style.backgroundRepeat === 'no-repeat' ? getBackgroundUrls(style)[0] : undefined;
}

/** Returns the size in pixels of `body`, else of a wrapper, else of a background image that is not tiled. */
export async function detectSize(): Promise<Size | null> {
  if (!document.body)
    return null;
  const bodySize = getDeclaredSize(document.body);
  if (bodySize)
    return bodySize;

  const wrappers = findWrappers();
  const wrapperSize = wrappers.map(getDeclaredSize).find(Boolean);
  if (wrapperSize)
    return wrapperSize;

  const backgroundUrl = [document.body, ...wrappers, document.documentElement].map(getUntiledBackgroundUrl).find(Boolean);
  const image = backgroundUrl ? await loadImage(backgroundUrl) : null;
  return image?.naturalWidth ? { width: image.naturalWidth, height: image.naturalHeight } : null;
}
