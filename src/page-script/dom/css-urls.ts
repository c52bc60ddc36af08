// The CSS object model serializes every URL in double quotes.
const CSS_URL_PATTERN = /url\("((?:[^"\\]|\\.)*)"\)/g;

/** Replaces each `url("…")` in `css`, which must come from the CSS object model. */
export function replaceCssUrls(css: string, getReplacement: (url: string) => string): string {
  return css.replace(CSS_URL_PATTERN, (_match, url: string) => getReplacement(url.replace(/\\(["\\])/g, '$1')));
}

export function getBackgroundUrls(style: CSSStyleDeclaration): string[] {
  const urls: string[] = [];
  replaceCssUrls(style.backgroundImage, (url) => {
    urls.push(url);
    return '';
  });
  return urls;
}
