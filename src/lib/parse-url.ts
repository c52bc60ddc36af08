/** Returns null when `text` is not a URL, or is relative and `baseUrl` is absent. */
export function parseUrl(text: string, baseUrl?: string): URL | null {
  try {
    return new URL(text, baseUrl);
  }
  catch {
    return null;
  }
}

export function isHttpUrl(url: URL): boolean {
  return url.protocol === 'http:' || url.protocol === 'https:';
}
