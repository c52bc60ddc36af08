import type { PageScriptOptions } from '@/lib/page-bridge/page-commands';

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
    && url.pathname === '/web/controlpage.html'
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
