import type { ServerResponse } from 'node:http';
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.wav': 'audio/wav',
};

export function sendContent(response: ServerResponse, extension: string, content: string | Buffer): void {
  response.setHeader('Content-Type', CONTENT_TYPES[extension] ?? 'application/octet-stream');
  response.setHeader('Content-Length', Buffer.byteLength(content));
  response.end(content);
}

/** Answers 404 unless `urlPath` names a file inside `directory`. */
export async function serveFile(response: ServerResponse, directory: string, urlPath: string): Promise<void> {
  try {
    const filePath = path.join(directory, path.normalize(`/${decodeURIComponent(urlPath)}`));
    sendContent(response, path.extname(filePath), await readFile(filePath));
  }
  catch {
    response.writeHead(404).end();
  }
}
