import type { Size } from '@/lib/page-bridge/geometry';
import { clamp } from '@/lib/clamp';

const KEY_SIZE = { min: 44, max: 76 };
const ROW_COUNT = 4;
const ROW_GAP_RATIO = 0.2;
const COLUMN_GAP_RATIO = 0.3;
/** An area of less height puts the keypad beside the heading, if it is wide enough. */
const MIN_STACKED_HEIGHT = 600;
const MIN_SIDE_BY_SIDE_WIDTH = 480;

export type KeypadLayout = { isSideBySide: boolean; keySize: number; rowGap: number; columnGap: number };

/** Returns the arrangement with the largest keys that fit `area`, together with `contentHeight` of heading, dots and footer. */
export function computeKeypadLayout(area: Size, contentHeight: number): KeypadLayout {
  const isSideBySide = area.height < MIN_STACKED_HEIGHT && area.width >= MIN_SIDE_BY_SIDE_WIDTH;
  const keypadHeight = area.height - (isSideBySide ? 0 : contentHeight);
  const keySize = clamp(Math.floor(keypadHeight / (ROW_COUNT + (ROW_COUNT - 1) * ROW_GAP_RATIO)), KEY_SIZE.min, KEY_SIZE.max);
  return { isSideBySide, keySize, rowGap: Math.floor(keySize * ROW_GAP_RATIO), columnGap: Math.floor(keySize * COLUMN_GAP_RATIO) };
}
