import type { ServerAccess } from './server-access';

export type FeedName = 'variable-feed' | 'page-feed';

/** The URL holds the secret, because a page's own requests may copy `api-key` from it. Never log or display it. */
export function getControlPageUrl({ origin, secret }: ServerAccess, pageId: number): string {
  return `${origin}/web/controlpage.html?id=${pageId}&api-key=${encodeURIComponent(secret)}`;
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
