import { useCSSVariable } from 'uniwind';

/** Returns the colour token `--color-<name>` of global.css, for props that take no class name. */
export function useThemeColor(name: string): string {
  return String(useCSSVariable(`--color-${name}`));
}
