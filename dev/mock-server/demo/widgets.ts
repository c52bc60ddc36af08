import type { ButtonStyle } from '../artwork/tiles';
import type { CameraName, PageElement, PageImage, Rect } from '../pages/page-types';
import { mdiCctv, mdiMinus, mdiPlus } from '@mdi/js';
import { COLORS, drawCard, drawIcon, drawText } from '../artwork/svg';
import { drawStatusTile, renderButton } from '../artwork/tiles';
import { DEVICE_IDS } from '../demo-ids';

/** Page elements, and the SVG that the page's background image holds beneath them. */
export type Widget = { elements: PageElement[]; background: string };

type ButtonOptions = ButtonStyle & Pick<PageElement, 'clientAction' | 'serverActions' | 'id'>;

/** The label is `name` unless the options give `label`, which is undefined for an icon button. */
export function createButton(name: string, rect: Rect, options: ButtonOptions): PageElement {
  const { clientAction, serverActions, id, ...style } = options;
  const image: PageImage = {
    name: `${name} ${rect.width}x${rect.height}${style.isSelected ? ' selected' : ''}.svg`,
    render: () => renderButton(rect, { label: name, ...style }),
  };
  return { kind: 'image', name, rect, image, clientAction, serverActions, id };
}

export function createCameraButton(camera: CameraName, rect: Rect): PageElement {
  return createButton(`Watch ${camera}`, rect, {
    icon: mdiCctv,
    color: COLORS.coral,
    clientAction: { kind: 'externalUrl', url: `{cameraOrigin}/${camera}` },
  });
}

export function createCameraImage(camera: CameraName, rect: Rect): PageElement {
  return { kind: 'refreshingImage', name: camera === 'porch' ? 'Porch camera' : 'Driveway camera', rect, camera };
}

export function createThermostat(rect: Rect): Widget {
  const deviceId = DEVICE_IDS.thermostat;
  const buttonSize = 60;
  const [left, right, top] = [rect.x + 22, rect.x + rect.width - 22, rect.y + (rect.height - buttonSize) / 2];
  const createStepButton = (name: string, x: number, delta: number) => createButton(name, { x, y: top, width: buttonSize, height: buttonSize }, {
    label: undefined,
    icon: delta > 0 ? mdiPlus : mdiMinus,
    serverActions: [{ kind: 'adjustLevel', deviceId, delta }],
  });
  return {
    background: [
      drawCard(rect),
      drawText('Thermostat', { x: left, y: rect.y + 36, size: 15, color: COLORS.mutedText }),
      drawText('20.5° inside · 46% humidity', { x: left, y: rect.y + rect.height - 20, size: 15, color: COLORS.mutedText }),
    ].join(''),
    elements: [
      { kind: 'text', name: 'Setpoint', text: '{value}°', deviceId, rect: { x: left, y: top, width: 160, height: 60 }, style: { size: 56, weight: 600, color: COLORS.coral } },
      createStepButton('Cooler', right - 2 * buttonSize - 12, -0.5),
      createStepButton('Warmer', right - buttonSize, 0.5),
    ],
  };
}

export function createStatusTile(rect: Rect, content: Parameters<typeof drawStatusTile>[1]): Widget {
  return { elements: [], background: drawStatusTile(rect, content) };
}

export function createAnimatedTile(rect: Rect, { title, status, image }: { title: string; status: string; image: PageImage }): Widget {
  return {
    background: drawStatusTile(rect, { title, status }),
    elements: [{ kind: 'image', name: title, image, rect: { x: rect.x + 18, y: rect.y + 18, width: 48, height: 48 } }],
  };
}

type Reading = { title: string; variableId: number; unit: string; icon: string; color: string };

export function createReadingTile(rect: Rect, { title, variableId, unit, icon, color }: Reading): Widget {
  const valueRect = { x: rect.x + 20, y: rect.y + rect.height - 68, width: rect.width - 40, height: 48 };
  return {
    background: drawCard(rect)
      + drawIcon(icon, { x: rect.x + 32, y: rect.y + 34, size: 24, color })
      + drawText(title, { x: rect.x + 54, y: rect.y + 39, size: 15, color: COLORS.mutedText }),
    elements: [{ kind: 'text', name: title, text: `{value} ${unit}`, variableId, rect: valueRect, style: { size: 38, weight: 600 } }],
  };
}
