import type { Rectangle } from '@/lib/page-bridge/geometry';

const GEOMETRY_KEY_PATTERN = /^(\d+):(-?\d+),(-?\d+),(\d+)x(\d+)$/;

/** Parses the key that the page script gives an element without an `id`, such as `101:40,120,200x96`. */
export function parseGeometryKey(elementId: string): (Rectangle & { pageId: number }) | null {
  const match = GEOMETRY_KEY_PATTERN.exec(elementId);
  return match && { pageId: Number(match[1]), x: Number(match[2]), y: Number(match[3]), width: Number(match[4]), height: Number(match[5]) };
}

/** Accepts an ID as it is copied from markup or CSS (`id="btnLight"`, `#btnLight`), and a geometry key with spaces. */
export function normalizeElementId(text: string): string {
  const compactText = text.replace(/\s/g, '').replace(/[×X]/, 'x');
  if (GEOMETRY_KEY_PATTERN.test(compactText))
    return compactText;
  return text.trim().replace(/^(?:id\s*=\s*|#)/i, '').replace(/^["'“‘](.*)["'”’]$/, '$1').trim();
}
