type MutationListener = (records: MutationRecord[]) => void;

const listeners = new Set<MutationListener>();
const observer = new MutationObserver(records => listeners.forEach(listener => listener(records)));

/** Calls `listener` in the microtask after each change to the page's elements. Returns the unsubscribe function. */
export function observeMutations(listener: MutationListener): () => void {
  if (listeners.size === 0) {
    observer.observe(document, {
      childList: true,
      subtree: true,
      attributeFilter: ['src', 'style', 'class', 'hidden', 'open'],
      attributeOldValue: true,
    });
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Calls `listener` `delayMs` after a change, once for all the changes in that period. */
export function observeMutationsThrottled(listener: () => void, delayMs: number): void {
  let isScheduled = false;
  observeMutations(() => {
    if (isScheduled)
      return;
    isScheduled = true;
    setTimeout(() => {
      isScheduled = false;
      listener();
    }, delayMs);
  });
}

/** Calls `listener` before the paint of each frame that follows a change. Returns the unsubscribe function. */
export function observeMutationsPerFrame(listener: () => void): () => void {
  let frameRequestId = 0;
  const unsubscribe = observeMutations(() => {
    cancelAnimationFrame(frameRequestId);
    frameRequestId = requestAnimationFrame(listener);
  });
  return () => {
    unsubscribe();
    cancelAnimationFrame(frameRequestId);
  };
}
