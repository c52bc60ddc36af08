/** A byte order mark (as a character or as Latin-1 bytes), white space, comments and the doctype. */
const PROLOGUE_PATTERN = /^(?:\u00EF\u00BB\u00BF|\s|<!--[\s\S]*?-->|<\?xml[^>]*>|<!doctype[^>]*>)*/i;

/** Returns whether `html`, the start of a document, extends past the prologue. */
export function hasCompletePrologue(html: string): boolean {
  return /^(?:<[a-z]|[^<\u00EF])/i.test(html.replace(PROLOGUE_PATTERN, ''));
}

/** Inserts `scriptElement` before the document's own scripts, and after the doctype, which keeps standards mode. */
export function insertBridge(html: string, scriptElement: string): string {
  return html.replace(PROLOGUE_PATTERN, prologue => prologue + scriptElement);
}
