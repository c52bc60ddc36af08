import type { Page } from '@playwright/test';

/** Runs in the browser. */
function ignoreLongTimers(minDelayMs: number): void {
  const startTimer = window.setTimeout.bind(window);
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs = 0, ...parameters: unknown[]) => delayMs >= minDelayMs ? 0 : startTimer(handler, delayMs, ...parameters),
  });
}

/** Holds a transient state: from now on, a new timer of `minDelayMs` or more never fires. */
export async function disableTimers(page: Page, minDelayMs: number): Promise<void> {
  await page.evaluate(ignoreLongTimers, minDelayMs);
}

/** The same as `disableTimers`, from the start of each later launch. */
export async function disableTimersAtLaunch(page: Page, minDelayMs: number): Promise<void> {
  await page.addInitScript(ignoreLongTimers, minDelayMs);
}
