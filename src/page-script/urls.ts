import type { PageScriptOptions } from '@/lib/page-bridge/page-commands';
import { CONTROL_PAGE_PATH } from '@/lib/indigo/indigo-urls';

export function parseUrl(url: string, base = document.baseURI): URL | null {
  try {
    return new URL(url, base);
  }
  catch {
    return null;
  }
}

export function isRequestedPage(url: URL, { serverOrigin, pageId }: PageScriptOptions): boolean {
  return url.origin === serverOrigin
    && url.pathname === CONTROL_PAGE_PATH
    && url.searchParams.getAll('id').join() === String(pageId);
}

export function isHttpUrl(url: URL): boolean {
  return url.protocol === 'http:' || url.protocol === 'https:';
}

export function isServerUrl(url: string): boolean {
  return parseUrl(url)?.origin === location.origin;
}

/** Returns the secret with which the page was requested. Read it before the page can rewrite its URL. */
export function readSecret(): string | undefined {
  return new URLSearchParams(location.search).get('api-key') ?? undefined;
}
