import type { ControlPage, PageImage } from './page-types';
import { createSvg } from '../artwork/svg';

export function getBackgroundColor(page: ControlPage): string {
  return page.backgroundColor ?? '#0c0f14';
}

/** Every page has one, because `pageSize: 'backgroundImage'` states the size nowhere else. */
export function getBackgroundImage(page: ControlPage): PageImage {
  return page.backgroundImage ?? {
    name: `Background ${page.id} ${page.width}x${page.height}.svg`,
    render: () => createSvg(page, `<rect width="100%" height="100%" fill="${getBackgroundColor(page)}"/>`),
  };
}
