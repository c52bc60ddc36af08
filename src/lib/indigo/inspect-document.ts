const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: '\'', nbsp: ' ' };
const MAX_CODE_POINT = 0x10FFFF;

function decodeEntities(text: string): string {
  return text.replace(/&(?:(amp|lt|gt|quot|apos|nbsp)|#(\d+|x[\da-fA-F]+));/g, (entity, name: string | undefined, digits: string) => {
    if (name)
      return NAMED_ENTITIES[name] ?? entity;
    const codePoint = Number(`0${digits}`);
    return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
  });
}

/** Returns null when the document has no title or an empty one. */
export function getDocumentTitle(html: string): string | null {
  const title = /<title[^>]*>([^<]*)<\/title>/i.exec(html)?.[1] ?? '';
  return decodeEntities(title).replace(/\s+/g, ' ').trim() || null;
}

/** An empty document has nothing in its body, and no script that could add something. */
export function isEmptyDocument(html: string): boolean {
  return html.trim() === '' || (/<body[^>]*>\s*<\/body>/i.test(html) && !/<script/i.test(html));
}
