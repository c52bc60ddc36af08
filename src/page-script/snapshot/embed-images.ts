import { loadImage } from '../dom/images';
import { waitWithTimeout } from '../dom/timeout';
import { isServerUrl } from '../urls';

const FETCH_TIMEOUT_MS = 5000;
/** Chromium ignores a custom property whose value exceeds 2 MiB. */
const MAX_DATA_URL_LENGTH = 2_000_000;
const MIN_DOWNSCALE_RATIO = 0.1;
/** The encoded size is only roughly proportional to the pixel count. */
const DOWNSCALE_MARGIN = 0.85;

async function fetchImage(url: string): Promise<Blob | undefined> {
  if (!isServerUrl(url) && !url.startsWith('data:'))
    return undefined;
  const abortController = new AbortController();
  const request = fetch(url, { cache: 'force-cache', signal: abortController.signal })
    .then(response => response.ok && response.headers.get('Content-Type')?.startsWith('image/') ? response.blob() : undefined)
    .catch(() => undefined);
  const blob = await waitWithTimeout(request, FETCH_TIMEOUT_MS);
  abortController.abort();
  return blob;
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    // The parameters of the media type are dropped, since they could hold a quote.
    reader.readAsDataURL(blob.slice(0, blob.size, /^image\/[\w.+-]+/.exec(blob.type)?.[0]));
  });
}

/** Wraps the smaller bitmap in an SVG of the original size, so that a background keeps its extent. */
async function downscaleImage(image: HTMLImageElement, ratio: number, type: string): Promise<string> {
  const { naturalWidth: width, naturalHeight: height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width: Math.ceil(width * ratio), height: Math.ceil(height * ratio) });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve, type));
  const bitmap = blob ? `<image width='100%25' height='100%25' preserveAspectRatio='none' href='${await readDataUrl(blob)}'/>` : '';
  const svg = `<svg xmlns='http://www.w3.org/2000/svg' width='${width}' height='${height}'>${bitmap}</svg>`;
  return `data:image/svg+xml,${svg.replace(/</g, '%3C')}`;
}

async function encodeImage(blob: Blob, maxLength: number): Promise<string | null> {
  const originalUrl = await readDataUrl(blob);
  let dataUrl = originalUrl;
  let ratio = 1;
  while (dataUrl.length > maxLength) {
    ratio *= Math.sqrt(Math.max(0, maxLength) / dataUrl.length) * DOWNSCALE_MARGIN;
    if (ratio < MIN_DOWNSCALE_RATIO)
      return null;
    dataUrl = await downscaleImage(await loadImage(originalUrl), ratio, blob.type);
  }
  return dataUrl;
}

/**
 * Returns a data URL for each of `urls` that fits into `maxTotalLength`. Small images come first, since they show the
 * states; large ones are downscaled or left out. Images are fetched one at a time, so that a tap finds a free connection.
 */
export async function embedImages(urls: string[], maxTotalLength: number): Promise<Map<string, string>> {
  const images: { url: string; blob: Blob }[] = [];
  for (const url of urls) {
    const blob = await fetchImage(url);
    if (blob)
      images.push({ url, blob });
  }

  const dataUrls = new Map<string, string>();
  let remainingLength = maxTotalLength;
  for (const { url, blob } of images.sort((first, second) => first.blob.size - second.blob.size)) {
    const dataUrl = await encodeImage(blob, Math.min(remainingLength, MAX_DATA_URL_LENGTH));
    if (dataUrl) {
      dataUrls.set(url, dataUrl);
      remainingLength -= dataUrl.length;
    }
  }
  return dataUrls;
}
