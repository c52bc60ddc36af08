import type { ControlPage, PageElement } from './pages/page-types';
import type { VariableInput } from './state/variable-store';
import { FAN_ANIMATION } from './artwork/animated-icons';
import { createSolidPng } from './artwork/raster';
import { COLORS } from './artwork/svg';
import { DEVICE_IDS } from './demo-ids';
import { TABLET_SIZE } from './demo/page-layout';

const FIRST_VARIABLE_ID = 1_500_000_001;
const FIRST_PAGE_ID = 1_600_000_001;
const ROOMS = ['Attic', 'Basement', 'Bedroom', 'Garden', 'Kitchen', 'Laundry', 'Office', 'Terrace'];
const TILE_COLORS = [COLORS.amber, COLORS.green, COLORS.blue, COLORS.violet, COLORS.coral];

function getNumberedName(index: number): string {
  return `${ROOMS[index % ROOMS.length]} ${index + 1}`;
}

function createTitle(text: string): PageElement {
  return { kind: 'text', name: 'Title', text, rect: { x: 28, y: 24, width: 600, height: 44 }, style: { size: 34, weight: 700 } };
}

/** IDs count up from 1500000001. The names are `attic_1`, `basement_2` and so on. */
export function generateVariables(count: number): VariableInput[] {
  return Array.from({ length: count }, (_, index) =>
    ({ id: FIRST_VARIABLE_ID + index, name: getNumberedName(index).toLowerCase().replace(' ', '_'), value: String(index % 100) }));
}

/** IDs count up from 1600000001. The names are `Attic 1`, `Basement 2` and so on. */
export function generatePages(count: number): ControlPage[] {
  return Array.from({ length: count }, (_, index) =>
    ({ id: FIRST_PAGE_ID + index, name: getNumberedName(index), ...TABLET_SIZE, elements: [createTitle(getNumberedName(index))] }));
}

type BenchmarkPageOptions = { id: number; elementCount: number; isAnimated?: boolean; backgroundColor?: string };

/**
 * A grid of `elementCount` buttons named `Tile 1`, `Tile 2` and so on, each with its own cacheable image.
 * With `isAnimated`, the first image is an animated PNG.
 */
export function createBenchmarkPage({ id, elementCount, isAnimated = false, backgroundColor }: BenchmarkPageOptions): ControlPage {
  const gap = 8;
  const columnCount = Math.ceil(Math.sqrt(elementCount * TABLET_SIZE.width / TABLET_SIZE.height));
  const columnWidth = Math.floor((TABLET_SIZE.width - gap) / columnCount);
  const rowHeight = Math.floor((TABLET_SIZE.height - gap) / Math.ceil(elementCount / columnCount));
  const size = { width: columnWidth - gap, height: rowHeight - gap };
  const elements = Array.from({ length: elementCount }, (_, index): PageElement => {
    const color = TILE_COLORS[(id + index) % TILE_COLORS.length]!;
    const staticImage = { name: `Benchmark ${id} tile ${index + 1}.png`, render: () => createSolidPng(color, size) };
    return {
      kind: 'image',
      name: `Tile ${index + 1}`,
      rect: { x: gap + index % columnCount * columnWidth, y: gap + Math.floor(index / columnCount) * rowHeight, ...size },
      image: isAnimated && index === 0 ? FAN_ANIMATION : staticImage,
      serverActions: [{ kind: 'toggle', deviceId: DEVICE_IDS.tableLamp }],
    };
  });
  return { id, name: `Benchmark ${id}`, ...TABLET_SIZE, backgroundColor, elements };
}
