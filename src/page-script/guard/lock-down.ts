import { adoptStyleSheet } from '../dom/style-sheet';
import { addWindowListener } from '../dom/window-listeners';

const LOCK_DOWN_CSS = `
html,body{overscroll-behavior:none!important;-webkit-text-size-adjust:100%!important}
html{touch-action:pan-x pan-y!important}
*{-webkit-touch-callout:none!important;-webkit-tap-highlight-color:transparent!important}
:not(input):not(textarea){-webkit-user-select:none!important;user-select:none!important}`;

function isFileInput(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement && target.type === 'file';
}

function rejectRequest(): Promise<never> {
  return Promise.reject(new DOMException('The kiosk does not allow this request.', 'NotAllowedError'));
}

/** Replaces only the methods that `owner` has, so that the page's feature detection stays correct. */
function replaceMethods(owner: object, names: string[], replacement: () => unknown): void {
  names.filter(name => name in owner).forEach(name => Object.assign(owner, { [name]: replacement }));
}

function disableFileInputs(): void {
  addWindowListener('click', event => isFileInput(event.target) && event.preventDefault());
  // The click of a detached input does not reach the window, and showPicker() dispatches none.
  for (const name of ['click', 'showPicker'] as const) {
    const nativeMethod = HTMLInputElement.prototype[name];
    HTMLInputElement.prototype[name] = function () {
      if (!isFileInput(this))
        nativeMethod.call(this);
    };
  }
}

/** Turns off everything that opens system UI above the page: dialogs, pickers, menus, selection and full screen. */
export function lockDownPage(): void {
  adoptStyleSheet(LOCK_DOWN_CSS);
  disableFileInputs();

  replaceMethods(window, ['alert', 'print', 'close'], () => undefined);
  replaceMethods(window, ['confirm'], () => false);
  replaceMethods(window, ['prompt'], () => null);
  replaceMethods(window, ['showOpenFilePicker', 'showSaveFilePicker', 'showDirectoryPicker'], rejectRequest);
  replaceMethods(navigator, ['share'], rejectRequest);
  replaceMethods(Element.prototype, ['requestFullscreen', 'webkitRequestFullscreen'], rejectRequest);

  addWindowListener('contextmenu', event => event.preventDefault());
  addWindowListener('dragstart', event => event.preventDefault());
  addWindowListener('beforeunload', event => event.stopImmediatePropagation());
}
