import path from 'node:path';
import { buildSync } from 'esbuild';

const sourceByEntryPath = new Map<string, string>();

/** Bundles a script that Metro does not serve, once per process. `entryPath` is absolute or relative to dev/preview. */
export function bundleBrowserScript(entryPath: string): string {
  const source = sourceByEntryPath.get(entryPath) ?? buildSync({
    entryPoints: [path.resolve(__dirname, '..', entryPath)],
    bundle: true,
    minify: true,
    write: false,
    jsx: 'automatic',
  }).outputFiles.map(file => file.text).join('');
  sourceByEntryPath.set(entryPath, source);
  return source;
}

export function getBridgeSource(): string {
  return bundleBrowserScript('web-view/frame-bridge.ts');
}
