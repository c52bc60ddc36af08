import type { PageTransform } from './page-transform';

/** Without the scale limits, an element far outside the page widens the viewport. */
export const VIEWPORT_CONTENT = 'width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover';

/** Returns a declaration list that overrides the page's own styles. */
export function formatImportantDeclarations(declarations: Record<string, string | number>): string {
  return Object.entries(declarations).map(([property, value]) => `${property}:${value}!important`).join(';');
}

/**
 * Returns the style sheet that draws `body` at `transform` on black. `html::before` stands in for the canvas beneath a
 * transparent `body`. The size is set through its limits, so that the page's own `width` and `height` stay detectable.
 */
export function createTransformCss({ x, y, scale, designSize }: PageTransform): string {
  const page = formatImportantDeclarations({
    'position': 'fixed',
    'left': 0,
    'top': 0,
    'margin': 0,
    'box-sizing': 'border-box',
    'min-width': `${designSize.width}px`,
    'max-width': `${designSize.width}px`,
    'min-height': `${designSize.height}px`,
    'max-height': `${designSize.height}px`,
    'transform-origin': '0 0',
    'transform': `translate(${x}px,${y}px) scale(${scale})`,
  });
  // WebKit fills the view with the colour of `body` whatever the root's is, so `html::after` covers it.
  // The inset keeps a white canvas from showing through the page's antialiased edge.
  return `html{overflow:hidden!important}
html::after{content:"";position:fixed;left:0;top:0;right:0;bottom:0;z-index:-2;background:#000}
body,html::before{${page};overflow:hidden!important;overflow:clip!important}
html::before{content:"";z-index:-1;clip-path:inset(${1 / scale}px)}`;
}

/** Scales the `html` of a `snapshot` message like the live page. A snapshot runs no script that could do so. */
export function applySnapshotTransform(html: string, transform: PageTransform): string {
  return html.replace('</head>', `<style>${createTransformCss(transform)}</style></head>`);
}
