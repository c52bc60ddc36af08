import type { RefreshPattern } from './refresh-patterns';
import { observeMutations, observeMutationsThrottled } from '../dom/mutations';
import { waitWithTimeout } from '../dom/timeout';
import { isServerUrl, resolveUrl } from '../urls';
import { createRefreshPattern, findReloadPattern, hasRefreshKeyword, matchesRefreshPattern, namesArtworkFile } from './refresh-patterns';

/** In design pixels. A smaller image is an icon. */
const MIN_CAMERA_SIZE = 64;
const MAX_DETECTION_COUNT = 64;
const MAX_PROBED_URL_COUNT = 500;
const PROBE_TIMEOUT_MS = 2000;
const PROBE_INTERVAL_MS = 250;

export type RefreshingImages = {
  isRefreshing: (image: HTMLImageElement) => boolean;
  /** Whether the image is one endless response, such as MJPEG, or may be: no probe has shown that it is static. */
  mayBeStream: (image: HTMLImageElement) => boolean;
  /** Probes the page's images, now and as they are added. Call it after `ready`, which it would delay. */
  startProbing: () => void;
  /** Resolves when every image that is on the page now has been probed. */
  probeImages: () => Promise<void>;
};

type ImageKind = 'static' | 'refreshing' | 'stream';

/** Reads only the response headers, which come from the HTTP cache for a static image. */
async function probeImageKind(url: string): Promise<ImageKind> {
  const abortController = new AbortController();
  const request = fetch(url, { cache: 'force-cache', signal: abortController.signal }).catch(() => null);
  const response = await waitWithTimeout(request, PROBE_TIMEOUT_MS);
  abortController.abort();
  // The probe of an uncached image times out when streams hold all of the host's connections.
  if (response === undefined)
    return 'stream';
  if (!response?.ok)
    return 'static';
  if (response.headers.get('Content-Type')?.startsWith('multipart/'))
    return 'stream';
  return response.headers.get('Cache-Control')?.includes('no-store') ? 'refreshing' : 'static';
}

function isIcon(image: HTMLImageElement): boolean {
  return image.complete && Math.min(image.width, image.height) < MIN_CAMERA_SIZE;
}

function mayBeCamera(image: HTMLImageElement): boolean {
  const { src } = image;
  // The size is tested last, since reading it forces a layout.
  return src.startsWith('http') && (hasRefreshKeyword(src) || !namesArtworkFile(src)) && !isIcon(image);
}

/** Returns the previous and the next URL if `record` changes an image's source or swaps one image for another. */
function getSourceChange({ target, attributeName, oldValue, removedNodes, addedNodes }: MutationRecord): [string, string] | null {
  if (attributeName === 'src' && oldValue && target instanceof HTMLImageElement)
    return [resolveUrl(oldValue)?.href ?? '', target.src];
  const [removedNode, addedNode] = [removedNodes[0], addedNodes[0]];
  const isSwap = addedNodes.length === 1 && removedNode instanceof HTMLImageElement && addedNode instanceof HTMLImageElement;
  return isSwap ? [removedNode.src, addedNode.src] : null;
}

/** Detects refreshing images by URL, so that the result also holds for the elements that replace them. */
export function detectRefreshingImages(onDetect: () => void): RefreshingImages {
  let detections: { pattern: RefreshPattern; kind: ImageKind }[] = [];
  const probedUrls = new Set<string>();
  const staticUrls = new Set<string>();
  let probeQueue = Promise.resolve();

  const getDetectedKind = (url: string) => detections.find(({ pattern }) => matchesRefreshPattern(url, pattern))?.kind;

  function addDetection(pattern: RefreshPattern, kind: ImageKind): void {
    detections = [...detections, { pattern, kind }].slice(-MAX_DETECTION_COUNT);
    onDetect();
  }

  async function probeUrl(url: string): Promise<void> {
    const kind = await probeImageKind(url);
    if (kind !== 'static')
      return addDetection(createRefreshPattern(url), kind);
    staticUrls.add(url);
    onDetect();
  }

  // One request at a time leaves the host's other connections free for taps.
  function probeImages(): Promise<void> {
    for (const image of document.images) {
      const url = image.src;
      if (probedUrls.size < MAX_PROBED_URL_COUNT && !probedUrls.has(url) && !getDetectedKind(url) && mayBeCamera(image) && isServerUrl(url)) {
        probedUrls.add(url);
        probeQueue = probeQueue.then(() => probeUrl(url));
      }
    }
    return probeQueue;
  }

  observeMutations(records => records.forEach((record) => {
    const change = getSourceChange(record);
    const pattern = change && !getDetectedKind(change[1]) && findReloadPattern(...change);
    if (pattern)
      addDetection(pattern, 'refreshing');
  }));

  return {
    isRefreshing: image => getDetectedKind(image.src) !== undefined || hasRefreshKeyword(image.src),
    mayBeStream(image) {
      const kind = getDetectedKind(image.src);
      return kind ? kind === 'stream' : !staticUrls.has(image.src) && mayBeCamera(image);
    },
    probeImages,
    startProbing() {
      setTimeout(probeImages, PROBE_INTERVAL_MS);
      observeMutationsThrottled(probeImages, PROBE_INTERVAL_MS);
    },
  };
}
