import type { PageImage } from '../pages/page-types';
import type { Bitmap } from './raster';
import type { Shape } from './shapes';
import { encodeApng, encodeGif } from './encode-animation';
import { createBitmap, rasterizeShapes } from './raster';
import { createEllipse, createPolygon, rotateShape } from './shapes';
import { COLORS } from './svg';

/** Twice the displayed size, for high-density screens. */
const ICON_SIZE = 96;
const CENTER = ICON_SIZE / 2;
const FRAME_COUNT = 8;
const FRAME_DURATION_MS = 100;

/** `drawFrame` receives the position in the loop, from 0 up to 1. */
function renderFrames(drawFrame: (progress: number) => Shape[]): Bitmap[] {
  const background = createBitmap({ width: ICON_SIZE, height: ICON_SIZE }, COLORS.card);
  return Array.from({ length: FRAME_COUNT }, (_, index) => rasterizeShapes(background, drawFrame(index / FRAME_COUNT)));
}

function drawFan(progress: number): Shape[] {
  const blade = rotateShape(createEllipse([CENTER + 3, CENTER - 18, 9, 14], COLORS.green), 0.4, [CENTER, CENTER - 18]);
  return [
    createEllipse([CENTER, CENTER, CENTER], COLORS.control),
    ...[0, 1, 2].map(index => rotateShape(blade, 2 * Math.PI * (index + progress) / 3, [CENTER, CENTER])),
    createEllipse([CENTER, CENTER, 9], COLORS.control),
    createEllipse([CENTER, CENTER, 5], COLORS.text),
  ];
}

function drawWasherDrum(progress: number): Shape[] {
  const radius = 26;
  const surface = Array.from({ length: 17 }, (_, index) => {
    const offset = index / 8 - 1;
    return [CENTER + radius * offset, CENTER + 6 * (1 - offset ** 2) * Math.sin(4 * offset + 2 * Math.PI * progress)];
  });
  const bottom = Array.from({ length: 17 }, (_, index) =>
    [CENTER + radius * Math.cos(Math.PI * index / 16), CENTER + radius * Math.sin(Math.PI * index / 16)]);
  return [
    createEllipse([CENTER, CENTER, CENTER], COLORS.control),
    createEllipse([CENTER, CENTER, 33], COLORS.text),
    createEllipse([CENTER, CENTER, 29], COLORS.control),
    createPolygon([...surface, ...bottom].flat(), COLORS.blue),
    rotateShape(createEllipse([CENTER, CENTER + 15, 3.5], COLORS.text), 2 * Math.PI * progress, [CENTER, CENTER]),
  ];
}

export const FAN_ANIMATION: PageImage = { name: 'Fan+on.png', render: () => encodeApng(renderFrames(drawFan), FRAME_DURATION_MS) };

export const WASHER_ANIMATION: PageImage = { name: 'Washer+on.gif', render: () => encodeGif(renderFrames(drawWasherDrum), FRAME_DURATION_MS) };
