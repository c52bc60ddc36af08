/** Parses a whole number of points as people type it, such as "1,024", "1024 px" or "−20". Returns null for other text or outside `range`. */
export function parseLength(text: string, range: { min: number; max: number }): number | null {
  const normalizedText = text
    .replace(/\s/g, '')
    .replace(/^[−–—]/, '-')
    .replace(/p[xt]$/i, '')
    .replace(/(\d)[,.](\d{3})$/, '$1$2');
  if (!/^[+-]?\d+$/.test(normalizedText))
    return null;
  const value = Number(normalizedText);
  return value >= range.min && value <= range.max ? value : null;
}
