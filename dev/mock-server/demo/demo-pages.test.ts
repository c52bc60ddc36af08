import { PAGE_IDS } from '../demo-ids';
import { getPageElement } from '../pages/get-page-element';
import { DEMO_PAGES, getDemoPage } from './demo-pages';

describe('the demo pages', () => {
  it.each(DEMO_PAGES.map(page => [page.name, page] as const))('give each element of %s a distinct name', (_name, { elements }) => {
    expect(new Set(elements.map(({ name }) => name)).size).toBe(elements.length);
  });

  it('have every client action on the links page', () => {
    const kinds = getDemoPage(PAGE_IDS.links).elements.flatMap(({ clientAction }) => clientAction?.kind ?? []);

    expect(new Set(kinds)).toEqual(new Set(['popup', 'advance', 'replace', 'back', 'pageList', 'externalUrl']));
  });

  it('report the design rectangle of an element', () => {
    expect(getPageElement(getDemoPage(PAGE_IDS.hallway), 'Ceiling light').rect).toEqual({ x: 28, y: 112, width: 230, height: 148 });
  });

  it('list the valid names when an element name is unknown', () => {
    expect(() => getPageElement(getDemoPage(PAGE_IDS.garage), 'Unknown')).toThrow('Garage door');
  });
});
