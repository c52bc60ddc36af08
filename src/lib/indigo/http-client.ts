import type { FailureReason } from './indigo-error';
import type { ServerAccess } from './server-access';
import type { IndigoVariable } from './variable-feed';
import type { DeviceServices } from '@/platform/platform-services';
import { getErrorMessage } from '@/lib/get-error-message';
import { parseJson } from '@/lib/parse-json';
import { isCertificateError } from './certificate-error';
import { getFailureReason, IndigoError } from './indigo-error';
import { getAuthorizationHeaders, getVariablesUrl } from './indigo-urls';
import { variableListSchema } from './wire-schemas';

export const REQUEST_TIMEOUT_MS = 10_000;

type HttpPlatform = Pick<DeviceServices, 'fetch'>;

function getStatusReason(status: number): FailureReason {
  if (status === 401 || status === 403)
    return 'authRefused';
  if (status >= 500)
    return 'serverError';
  // The Fetch standard reports a redirect that was not followed as status 0.
  return status < 400 ? 'redirected' : 'unexpectedReply';
}

/** Resolves with the body of a 2xx reply, and rejects with an `IndigoError` otherwise. */
export async function fetchText(platform: HttpPlatform, access: ServerAccess, { url, signal }: { url: string; signal?: AbortSignal }): Promise<string> {
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);

  try {
    const response = await platform.fetch(url, {
      headers: { ...getAuthorizationHeaders(access), 'Cache-Control': 'no-cache' },
      signal: abortController.signal,
      credentials: 'omit',
      // Following a redirect could take the secret to another host.
      redirect: 'manual',
    });
    if (response.status < 200 || response.status >= 300)
      throw new IndigoError(getStatusReason(response.status), response.status);
    const body = await response.text();
    // On Android an aborted body can resolve truncated.
    if (abortController.signal.aborted)
      throw new IndigoError('unreachable');
    return body;
  }
  catch (error) {
    if (error instanceof IndigoError)
      throw error;
    throw new IndigoError(isCertificateError(getErrorMessage(error)) ? 'untrustedCertificate' : 'unreachable');
  }
  finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Rejects with an `IndigoError`. */
export async function fetchVariables(platform: HttpPlatform, access: ServerAccess, signal?: AbortSignal): Promise<IndigoVariable[]> {
  const body = await fetchText(platform, access, { url: getVariablesUrl(access), signal });
  const variables = variableListSchema.safeParse(parseJson(body)).data;
  if (!variables)
    throw new IndigoError('unexpectedReply');
  return variables;
}

/** Never rejects. Only a valid reply from Indigo's API counts as `accepted`, and only `authRefused` means a wrong secret. */
export function checkSecret(platform: HttpPlatform, access: ServerAccess, signal?: AbortSignal): Promise<'accepted' | FailureReason> {
  return fetchVariables(platform, access, signal).then(() => 'accepted' as const, getFailureReason);
}
