import type { CameraName } from '../pages/page-types';
import type { Shape } from './shapes';
import { createEllipse, createPolygon, createRectangle } from './shapes';

export const SCENE_SIZE = { width: 480, height: 270 };

/** `drawMotion` receives the position in the scene's loop, from 0 up to 1. */
type CameraScene = { title: string; background: Shape[]; drawMotion: (progress: number) => Shape[] };

const SKY_COLORS = ['#1b2347', '#242a55', '#313162', '#443a6d', '#5c4474', '#7a5077', '#9c5f76', '#bf7372', '#dd8c6e'];
const WINDOW_LIGHT = '#ffd58a';

function drawSky(horizonY: number): Shape[] {
  const bandHeight = horizonY / SKY_COLORS.length;
  return [
    ...SKY_COLORS.map((color, index) => createRectangle([0, index * bandHeight, SCENE_SIZE.width, horizonY], color)),
    ...[[150, 22], [205, 44], [262, 16], [318, 38], [372, 58], [88, 60]].map(([x = 0, y = 0]) => createEllipse([x, y, 0.9], '#ffffff', 0.8)),
  ];
}

function drawTree(x: number, groundY: number, height: number): Shape[] {
  return [
    createRectangle([x - 2, groundY - height * 0.2, 4, height * 0.2], '#12182a'),
    ...[0.15, 0.38, 0.6].map((base) => {
      const [baseY, halfWidth] = [groundY - height * base, height * 0.3 * (1 - base * 0.8)];
      return createPolygon([x - halfWidth, baseY, x + halfWidth, baseY, x, baseY - height * 0.42], '#162436');
    }),
  ];
}

function drawDistantHouse(x: number, groundY: number, width: number): Shape[] {
  return [
    createRectangle([x, groundY - 32, width, 32], '#262a48'),
    createPolygon([x - 6, groundY - 32, x + width + 6, groundY - 32, x + width / 2, groundY - 56], '#1b1e38'),
    createRectangle([x + 10, groundY - 23, 11, 12], WINDOW_LIGHT),
    createRectangle([x + width - 21, groundY - 23, 11, 12], WINDOW_LIGHT, 0.55),
  ];
}

function drawCar(x: number, y: number, color: string): Shape[] {
  return [
    createPolygon([x + 70, y - 13, x + 150, y - 18, x + 150, y + 2, x + 70, y - 9], WINDOW_LIGHT, 0.16),
    createPolygon([x, y - 4, x, y - 15, x + 10, y - 17, x + 19, y - 27, x + 43, y - 27, x + 54, y - 17, x + 70, y - 14, x + 71, y - 4], color),
    createPolygon([x + 15, y - 17, x + 21, y - 24, x + 42, y - 24, x + 49, y - 17], '#1b2347'),
    ...[15, 56].flatMap(offset => [createEllipse([x + offset, y - 4, 6], '#0c0f14'), createEllipse([x + offset, y - 4, 2.5], '#9aa4b5')]),
  ];
}

function drawCat(x: number, y: number): Shape[] {
  const color = '#f0a868';
  return [
    createEllipse([x, y + 1, 17, 3], '#000000', 0.25),
    createEllipse([x, y - 11, 13, 6], color),
    createEllipse([x + 14, y - 17, 5.5], color),
    createPolygon([x + 9, y - 19, x + 10, y - 26, x + 14, y - 21, x + 18, y - 26, x + 19, y - 19], color),
    createPolygon([x - 11, y - 12, x - 19, y - 27, x - 16, y - 28, x - 8, y - 14], color),
    ...[-10, -5, 5, 9].map(offset => createRectangle([x + offset, y - 9, 2.5, 10], color)),
  ];
}

const PORCH: CameraScene = {
  title: 'Porch',
  background: [
    ...drawSky(150),
    createPolygon([0, 150, 0, 122, 90, 108, 200, 128, 330, 104, 480, 126, 480, 150], '#4a3c66'),
    ...drawDistantHouse(92, 152, 66),
    ...drawDistantHouse(286, 152, 78),
    ...[[40, 84], [196, 58], [232, 72], [410, 92], [452, 66]].flatMap(([x = 0, height = 0]) => drawTree(x, 153, height)),
    createRectangle([0, 150, 480, 32], '#2a2d40'),
    createRectangle([0, 180, 480, 90], '#1c3238'),
    createRectangle([0, 180, 480, 5], '#4b4f66'),
    createPolygon([218, 185, 262, 185, 330, 270, 150, 270], '#575369'),
    ...[198, 216, 240].map(y => createRectangle([218 - (y - 185) * 0.8, y, 44 + (y - 185) * 1.6, 1], '#3d3b50')),
    ...[[30, 250, 58], [96, 266, 40], [452, 250, 56], [388, 268, 38]].map(([x = 0, y = 0, radius = 0]) => createEllipse([x, y, radius, radius * 0.7], '#14262c')),
    ...[[184, 206], [296, 206], [150, 246], [330, 246]].flatMap(([x = 0, y = 0]) => [
      createEllipse([x, y, 20, 6], WINDOW_LIGHT, 0.16),
      createRectangle([x - 1, y - 16, 2, 16], '#0c0f14'),
      createEllipse([x, y - 17, 8], WINDOW_LIGHT, 0.2),
      createEllipse([x, y - 17, 3], WINDOW_LIGHT),
    ]),
  ],
  drawMotion: progress => drawCar(progress * 460 - 40, 176, '#d8dee9'),
};

const DRIVEWAY: CameraScene = {
  title: 'Driveway',
  background: [
    ...drawSky(170),
    createPolygon([0, 170, 0, 132, 120, 118, 260, 140, 400, 116, 480, 128, 480, 170], '#4a3c66'),
    ...[[34, 110], [82, 78], [404, 84], [448, 118]].flatMap(([x = 0, height = 0]) => drawTree(x, 174, height)),
    createRectangle([0, 170, 480, 100], '#1c3238'),
    createRectangle([140, 96, 200, 80], '#3a3d5c'),
    createPolygon([124, 98, 356, 98, 240, 46], '#1b1e38'),
    createRectangle([166, 114, 148, 62], '#8b8aa3'),
    ...[129, 144, 159].map(y => createRectangle([166, y, 148, 1.5], '#62617d')),
    ...[174, 209, 244, 279].map(x => createRectangle([x, 118, 27, 7], WINDOW_LIGHT)),
    createPolygon([166, 176, 314, 176, 420, 270, 60, 270], '#45455c'),
    createEllipse([240, 198, 96, 20], WINDOW_LIGHT, 0.12),
    ...[152, 328].flatMap(x => [createEllipse([x, 122, 10], WINDOW_LIGHT, 0.22), createEllipse([x, 122, 3.5], WINDOW_LIGHT)]),
  ],
  drawMotion: progress => drawCat(progress * 500 - 10, 228),
};

export const CAMERA_SCENES: Record<CameraName, CameraScene> = { porch: PORCH, driveway: DRIVEWAY };

export const CAMERA_NAMES = Object.keys(CAMERA_SCENES) as CameraName[];
