/**
 * Matches one user-perceived character: a flag, or a code point with its combining marks, skin tone, tags and joined emoji.
 * Hermes has no Intl.Segmenter.
 */
const CHARACTER_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|[\s\S](?:[\p{M}\u{E0020}-\u{E007F}\p{Emoji_Modifier}]|\u200D\p{Extended_Pictographic}?)*/gu;

/** Returns the first `maxCharacterCount` user-perceived characters of `text`. */
export function truncateText(text: string, maxCharacterCount: number): string {
  if (text.length <= maxCharacterCount)
    return text;
  return (text.match(CHARACTER_PATTERN) ?? []).slice(0, maxCharacterCount).join('');
}
