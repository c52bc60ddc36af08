import { observeMutations } from './mutations';

/** Unlike the wrapper that control detection installs, it does not record the listener as the page's. */
export const addNativeListener = EventTarget.prototype.addEventListener;

/** Adds a capture listener, which runs before the page's own. */
export function addWindowListener<Type extends keyof WindowEventMap>(type: Type, listener: (event: WindowEventMap[Type]) => void): void {
  const addListener = () => addNativeListener.call(window, type, listener as EventListener, true);
  addListener();
  // document.open() removes every listener. Adding one that is still registered has no effect.
  observeMutations((records) => {
    if (records.some(record => record.target === document))
      addListener();
  });
}

/** Calls `listener` after the page's last listener for `event`, even if that one stops propagation. Call it while capturing. */
export function runAfterPageListeners(event: Event, listener: () => void): void {
  const path = event.composedPath();
  const runIfLast = (currentEvent: Event) => {
    const isEndOfPath = event.eventPhase !== Event.CAPTURING_PHASE && event.currentTarget === (event.bubbles ? window : event.target);
    if (currentEvent === event && (event.cancelBubble || isEndOfPath))
      listener();
  };
  const stopImmediatePropagation = event.stopImmediatePropagation.bind(event);
  event.stopImmediatePropagation = () => {
    stopImmediatePropagation();
    // For a user's event, microtasks run when the current listener returns, and so before the default action.
    queueMicrotask(listener);
  };
  for (const isCapture of [true, false]) {
    path.forEach(target => addNativeListener.call(target, event.type, runIfLast, isCapture));
    setTimeout(() => path.forEach(target => target.removeEventListener(event.type, runIfLast, isCapture)));
  }
}
