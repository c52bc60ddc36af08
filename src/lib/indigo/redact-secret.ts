export const SECRET_MASK = '••••';

/** Masks every `api-key` parameter in `text`, and `secret` itself in plain and URL-encoded form. */
export function redactSecret(text: string, secret: string | undefined): string {
  const redactedText = text.replace(/(api-key=)[^&#\s"']*/gi, `$1${SECRET_MASK}`);
  if (!secret)
    return redactedText;
  return redactedText.replaceAll(secret, SECRET_MASK).replaceAll(encodeURIComponent(secret), SECRET_MASK);
}
