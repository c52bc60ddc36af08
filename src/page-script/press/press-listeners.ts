import { addNativeListener } from '../dom/window-listeners';

const PRESS_EVENT_TYPES = ['click', 'mousedown', 'mouseup', 'pointerdown', 'pointerup', 'touchstart', 'touchend'];

const targetsWithListener = new WeakSet<EventTarget>();
let wasInstalledLate = false;

/** Wraps `addEventListener`, since the DOM has no way to ask for an element's listeners. */
export function recordPressListeners(): void {
  wasInstalledLate = document.scripts.length > 0 && document.body !== null;
  EventTarget.prototype.addEventListener = function (this: EventTarget | undefined, type, ...listenerArguments) {
    // A bare `addEventListener(…)` call has no receiver.
    const target = this ?? window;
    if (PRESS_EVENT_TYPES.includes(type))
      targetsWithListener.add(target);
    addNativeListener.call(target, type, ...listenerArguments);
  };
}

export function hasPressHandler(target: EventTarget): boolean {
  return targetsWithListener.has(target)
    || PRESS_EVENT_TYPES.some(type => Reflect.get(target, `on${type}`) || (target instanceof Element && target.hasAttribute(`on${type}`)));
}

/** Whether elements may react to a press through a delegated listener, or one added before the script was injected. */
export function mayHaveUnknownHandlers(): boolean {
  return wasInstalledLate || [window, document, document.body].some(hasPressHandler);
}
