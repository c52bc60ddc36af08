import type { ValidConnection } from './connection-form-schema';
import type { ConnectionTestResult } from '@/lib/indigo/test-connection';
import type { ControllerContext } from '@/stores/controller';
import { saveServerConnection } from '@/stores/credentials';
import { storeKnownPages } from '@/stores/known-pages';

export type TestedConnection = ConnectionTestResult & { connection: ValidConnection; testedAt: number };

/** Rejects, and changes nothing, when secure storage refuses the secret. */
export async function saveTestedConnection(context: ControllerContext, { connection, testedAt, pageName, pages }: TestedConnection): Promise<void> {
  const { secret, pageId, ...address } = connection;
  await saveServerConnection(context, { server: { ...address, defaultPageId: pageId, lastVerifiedAt: testedAt } }, secret);

  // The name from the document's title is used until the page feed lists the page.
  if (pageName !== null)
    context.stores.runtime.setState(({ knownPages }) => ({ knownPages: { [pageId]: { name: pageName, size: null }, ...knownPages } }));
  if (pages)
    storeKnownPages(context.stores, pages);
}
