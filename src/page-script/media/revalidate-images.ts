import { getPageDeclarations } from '../dom/css-rules';
import { getBackgroundUrls, replaceCssUrls } from '../dom/css-urls';
import { loadImage } from '../dom/images';
import { observeMutations } from '../dom/mutations';
import { waitWithTimeout } from '../dom/timeout';
import { isServerUrl, resolveUrl } from '../urls';

const REVALIDATION_TIMEOUT_MS = 4000;
const MAX_REVALIDATED_URL_COUNT = 1000;

/** Replaces the cache entry of `url`. If the request fails, the cached image stays and the result is null. */
function refreshCacheEntry(url: string): Promise<Blob | null> {
  return fetch(url, { cache: 'reload' }).then(response => response.ok ? response.blob() : null).catch(() => null);
}

function replaceBackgroundUrls(replacementUrls: Map<string, string>): void {
  for (const style of getPageDeclarations()) {
    const baseUrl = style.parentRule?.parentStyleSheet?.href ?? document.baseURI;
    const getReplacementUrl = (url: string) => replacementUrls.get(resolveUrl(url, baseUrl)?.href ?? '');
    if (getBackgroundUrls(style).some(getReplacementUrl)) {
      const value = replaceCssUrls(style.backgroundImage, url => `url(${JSON.stringify(getReplacementUrl(url) ?? url)})`);
      style.setProperty('background-image', value, style.getPropertyPriority('background-image'));
    }
  }
}

/** A document keeps the image of a CSS URL whatever the cache holds, so the new one gets an object URL. */
async function revalidateBackgrounds(): Promise<void> {
  const urls = new Set([...document.querySelectorAll('*')].flatMap(element => getBackgroundUrls(getComputedStyle(element))));
  const objectUrls = new Map<string, string>();
  await Promise.all([...urls].filter(isServerUrl).map(async (url) => {
    const blob = await refreshCacheEntry(url);
    if (blob)
      objectUrls.set(url, URL.createObjectURL(blob));
  }));
  replaceBackgroundUrls(objectUrls);
  observeMutations(() => replaceBackgroundUrls(objectUrls));
  await Promise.all([...objectUrls.values()].map(loadImage));
}

async function revalidateImageUrl(url: string): Promise<void> {
  await refreshCacheEntry(url);
  const images = [...document.images].filter(image => image.src === url);
  await Promise.allSettled(images.map((image) => {
    // WebKit keeps the old image when `src` is set to its current value.
    const source = image.getAttribute('src') ?? url;
    image.removeAttribute('src');
    image.setAttribute('src', source);
    return image.decode();
  }));
}

/**
 * Fetches the page's images from the server again and shows them. An image that appears later, such as a lamp's other
 * state, is fetched again when it first does.
 */
export async function revalidateImages(isLiveImage: (image: HTMLImageElement) => boolean): Promise<void> {
  const revalidatedUrls = new Set<string>();
  const revalidateNewImages = () => Promise.all([...document.images].map((image) => {
    const url = image.src;
    if (!url || revalidatedUrls.has(url) || revalidatedUrls.size >= MAX_REVALIDATED_URL_COUNT || !isServerUrl(url) || isLiveImage(image))
      return undefined;
    revalidatedUrls.add(url);
    return revalidateImageUrl(url);
  }));

  observeMutations(revalidateNewImages);
  await waitWithTimeout(Promise.all([revalidateNewImages(), revalidateBackgrounds()]), REVALIDATION_TIMEOUT_MS);
}
