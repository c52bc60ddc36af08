import { getBackgroundUrls } from '../dom/css-urls';
import { waitForImage } from '../dom/images';
import { waitWithTimeout } from '../dom/timeout';
import { isServerUrl } from '../urls';

const REVALIDATION_TIMEOUT_MS = 4000;

export async function revalidateImages(isLiveImage: (image: HTMLImageElement) => boolean): Promise<void> {
  const images = [...document.images].filter(image => image.src && !isLiveImage(image));
  const backgroundUrls = [...document.querySelectorAll('*')].flatMap(element => getBackgroundUrls(getComputedStyle(element)));
  const urls = new Set([...images.map(image => image.src), ...backgroundUrls].filter(isServerUrl));
  await waitWithTimeout(Promise.all([...urls].map(url => fetch(url, { cache: 'reload' }).then(response => response.blob()).catch(() => {}))), REVALIDATION_TIMEOUT_MS);
  images.forEach(image => image.setAttribute('src', image.src));
  await waitWithTimeout(Promise.all(images.map(waitForImage)), REVALIDATION_TIMEOUT_MS);
}
