import type { Controller } from '@/stores/controller';
import type { Stores } from '@/stores/stores';
import { combineSubscriptions } from '@/lib/signal';

export type IdleReturn = Controller & { restartTimer: () => void };

/** Calls `onIdle` after each idle period on a live page. It repeats, so that a return that failed is attempted again. */
export function createIdleReturn({ settings, session }: Stores, onIdle: () => void): IdleReturn {
  let timer: ReturnType<typeof setInterval> | undefined;

  function restartTimer(): void {
    clearInterval(timer);
    const { idleReturnSeconds } = settings.getState().pages;
    const { isOverlayOpen, visiblePage } = session.getState();
    if (idleReturnSeconds !== null && !isOverlayOpen && visiblePage)
      timer = setInterval(onIdle, idleReturnSeconds * 1000);
  }

  return {
    restartTimer,
    start: () => combineSubscriptions([
      settings.subscribe(({ pages }) => pages.idleReturnSeconds, restartTimer, { fireImmediately: true }),
      session.subscribe(({ lastTouchAt }) => lastTouchAt, restartTimer),
      session.subscribe(({ isOverlayOpen }) => isOverlayOpen, restartTimer),
      session.subscribe(({ visiblePage }) => visiblePage?.pageId, restartTimer),
      () => clearInterval(timer),
    ]),
  };
}
