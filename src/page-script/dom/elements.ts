const UNRENDERED_SELECTOR = 'script,style,link,meta,base,title,noscript,template';

export function isRenderable(element: Element): boolean {
  return !element.matches(UNRENDERED_SELECTOR);
}

export function getPageElements(): Element[] {
  return [...document.querySelectorAll('body *')].filter(isRenderable);
}

/** Returns `element` and its ancestors below `body`, innermost first. Returns none for an element outside `body`. */
export function getAncestry(element: Element | null): Element[] {
  const ancestry: Element[] = [];
  for (let current = element; current?.matches('body *'); current = current.parentElement)
    ancestry.push(current);
  return ancestry;
}

export function isOutOfFlow(element: Element): boolean {
  return ['absolute', 'fixed'].includes(getComputedStyle(element).position);
}

export function hasBackgroundImage(element: Element): boolean {
  return getComputedStyle(element).backgroundImage !== 'none';
}

export function hasBackgroundColor(element: Element): boolean {
  return getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
}
