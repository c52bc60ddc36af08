import { redactSecret } from '@/lib/indigo/redact-secret';
import { readCssRules } from '../dom/css-rules';
import { replaceCssUrls } from '../dom/css-urls';
import { isRenderable } from '../dom/elements';
import { createBlankImageUrl } from '../dom/images';
import { resolveUrl } from '../urls';

/** None of these can hold a URL to load, a handler or a typed value. */
const ALLOWED_ATTRIBUTES = new Set([
  ...'id class lang dir alt hidden open type width height align valign bgcolor color face size text border colspan rowspan'.split(' '),
  ...'viewBox d points x y x1 y1 x2 y2 cx cy r rx ry fill stroke stroke-width opacity transform font-size text-anchor'.split(' '),
]);
const EMBED_SELECTOR = 'iframe,frame,object,embed,video,audio,canvas';
const XHTML_NAMESPACE = 'http://www.w3.org/1999/xhtml';

export type CopyOptions = {
  secret: string | undefined;
  isExcluded: (image: HTMLImageElement) => boolean;
  /** Returns the CSS value that stands for the image at the absolute `url`. */
  getImageValue: (url: string) => string;
};

/** Replaces the URLs in `css`, which can hold the secret, and escapes `<`, which could end a `<style>`. */
export function copyCss(css: string, baseUrl: string, { secret, getImageValue }: CopyOptions): string {
  const cssWithoutUrls = replaceCssUrls(css, url => getImageValue(resolveUrl(url, baseUrl)?.href ?? ''));
  return redactSecret(cssWithoutUrls, secret).replace(/</g, '\\3c ');
}

export function copyStyleSheet(styleSheet: CSSStyleSheet | null, options: CopyOptions): string {
  const css = readCssRules(styleSheet)
    .filter(rule => !(rule instanceof CSSFontFaceRule))
    .map(rule => rule instanceof CSSImportRule
      ? copyStyleSheet(rule.styleSheet, options)
      : copyCss(rule.cssText, styleSheet?.href ?? document.baseURI, options))
    .join('\n');
  return styleSheet?.media.mediaText ? `@media ${styleSheet.media.mediaText}{${css}}` : css;
}

function getStyleText(element: Element, options: CopyOptions): string {
  const hasStyle = element instanceof HTMLElement || element instanceof SVGElement;
  const declarations = [hasStyle ? copyCss(element.style.cssText, document.baseURI, options) : ''];
  if (element instanceof HTMLImageElement || element.matches(EMBED_SELECTOR)) {
    const { width, height, display, position, left, top } = getComputedStyle(element);
    declarations.push(`width:${width};height:${height};position:${position};left:${left};top:${top};display:${display === 'inline' ? 'inline-block' : display};`);
  }
  if (element instanceof HTMLImageElement && element.src && !options.isExcluded(element))
    declarations.push(`content:${options.getImageValue(element.src)};`);
  if (element.hasAttribute('background'))
    declarations.push(copyCss(`background-image:${getComputedStyle(element).backgroundImage};`, document.baseURI, options));
  return declarations.join('');
}

/** Copies `element` into `targetDocument` through the attribute allowlist. An embed becomes an empty box. */
export function copyElement(element: Element, targetDocument: Document, options: CopyOptions): Element {
  const isEmbed = element.matches(EMBED_SELECTOR);
  const copy = targetDocument.createElementNS(element.namespaceURI ?? XHTML_NAMESPACE, isEmbed ? 'span' : element.localName);
  for (const { name, value } of element.attributes) {
    if (ALLOWED_ATTRIBUTES.has(name))
      copy.setAttribute(name, redactSecret(value, options.secret));
  }
  const styleText = getStyleText(element, options);
  if (styleText)
    copy.setAttribute('style', styleText);
  if (element instanceof HTMLImageElement)
    copy.setAttribute('src', createBlankImageUrl(1, 1));

  for (const child of isEmbed ? [] : element.childNodes) {
    if (child instanceof Text)
      copy.append(redactSecret(child.data, options.secret));
    else if (child instanceof Element && isRenderable(child))
      copy.append(copyElement(child, targetDocument, options));
  }
  return copy;
}
