import { adoptStyleSheet } from '../dom/style-sheet';

/** Makes the document black and untouchable until the app discards the view. */
export function hideDocument(): void {
  adoptStyleSheet(`
    html>*{display:none!important}
    html::after{content:"";position:fixed;left:0;top:0;right:0;bottom:0;background:#000}`);
}
