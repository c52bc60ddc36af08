import { parseHost } from './parse-host';
import { trimInput } from './trim-input';

/** The parts that an address states. They are not validated. */
type AddressParts = {
  host: string;
  port?: string;
  useHttps?: boolean;
  pageId?: string;
  secret?: string;
};

const REFLECTOR_SUFFIX = '.indigodomo.net';
/** Also matches text before the scheme, an unknown scheme, and a scheme with a mistyped separator. */
const SCHEME_PATTERN = /^[^?#]*?(?:(https?|wss?)(?::\/|\/\/)|:\/\/)\/*/i;
const ENCLOSING_PUNCTUATION_PATTERN = /^[<"'“‘](.*)[>"'”’]$/s;

export function isReflectorHost(host: string): boolean {
  return host.endsWith(REFLECTOR_SUFFIX);
}

function splitAuthority(authority: string): { host: string; port?: string } {
  const hostAndPort = authority.slice(authority.lastIndexOf('@') + 1);
  // An IPv6 address has a port only when it is in brackets.
  const [, host = hostAndPort, port] = /^(\[.*\]|[^:]*):\s*(\d*)$/.exec(hostAndPort) ?? [];
  return { host: parseHost(host) ?? host, port: port || undefined };
}

function getImpliedPort(useHttps: boolean | undefined, hasPath: boolean): string | undefined {
  if (useHttps)
    return '443';
  // A bare "http://host" is usually typed by hand, with Indigo's port left to the Port field.
  return useHttps === false && hasPath ? '80' : undefined;
}

/** Splits anything from a bare host to a control page URL. `host` never keeps a query or a password, even when it is invalid. */
export function splitAddress(text: string): AddressParts {
  const address = trimInput(text).replace(ENCLOSING_PUNCTUATION_PATTERN, '$1');
  const [prefix = '', scheme] = SCHEME_PATTERN.exec(address) ?? [];
  const [, authority = '', path = '', query = ''] = /^([^/?#]*)(\/[^?#]*)?(?:\?([^#]*))?/.exec(address.slice(prefix.length)) ?? [];
  const { host, port } = splitAuthority(authority.replace(/&?api-key=.*/is, ''));
  const parameters = new URLSearchParams(query);
  const useHttps = isReflectorHost(host) || (scheme === undefined ? undefined : /^(?:https|wss)$/i.test(scheme));

  return {
    host,
    port: port ?? getImpliedPort(useHttps, path.length > 1),
    useHttps,
    pageId: parameters.get('id') || undefined,
    secret: parameters.get('api-key') || undefined,
  };
}
