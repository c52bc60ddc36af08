export const MAX_Z_INDEX = 2147483647;

/** An adopted style sheet needs no document element, and outlives any change to the DOM. */
export function adoptStyleSheet(css = ''): CSSStyleSheet {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets = [...document.adoptedStyleSheets, styleSheet];
  return styleSheet;
}
