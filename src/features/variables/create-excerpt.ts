import { redactSecret } from '@/lib/indigo/redact-secret';
import { truncateText } from './truncate-text';

const MAX_EXCERPT_LENGTH = 100;
/** Bounds the work on a very long value, and the size of one character that has thousands of combining marks. */
const MAX_CODE_UNIT_COUNT = 1000;

/** Returns the form of a server's text that may be stored or shown: short, on one line, and without `secret`. */
export function createExcerpt(text: string, secret: string | undefined): string {
  const line = redactSecret(text, secret).trim().slice(0, MAX_CODE_UNIT_COUNT).replace(/\s+/g, ' ');
  const excerpt = truncateText(line, MAX_EXCERPT_LENGTH);
  return excerpt === line ? excerpt : `${excerpt}…`;
}
