import { decodePercentEscapes } from './decode-percent-escapes';

/** Whether `text` holds `secret` in any letter case, plain or URL-encoded. */
export function containsSecret(text: string, secret: string): boolean {
  const normalizeText = (value: string) => decodePercentEscapes(value).replaceAll('+', ' ').toLowerCase();
  return text.includes(secret) || normalizeText(text).includes(normalizeText(secret));
}
