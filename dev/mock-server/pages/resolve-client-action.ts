import type { ClientAction } from './page-types';
import type { UrlContext } from './page-urls';
import { buildUrl, expandUrl, PATHS } from './page-urls';

/** How the browser carries out a client action. static/control-page.js implements all but the anchors. */
export type BrowserAction
  = | { method: 'anchor' | 'anchorBlank' | 'locationHref' | 'locationReplace' | 'windowOpen'; url: string }
    | { method: 'historyBack' }
    | { method: 'popup' };

function resolveLink(url: string, newWindow: boolean | undefined, context: UrlContext): BrowserAction {
  const { links } = context.markup;
  if (!newWindow) {
    return { method: links, url };
  }
  return { method: links === 'anchor' || links === 'anchorBlank' ? 'anchorBlank' : 'windowOpen', url };
}

export function resolveClientAction(action: ClientAction, context: UrlContext): BrowserAction {
  switch (action.kind) {
    case 'popup':
      return { method: 'popup' };
    case 'back':
      return { method: 'historyBack' };
    case 'replace':
      return { method: 'locationReplace', url: buildUrl(PATHS.controlPage, { id: action.pageId }, context) };
    case 'advance':
      return resolveLink(buildUrl(PATHS.controlPage, { id: action.pageId }, context), action.newWindow, context);
    case 'pageList':
      return resolveLink(buildUrl(PATHS.pageList, {}, context), false, context);
    case 'externalUrl':
      return resolveLink(expandUrl(action.url, context), action.newWindow, context);
  }
}
