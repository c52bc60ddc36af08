import type { FixtureFile } from './injecting-proxy';
import type { Size } from '@/lib/page-bridge/geometry';
import { createSolidPng } from '../../../dev/mock-server';

export const RED = '#ff0000';
export const GREEN = '#00ff00';
/** The background of `TestView.openContent`. */
export const BLUE = '#0000ff';
export const BLACK = '#000000';

export const FRAME_SELECTOR = 'iframe[data-sconce-frame]';

/** Places an element of `TestView.openContent` at `BOX_ON_SCREEN`. */
export const BOX_STYLE = 'position:absolute;left:100px;top:100px;width:200px;height:100px';
export const BOX_ON_SCREEN = { x: 200, y: 200, width: 400, height: 200 };
export const BOX_CENTER = { x: 400, y: 300 };

/** Keeps the page from firing `load`. */
export const ENDLESS_IMAGE_FILE: FixtureFile = { body: '', isEndless: true, headers: { 'Content-Type': 'image/png' } };

export function createImageFile(color: string, size?: Size): FixtureFile {
  return { body: createSolidPng(color, size), headers: { 'Content-Type': 'image/png', 'Cache-Control': 'max-age=86400' } };
}
