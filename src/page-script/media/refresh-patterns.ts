/** The URLs of one refreshing image: those with this `path` and all of these `parameters` (`name=value`). */
export type RefreshPattern = { path: string; parameters: string[] };

const ARTWORK_EXTENSION_PATTERN = /\.(?:a?png|gif|svg|webp)\b/i;
const ARTWORK_FILE_PATTERN = new RegExp(`[^/=]*${ARTWORK_EXTENSION_PATTERN.source}`, 'gi');
const REFRESH_KEYWORD_PATTERN = /refresh|mjpe?g|stream|snapshot/i;
/** A timestamp or a random number. A shorter number is more likely a state, such as a brightness. */
const CACHE_BUSTER_PATTERN = /(?:^|=)[\d.]{6,}$/;

export function createRefreshPattern(url: string): RefreshPattern {
  const [path = '', ...parameters] = url.split(/[?&#]/);
  return { path, parameters };
}

export function matchesRefreshPattern(url: string, pattern: RefreshPattern): boolean {
  const { path, parameters } = createRefreshPattern(url);
  return path === pattern.path && pattern.parameters.every(parameter => parameters.includes(parameter));
}

/** Returns the pattern of an image that changed from `previousUrl` to `nextUrl` only to bypass the cache, else null. */
export function findReloadPattern(previousUrl: string, nextUrl: string): RefreshPattern | null {
  const previous = createRefreshPattern(previousUrl);
  const next = createRefreshPattern(nextUrl);
  const parameters = next.parameters.filter(parameter => previous.parameters.includes(parameter));
  const changedParameters = [...previous.parameters, ...next.parameters].filter(parameter => !parameters.includes(parameter));
  const isReload = previous.path === next.path
    && changedParameters.length > 0
    && changedParameters.every(parameter => CACHE_BUSTER_PATTERN.test(parameter));
  return isReload ? { path: next.path, parameters } : null;
}

/** Whether `url` names a file in a format that page artwork uses and cameras do not. */
export function namesArtworkFile(url: string): boolean {
  return ARTWORK_EXTENSION_PATTERN.test(url);
}

/** Ignores the host, the secret and artwork names such as `Refresh.png`. */
export function hasRefreshKeyword(url: string): boolean {
  // This runs for every image after each change to the DOM, and nearly all end here.
  if (!url.startsWith('http') || !REFRESH_KEYWORD_PATTERN.test(url))
    return false;
  const text = url.replace(/^https?:\/\/[^/]*/, '').replace(/api-key=[^&]*/, '').replace(ARTWORK_FILE_PATTERN, '');
  return REFRESH_KEYWORD_PATTERN.test(text);
}
