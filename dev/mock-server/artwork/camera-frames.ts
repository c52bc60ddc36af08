import type { Buffer } from 'node:buffer';
import type { CameraName } from '../pages/page-types';
import { CAMERA_SCENES, SCENE_SIZE } from './camera-scenes';
import { createBitmap, encodePng, rasterizeShapes } from './raster';
import { drawShapes } from './shapes';
import { COLORS, createSvg, drawText } from './svg';

const LOOP_DURATION_MS = 15_000;
const PNG_FRAME_COUNT = 12;

const pngFramesByCamera = new Map<CameraName, Buffer[]>();

export function renderCameraSvg(camera: CameraName, { time, isLive }: { time: Date; isLive: boolean }): string {
  const { title, background, drawMotion } = CAMERA_SCENES[camera];
  const progress = time.getTime() % LOOP_DURATION_MS / LOOP_DURATION_MS;
  const liveBadge = `<rect x="412" y="22" width="50" height="22" rx="11" fill="#d92d3a"/>${
    drawText('LIVE', { x: 437, y: 37, size: 11, weight: 700, anchor: 'middle' })}`;
  return createSvg(SCENE_SIZE, [
    drawShapes([...background, ...drawMotion(progress)]),
    drawText(title, { x: 20, y: 38, size: 15, weight: 600 }),
    drawText(time.toTimeString().slice(0, 8), { x: 20, y: 55, size: 12, color: '#cfd5e6' }),
    isLive ? liveBadge : '',
  ].join(''));
}

function renderPngFrames(camera: CameraName): Buffer[] {
  const { background, drawMotion } = CAMERA_SCENES[camera];
  const backgroundBitmap = rasterizeShapes(createBitmap(SCENE_SIZE, COLORS.page), background);
  return Array.from({ length: PNG_FRAME_COUNT }, (_, index) => encodePng(rasterizeShapes(backgroundBitmap, drawMotion(index / PNG_FRAME_COUNT))));
}

/** The frames form a loop, rendered once for each camera. */
export function renderCameraPng(camera: CameraName, frameIndex: number): Buffer {
  const frames = pngFramesByCamera.get(camera) ?? renderPngFrames(camera);
  pngFramesByCamera.set(camera, frames);
  return frames[frameIndex % PNG_FRAME_COUNT]!;
}
