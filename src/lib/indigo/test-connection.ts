import type { ServerAccess } from './server-access';
import type { IndigoPage } from './wire-schemas';
import type { DeviceServices } from '@/platform/platform-services';
import { fetchText, fetchVariables } from './http-client';
import { IndigoError } from './indigo-error';
import { getControlPageUrl } from './indigo-urls';
import { getDocumentTitle, isEmptyDocument } from './inspect-document';
import { fetchPages } from './page-feed';
import { redactSecret } from './redact-secret';

type NetworkPlatform = Pick<DeviceServices, 'fetch' | 'createWebSocket'>;

export type ConnectionTestResult = {
  /** From the page feed, else from the document's title. */
  pageName: string | null;
  /** Null when the page feed could not be read. */
  pages: IndigoPage[] | null;
};

/** Indigo's reply for an unknown page ID is undocumented, so an empty document and these statuses all count as one. */
const MISSING_PAGE_STATUSES = [400, 404, 500];

/** Resolves with the page's HTML, or with the error that may mean a missing page. */
async function fetchPageDocument(platform: NetworkPlatform, access: ServerAccess, pageId: number): Promise<string | IndigoError> {
  try {
    return await fetchText(platform, access, { url: getControlPageUrl(access, pageId) });
  }
  catch (error) {
    if (error instanceof IndigoError && MISSING_PAGE_STATUSES.includes(error.status ?? 0))
      return error;
    throw error;
  }
}

/** Fetches the page `pageId`, and rejects with an `IndigoError` that names the cause of a failure. It saves nothing. */
export async function testConnection(platform: NetworkPlatform, access: ServerAccess, pageId: number): Promise<ConnectionTestResult> {
  const document = await fetchPageDocument(platform, access, pageId);
  const pages = await fetchPages(platform, access).catch(() => null);
  // Any web server can answer a page request, so only a reply from the API shows that this one is Indigo.
  if (!pages)
    await fetchVariables(platform, access);

  const listedPage = pages?.find(page => page.id === pageId);
  if (document instanceof IndigoError)
    throw listedPage && document.reason === 'serverError' ? document : new IndigoError('pageNotFound');
  if (listedPage)
    return { pageName: listedPage.name, pages };
  if (isEmptyDocument(document))
    throw new IndigoError('pageNotFound');

  const title = getDocumentTitle(document);
  return { pageName: title && redactSecret(title, access.secret), pages };
}
