/** Trims `text` and removes the zero-width and direction marks that messaging apps add to copied text. */
export function trimInput(text: string): string {
  return text.replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g, '').trim();
}
