import type { Page } from '@playwright/test';
import type { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a built-in sound that was encoded with `lame -b 32 -m m`. */
export function readMp3Fixture(name: 'chime' | 'success'): Buffer {
  return readFileSync(path.join(__dirname, `../fixtures/${name}.mp3`));
}

/** Presses the button `buttonName` and picks `files`, which holds contents by file name. */
export async function pickSoundFiles(page: Page, files: Record<string, Buffer>, buttonName = 'Import sounds'): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByRole('button', { name: buttonName }).click()]);
  await chooser.setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'audio/mpeg' })));
}
