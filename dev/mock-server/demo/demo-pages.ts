import type { ControlPage } from '../pages/page-types';
import { LINKS_PAGE } from './links-page';
import { CAMERAS_PAGE, ENERGY_PAGE, FRONT_DOOR_PAGE, GARAGE_PAGE, HALLWAY_PAGE, LIVING_ROOM_PAGE, PHONE_PAGE } from './room-pages';

export const DEMO_PAGES: ControlPage[] = [
  HALLWAY_PAGE,
  LIVING_ROOM_PAGE,
  GARAGE_PAGE,
  FRONT_DOOR_PAGE,
  ENERGY_PAGE,
  PHONE_PAGE,
  CAMERAS_PAGE,
  LINKS_PAGE,
];

export function getDemoPage(pageId: number): ControlPage {
  const page = DEMO_PAGES.find(({ id }) => id === pageId);
  if (!page) {
    throw new Error(`The demo has no page with id ${pageId}`);
  }
  return page;
}
