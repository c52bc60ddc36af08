import type { ServerAccess } from '@/lib/indigo/server-access';
import { CONTROL_PAGE_PATH, PUBLIC_PATH_PREFIX, WEB_UI_PATHS } from '@/lib/indigo/indigo-urls';
import { parseObjectId } from '@/lib/indigo/object-id';
import { isHttpUrl, parseUrl } from '@/lib/parse-url';
import { containsSecret } from '../contains-secret';
import { decodePercentEscapes } from '../decode-percent-escapes';

const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export type NavigationPolicy = {
  access: ServerAccess;
  /** The allowlist, and the page of the view that asks. */
  permittedPageIds: number[];
};

export type NavigationDecision
  = | { type: 'showPage'; pageId: number }
    | { type: 'openFrame'; url: string }
    | { type: 'blockPage'; pageId: number }
    | { type: 'blockUrl' };

function parseHttpUrl(text: string): URL | null {
  const url = parseUrl(text);
  return url && isHttpUrl(url) ? url : null;
}

function hasCredentials(url: URL): boolean {
  return url.username !== '' || url.password !== '';
}

/** The URL parser resolves plain dot segments. A server may also resolve those that hide behind an encoded slash. */
function isPublicPath(pathname: string): boolean {
  return pathname.startsWith(PUBLIC_PATH_PREFIX) && !/[/\\]\.\.(?:[/\\;]|$)/.test(decodePercentEscapes(pathname));
}

/** Returns the ID of the control page that `urlText` addresses on `serverOrigin`, or null for any other or ambiguous URL. */
export function getControlPageId(urlText: string, serverOrigin: string): number | null {
  const url = parseHttpUrl(urlText);
  if (url?.origin !== serverOrigin || url.pathname !== CONTROL_PAGE_PATH || hasCredentials(url))
    return null;
  const idText = url.searchParams.getAll('id').join();
  const pageId = parseObjectId(idText);
  return String(pageId) === idText ? pageId : null;
}

/** Decides what follows a page's cancelled attempt to navigate its main frame or a new window to `urlText`. */
export function decideNavigation(urlText: string, { access, permittedPageIds }: NavigationPolicy): NavigationDecision {
  const pageId = getControlPageId(urlText, access.origin);
  if (pageId !== null)
    return { type: permittedPageIds.includes(pageId) ? 'showPage' : 'blockPage', pageId };

  // A control page on another origin may be the same server under another name or port.
  const url = parseHttpUrl(urlText);
  if (!url || hasCredentials(url) || url.pathname === CONTROL_PAGE_PATH)
    return { type: 'blockUrl' };

  if (url.origin === access.origin) {
    if (!isPublicPath(url.pathname))
      return { type: 'blockUrl' };
    // A page may copy its own `api-key` into its links, and a public file needs none.
    if (url.searchParams.has('api-key'))
      url.searchParams.delete('api-key');
  }
  return containsSecret(url.href, access.secret) ? { type: 'blockUrl' } : { type: 'openFrame', url: url.href };
}

/** Whether an iframe may load `urlText`. It is the inline frame, or a graph or webcam that the page embeds. */
export function isFrameLoadAllowed(urlText: string, policy: NavigationPolicy): boolean {
  const url = parseHttpUrl(urlText);
  if (!url)
    return EMPTY_FRAME_URLS.includes(urlText);
  if (url.origin !== policy.access.origin)
    return !containsSecret(url.href, policy.access.secret);
  if (url.pathname === CONTROL_PAGE_PATH)
    return decideNavigation(urlText, policy).type === 'showPage';
  return !WEB_UI_PATHS.includes(url.pathname);
}

/** Returns `urlText` without its credentials, query and fragment, or undefined when it is not a URL. */
export function formatUrlForLog(urlText: string): string | undefined {
  const url = parseUrl(urlText);
  return url ? `${url.protocol}${url.host && `//${url.host}`}${url.pathname}` : undefined;
}
