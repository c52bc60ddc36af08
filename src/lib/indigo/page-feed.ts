import type { ServerAccess } from './server-access';
import type { IndigoPage } from './wire-schemas';
import type { DeviceServices } from '@/platform/platform-services';
import { parseJson } from '@/lib/parse-json';
import { openFeedSocket } from './feed-socket';
import { IndigoError } from './indigo-error';
import { pageListMessageSchema } from './wire-schemas';

/** Reads the list of control pages from a short-lived socket, since Indigo has no HTTP endpoint for it. */
export function fetchPages(platform: Pick<DeviceServices, 'createWebSocket'>, access: ServerAccess, signal?: AbortSignal): Promise<IndigoPage[]> {
  return new Promise((resolve, reject) => {
    const socket = openFeedSocket(platform, access, { feedName: 'page-feed', onMessage: handleMessage, onClose: handleFailure });
    signal?.addEventListener('abort', handleFailure);
    if (signal?.aborted)
      handleFailure();

    function releaseSocket(): void {
      signal?.removeEventListener('abort', handleFailure);
      socket.close();
    }

    function handleFailure(): void {
      releaseSocket();
      reject(new IndigoError('unreachable'));
    }

    function handleMessage(data: unknown): void {
      const pages = pageListMessageSchema.safeParse(parseJson(String(data))).data?.list;
      if (pages) {
        releaseSocket();
        resolve(pages);
      }
    }
  });
}
