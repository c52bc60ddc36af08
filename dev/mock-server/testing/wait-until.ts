import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 5;

export async function waitUntil(condition: () => boolean): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!condition()) {
    if (Date.now() > deadline) {
      throw new Error(`The condition was still false after ${TIMEOUT_MS} ms: ${String(condition)}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
