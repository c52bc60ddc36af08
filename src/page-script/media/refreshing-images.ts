import type { RefreshPattern } from './refresh-patterns';
import { observeMutations, observeMutationsThrottled } from '../dom/mutations';
import { waitWithTimeout } from '../dom/timeout';
import { isServerUrl, parseUrl } from '../urls';
import { createRefreshPattern, findReloadPattern, hasRefreshKeyword, matchesRefreshPattern, namesArtworkFile } from './refresh-patterns';

/** In design pixels. A smaller image is an icon. */
const MIN_PROBED_SIZE = 64;
const MAX_PATTERN_COUNT = 64;
const MAX_PROBED_URL_COUNT = 500;
const PROBE_TIMEOUT_MS = 2000;
const PROBE_INTERVAL_MS = 250;

export type RefreshingImages = {
  isRefreshing: (image: HTMLImageElement) => boolean;
  /** Probes the page's images, now and as they are added. Call it after `ready`, which it would delay. */
  startProbing: () => void;
  /** Resolves when every image that is on the page now has been probed. */
  probeImages: () => Promise<void>;
};

/** Reads only the response headers, which come from the HTTP cache for a static image. */
async function isLiveResource(url: string): Promise<boolean> {
  const abortController = new AbortController();
  const request = fetch(url, { cache: 'force-cache', signal: abortController.signal }).catch(() => undefined);
  const response = await waitWithTimeout(request, PROBE_TIMEOUT_MS);
  abortController.abort();
  if (!response?.ok)
    return false;
  const isStream = response.headers.get('Content-Type')?.startsWith('multipart/') ?? false;
  const isUncacheable = response.headers.get('Cache-Control')?.includes('no-store') ?? false;
  return isStream || (isUncacheable && !namesArtworkFile(url));
}

/** Returns the previous and the next URL if `record` changes an image's source or swaps one image for another. */
function getSourceChange({ target, attributeName, oldValue, removedNodes, addedNodes }: MutationRecord): [string, string] | null {
  if (attributeName === 'src' && oldValue && target instanceof HTMLImageElement)
    return [parseUrl(oldValue)?.href ?? '', target.src];
  const [removedNode, addedNode] = [removedNodes[0], addedNodes[0]];
  const isSwap = addedNodes.length === 1 && removedNode instanceof HTMLImageElement && addedNode instanceof HTMLImageElement;
  return isSwap ? [removedNode.src, addedNode.src] : null;
}

/** Detects refreshing images by URL, so that the result also holds for the elements that replace them. */
export function detectRefreshingImages(onDetect: () => void): RefreshingImages {
  let patterns: RefreshPattern[] = [];
  const probedUrls = new Set<string>();
  let probeQueue = Promise.resolve();

  const isRefreshingUrl = (url: string) => hasRefreshKeyword(url) || patterns.some(pattern => matchesRefreshPattern(url, pattern));

  function addPattern(pattern: RefreshPattern): void {
    patterns = [...patterns, pattern].slice(-MAX_PATTERN_COUNT);
    onDetect();
  }

  // One request at a time leaves the host's other connections free for taps.
  function probeImages(): Promise<void> {
    for (const image of document.images) {
      const url = image.src;
      if (probedUrls.size >= MAX_PROBED_URL_COUNT || probedUrls.has(url) || !url || !isServerUrl(url) || isRefreshingUrl(url))
        continue;
      if (Math.min(image.width, image.height) < MIN_PROBED_SIZE && image.complete)
        continue;
      probedUrls.add(url);
      probeQueue = probeQueue.then(async () => {
        if (await isLiveResource(url))
          addPattern(createRefreshPattern(url));
      });
    }
    return probeQueue;
  }

  observeMutations(records => records.forEach((record) => {
    const change = getSourceChange(record);
    const pattern = change && !isRefreshingUrl(change[1]) && findReloadPattern(...change);
    if (pattern)
      addPattern(pattern);
  }));

  return {
    isRefreshing: image => isRefreshingUrl(image.src),
    probeImages,
    startProbing() {
      setTimeout(probeImages, PROBE_INTERVAL_MS);
      observeMutationsThrottled(probeImages, PROBE_INTERVAL_MS);
    },
  };
}
