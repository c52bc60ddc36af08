import { trimInput } from './trim-input';

/** Returns the trimmed secret, or null when it is empty or not printable ASCII, which a header value must be. */
export function parseSecret(text: string): string | null {
  const secret = trimInput(text);
  return /^[\x20-\x7E]+$/.test(secret) ? secret : null;
}
