import type { SocketEvent } from '../../src/stores/event-log';
import type { PreviewApp } from './preview-app';
import { expect } from '@playwright/test';

/** Returns the persisted event log, newest first. */
export async function getLoggedEvents(app: PreviewApp): Promise<SocketEvent[]> {
  const text = await app.page.evaluate(() => localStorage.getItem('storage:events'));
  return text ? JSON.parse(text).state.events : [];
}

/** Waits until the app has saved a snapshot of the visible page, and returns its HTML. */
export async function waitForSnapshot(app: PreviewApp): Promise<string> {
  const readHtml = () => app.page.evaluate(() => localStorage.getItem('storage:snapshot.html') ?? '');
  await expect.poll(readHtml, { message: 'The app saves a snapshot', timeout: 20_000 }).not.toBe('');
  return readHtml();
}
