import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

// Hermes cannot serialize a function to source, so the page script is bundled into a module that exports a string.
const sourceDirectory = path.join(__dirname, '../src/page-script');
const outputDirectory = path.join(sourceDirectory, 'generated');

const { outputFiles } = buildSync({
  entryPoints: [path.join(sourceDirectory, 'index.ts')],
  bundle: true,
  minify: true,
  write: false,
  format: 'iife',
  globalName: 'SconcePageScript',
  target: ['safari16', 'chrome80'],
});
const source = outputFiles.map(file => file.text).join('');

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  path.join(outputDirectory, 'page-script-source.ts'),
  `export const PAGE_SCRIPT_SOURCE: string = ${JSON.stringify(source)};\n`,
);
