import type { ServerAccess } from './server-access';

export const CONTROL_PAGE_PATH = '/web/controlpage.html';
/** Indigo's complete device-control UI. */
export const WEB_UI_PATHS = ['/', '/index.html'];
/** The owner's files that Indigo serves without authentication. */
export const PUBLIC_PATH_PREFIX = '/public/';

export type FeedName = 'variable-feed' | 'page-feed';

/** The URL holds the secret, because a page's own requests may copy `api-key` from it. Never log or display it. */
export function getControlPageUrl({ origin, secret }: ServerAccess, pageId: number): string {
  return `${origin}${CONTROL_PAGE_PATH}?id=${pageId}&api-key=${encodeURIComponent(secret)}`;
}

export function getVariablesUrl({ origin }: ServerAccess): string {
  return `${origin}/v2/api/indigo.variables`;
}

export function getFeedUrl({ origin }: ServerAccess, feedName: FeedName): string {
  return `${origin.replace(/^http/, 'ws')}/v2/api/ws/${feedName}`;
}

export function getAuthorizationHeaders({ secret }: ServerAccess): Record<string, string> {
  return { Authorization: `Bearer ${secret}` };
}
