import type { RuntimeState } from './runtime-schema';
import type { Stores } from './stores';
import type { IndigoPage } from '@/lib/indigo/wire-schemas';

/**
 * Replaces `runtime.knownPages` with the server's list, and writes only on a change.
 * A page that the panel uses keeps its entry, since the list omits pages whose Remote Display is off.
 */
export function storeKnownPages({ settings, runtime }: Stores, pages: IndigoPage[]): void {
  const { knownPages: previousPages, currentPageId } = runtime.getState();
  const usedPageIds = [currentPageId, settings.getState().server.defaultPageId, ...settings.getState().pages.allowedPageIds];
  const knownPages: RuntimeState['knownPages'] = Object.fromEntries([
    ...Object.entries(previousPages).filter(([pageId]) => usedPageIds.includes(Number(pageId))),
    ...pages.map(({ id, name, size }) => [id, { name, size }]),
  ]);

  const hasChanged = Object.keys({ ...previousPages, ...knownPages })
    .some(pageId => JSON.stringify(previousPages[pageId]) !== JSON.stringify(knownPages[pageId]));
  if (hasChanged)
    runtime.setState({ knownPages });
}
