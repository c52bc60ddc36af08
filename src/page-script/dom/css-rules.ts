export function readCssRules(styleSheet: CSSStyleSheet | null): CSSRule[] {
  try {
    return styleSheet && !styleSheet.disabled ? [...styleSheet.cssRules] : [];
  }
  catch {
    // The rules of a style sheet from another origin are not readable.
    return [];
  }
}

function collectDeclarations(rule: CSSRule): CSSStyleDeclaration[] {
  if (rule instanceof CSSStyleRule)
    return [rule.style];
  if (rule instanceof CSSImportRule)
    return readCssRules(rule.styleSheet).flatMap(collectDeclarations);
  return rule instanceof CSSGroupingRule ? [...rule.cssRules].flatMap(collectDeclarations) : [];
}

/** Returns the declaration blocks of the page's style sheets and `style` attributes. */
export function getPageDeclarations(): CSSStyleDeclaration[] {
  return [
    ...[...document.styleSheets].flatMap(readCssRules).flatMap(collectDeclarations),
    ...[...document.querySelectorAll<HTMLElement>('[style]')].map(element => element.style),
  ];
}
