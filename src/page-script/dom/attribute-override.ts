/** The original value is kept in an attribute, so that it survives a page that copies its own markup. */
function getBackupName(name: string): string {
  return `data-sconce-original-${name}`;
}

export function isAttributeOverridden(element: Element, name: string): boolean {
  return element.hasAttribute(getBackupName(name));
}

export function overrideAttribute(element: Element, name: string, value: string): void {
  if (!isAttributeOverridden(element, name))
    element.setAttribute(getBackupName(name), element.getAttribute(name) ?? '');
  element.setAttribute(name, value);
}

/** Removes the attribute if its original value was missing or empty. */
export function restoreAttribute(element: Element, name: string): void {
  const originalValue = element.getAttribute(getBackupName(name));
  element.removeAttribute(getBackupName(name));
  if (originalValue)
    element.setAttribute(name, originalValue);
  else
    element.removeAttribute(name);
}
