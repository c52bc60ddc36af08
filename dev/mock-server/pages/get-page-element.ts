import type { ControlPage, PageElement } from './page-types';

export function getPageElement(page: ControlPage, elementName: string): PageElement {
  const element = page.elements.find(({ name }) => name === elementName);
  if (!element) {
    const names = page.elements.map(({ name }) => name).join(', ');
    throw new Error(`Page ${page.id} has no element with name "${elementName}". Its elements are: ${names}`);
  }
  return element;
}
