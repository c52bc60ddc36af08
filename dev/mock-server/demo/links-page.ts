import type { ClientAction, PageElement, ServerAction } from '../pages/page-types';
import * as icons from '@mdi/js';
import { COLORS } from '../artwork/svg';
import { DEVICE_IDS, PAGE_IDS } from '../demo-ids';
import { createDeviceTile } from './device-tiles';
import { composePage, getCell } from './page-layout';
import { ENERGY_GRAPH_PATH } from './public-files';
import { createButton, createCameraImage } from './widgets';

const PORCH_URL = '{cameraOrigin}/porch';
const TOGGLE_LAMP: ServerAction[] = [{ kind: 'toggle', deviceId: DEVICE_IDS.tableLamp }];

const LINKS: { name: string; icon: string; clientAction: ClientAction; serverActions?: ServerAction[] }[] = [
  { name: 'Advance to 102', icon: icons.mdiArrowRight, clientAction: { kind: 'advance', pageId: PAGE_IDS.livingRoom } },
  { name: 'Advance to 103', icon: icons.mdiArrowRight, clientAction: { kind: 'advance', pageId: PAGE_IDS.garage } },
  { name: 'Replace with 102', icon: icons.mdiSwapHorizontal, clientAction: { kind: 'replace', pageId: PAGE_IDS.livingRoom } },
  { name: 'Replace with 103', icon: icons.mdiSwapHorizontal, clientAction: { kind: 'replace', pageId: PAGE_IDS.garage } },
  { name: 'New window 102', icon: icons.mdiOpenInNew, clientAction: { kind: 'advance', pageId: PAGE_IDS.livingRoom, newWindow: true } },
  { name: 'New window 103', icon: icons.mdiOpenInNew, clientAction: { kind: 'advance', pageId: PAGE_IDS.garage, newWindow: true } },
  { name: 'Back', icon: icons.mdiArrowLeft, clientAction: { kind: 'back' } },
  { name: 'Page list', icon: icons.mdiFormatListBulleted, clientAction: { kind: 'pageList' } },
  { name: 'External URL', icon: icons.mdiWeb, clientAction: { kind: 'externalUrl', url: PORCH_URL } },
  { name: 'External window', icon: icons.mdiOpenInNew, clientAction: { kind: 'externalUrl', url: '{cameraOrigin}/driveway', newWindow: true } },
  { name: 'Public page', icon: icons.mdiChartBar, clientAction: { kind: 'externalUrl', url: ENERGY_GRAPH_PATH } },
  { name: 'Device list', icon: icons.mdiTune, clientAction: { kind: 'externalUrl', url: '/index.html' } },
  { name: 'Popup controls', icon: icons.mdiGestureTap, clientAction: { kind: 'popup', deviceId: DEVICE_IDS.tableLamp } },
  { name: 'Toggle and link', icon: icons.mdiLamp, clientAction: { kind: 'advance', pageId: PAGE_IDS.garage }, serverActions: TOGGLE_LAMP },
];

const linkButtons = LINKS.map(({ name, ...options }, index): PageElement =>
  createButton(name, { ...getCell(index % 2, 0), y: 112 + Math.floor(index / 2) * 70, height: 56 }, { color: COLORS.blue, ...options }));

/** Holds every client action, and the edge-case positions that Indigo's editor allows. */
export const LINKS_PAGE = composePage({
  id: PAGE_IDS.links,
  name: 'Links',
  subtitle: 'Every client action',
  glowColor: COLORS.blue,
  hasWeather: false,
  parts: [
    ...linkButtons,
    createCameraImage('porch', { ...getCell(2, 0, { columnSpan: 2 }), height: 266 }),
    createDeviceTile('tableLamp', { ...getCell(2, 2), y: 392, height: 196 }),
    { ...createDeviceTile('ceilingLight', { ...getCell(3, 2), y: 392, height: 196 }), id: 'btnLight' },
    createButton('Partly outside', { x: 820, y: 616, width: 260, height: 56 }, { icon: icons.mdiCrop, serverActions: TOGGLE_LAMP }),
    createButton('Outside the page', { x: 2400, y: 1600, width: 230, height: 56 }, { icon: icons.mdiCrop, serverActions: TOGGLE_LAMP }),
    createButton('Corner', { x: 944, y: 0, width: 80, height: 80 }, { label: undefined, icon: icons.mdiLamp, serverActions: TOGGLE_LAMP }),
  ],
});
