import type { PageScriptOptions } from '@/lib/page-bridge/page-commands';
import { CONTROL_PAGE_PATH } from '@/lib/indigo/indigo-urls';
import { parseUrl } from '@/lib/parse-url';

/** Returns null when `url` is invalid. */
export function resolveUrl(url: string, baseUrl = document.baseURI): URL | null {
  return parseUrl(url, baseUrl);
}

export function isRequestedPage(url: URL, { serverOrigin, pageId }: PageScriptOptions): boolean {
  return url.origin === serverOrigin
    && url.pathname === CONTROL_PAGE_PATH
    && url.searchParams.getAll('id').join() === String(pageId);
}

export function isServerUrl(url: string): boolean {
  return resolveUrl(url)?.origin === location.origin;
}

/** Returns the secret with which the page was requested. Read it before the page can rewrite its URL. */
export function readSecret(): string | undefined {
  return new URLSearchParams(location.search).get('api-key') ?? undefined;
}
