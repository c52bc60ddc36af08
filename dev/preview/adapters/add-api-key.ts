/** A browser cannot set headers on a socket or an iframe, so a bearer token in `headers` becomes the `api-key` parameter. */
export function addApiKey(url: string, headers: HeadersInit | undefined): string {
  const secret = new Headers(headers).get('Authorization')?.replace(/^Bearer /, '');
  const parsedUrl = new URL(url);
  if (secret === undefined || parsedUrl.searchParams.has('api-key'))
    return url;
  parsedUrl.searchParams.set('api-key', secret);
  return parsedUrl.href;
}
