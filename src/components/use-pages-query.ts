import type { ServerAccess } from '@/lib/indigo/server-access';
import type { IndigoPage } from '@/lib/indigo/wire-schemas';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchVariables } from '@/lib/indigo/http-client';
import { fetchPages } from '@/lib/indigo/page-feed';
import { useAppContext, useRuntime, useServerAccess } from '@/stores/app-context';
import { storeKnownPages } from '@/stores/known-pages';
import { useLocalNetworkRetry } from './use-local-network-retry';

/** Reads the pages of `access`. `serverPages` is null while loading, after an error, and when Indigo answers only over HTTP. */
export function usePagesQuery(access: ServerAccess) {
  const { platform, stores } = useAppContext();
  const isSavedServer = useServerAccess()?.origin === access.origin;
  const knownPages = useRuntime(runtime => runtime.knownPages);

  const query = useQuery({
    queryKey: ['pages', access.origin],
    refetchOnWindowFocus: false,
    queryFn: async ({ signal }) => {
      const pages = await fetchPages(platform, access, signal).catch(() => null);
      // A dropped socket has no cause, so an HTTP request supplies it by rejecting.
      if (!pages)
        await fetchVariables(platform, access, signal);
      else if (isSavedServer)
        storeKnownPages(stores, pages);
      return pages;
    },
  });
  // A query keeps its previous data after a failed refetch.
  const serverPages = query.isSuccess ? query.data : null;
  useLocalNetworkRetry(!serverPages, () => void query.refetch());

  const savedPages = useMemo<IndigoPage[]>(
    () => isSavedServer ? Object.entries(knownPages).map(([id, page]) => ({ id: Number(id), ...page })) : [],
    [isSavedServer, knownPages],
  );
  return { query, serverPages, savedPages };
}
