import type { Size } from '../pages/page-types';
import type { Shape } from './shapes';
import { Buffer } from 'node:buffer';
import { PNG } from 'pngjs';

/** Opaque RGBA pixels. */
export type Bitmap = Size & { data: Buffer };

/** Scanlines sampled in each pixel row, for anti-aliasing. */
const SAMPLE_COUNT = 4;

function parseColor(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')];
}

/** `color` is `#rrggbb`. */
export function createBitmap({ width, height }: Size, color: string): Bitmap {
  return { width, height, data: Buffer.alloc(width * height * 4, Buffer.from([...parseColor(color), 255])) };
}

/** Returns the x of each edge that crosses the scanline at `y`, in ascending order. */
function findCrossings(points: Shape['points'], y: number): number[] {
  return points.flatMap(([startX, startY], index) => {
    const [endX, endY] = points[(index + 1) % points.length]!;
    return (startY <= y) === (endY <= y) ? [] : [startX + (y - startY) / (endY - startY) * (endX - startX)];
  }).sort((left, right) => left - right);
}

function computeRowCoverage(points: Shape['points'], row: number, width: number): Float32Array {
  const { floor, max, min } = Math;
  const coverage = new Float32Array(width);
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    const crossings = findCrossings(points, row + (sample + 0.5) / SAMPLE_COUNT);
    for (let index = 0; index < crossings.length; index += 2) {
      const [start, end] = [max(0, crossings[index]!), min(width, crossings[index + 1]!)];
      for (let x = floor(start); x < end; x++) {
        coverage[x]! += (min(end, x + 1) - max(start, x)) / SAMPLE_COUNT;
      }
    }
  }
  return coverage;
}

function fillShape({ data, width, height }: Bitmap, { points, color, opacity = 1 }: Shape): void {
  const channels = parseColor(color);
  const rows = points.map(([, y]) => y);
  const endRow = Math.min(height, Math.max(...rows));
  for (let row = Math.max(0, Math.floor(Math.min(...rows))); row < endRow; row++) {
    computeRowCoverage(points, row, width).forEach((coverage, x) => {
      if (coverage === 0) {
        return;
      }
      for (let channel = 0; channel < 3; channel++) {
        const offset = (row * width + x) * 4 + channel;
        data[offset] = data[offset]! + (channels[channel]! - data[offset]!) * coverage * opacity + 0.5;
      }
    });
  }
}

/** Returns a copy of `background` with `shapes` drawn over it. */
export function rasterizeShapes(background: Bitmap, shapes: Shape[]): Bitmap {
  const bitmap = { ...background, data: Buffer.from(background.data) };
  shapes.forEach(shape => fillShape(bitmap, shape));
  return bitmap;
}

export function encodePng({ width, height, data }: Bitmap): Buffer {
  return PNG.sync.write(Object.assign(new PNG({ width, height }), { data }), { filterType: 0, deflateStrategy: 0 });
}

/** `color` is `#rrggbb`. */
export function createSolidPng(color: string, size: Size = { width: 8, height: 8 }): Buffer {
  return encodePng(createBitmap(size, color));
}
