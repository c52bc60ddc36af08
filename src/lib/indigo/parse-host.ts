import { parseUrl } from '@/lib/parse-url';
import { trimInput } from './trim-input';

const MAX_HOST_NAME_LENGTH = 253;
const HOST_NAME_PATTERN = /^[\w-]{1,63}(?:\.[\w-]{1,63})*$/;
/** The URL standard reads a host whose last label is a number as an IPv4 address. */
const NUMERIC_LAST_LABEL_PATTERN = /(?:^|\.)(?:\d+|0x[\da-f]*)$/;

// `URL` is not used here: it reads "020" as octal, and completes "192.168.1" to another address.
function parseIpv4Address(text: string): string | null {
  const octets = text.split('.');
  const isValid = octets.length === 4 && octets.every(octet => /^\d{1,3}$/.test(octet) && Number(octet) <= 255);
  return isValid ? octets.map(Number).join('.') : null;
}

function parseIpv6Address(text: string): string | null {
  if (!/^[\da-f:.]+$/.test(text))
    return null;
  return parseUrl(`http://[${text}]`)?.hostname.slice(1, -1) ?? null;
}

/**
 * Returns the host as `URL` serializes it, without IPv6 brackets, or null when `text` is not a host.
 * Names must be ASCII, because Expo's `URL` has no Punycode.
 */
export function parseHost(text: string): string | null {
  const host = trimInput(text).toLowerCase().replace(/\.$/, '');
  if (host.includes(':'))
    return parseIpv6Address(host.replace(/^\[(.*)\]$/, '$1'));
  if (NUMERIC_LAST_LABEL_PATTERN.test(host))
    return parseIpv4Address(host);
  return host.length <= MAX_HOST_NAME_LENGTH && HOST_NAME_PATTERN.test(host) ? host : null;
}
