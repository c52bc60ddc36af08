import { adoptStyleSheet } from '../dom/style-sheet';

/** Makes the document black and untouchable, and stops loading it. */
export function hideDocument(): void {
  adoptStyleSheet('html{background:#000!important;pointer-events:none!important}html>*{display:none!important}');
  window.stop();
}
