import path from 'node:path';
import process from 'node:process';

/** The directory that the static build is written to and served from. */
export function getPreviewDirectory(): string {
  return path.resolve(process.env.PREVIEW_DIRECTORY ?? path.join(__dirname, 'dist'));
}
