/** Returns whether the edit from `previousText` to `text` inserted more than one character, which a keystroke does not. */
export function isPastedText(previousText: string, text: string): boolean {
  const maxKeptLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxKeptLength && previousText[prefixLength] === text[prefixLength])
    prefixLength++;
  let suffixLength = 0;
  while (prefixLength + suffixLength < maxKeptLength && previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength))
    suffixLength++;
  return text.length - prefixLength - suffixLength > 1;
}
