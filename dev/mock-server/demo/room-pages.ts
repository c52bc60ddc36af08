import type { ServerAction } from '../pages/page-types';
import * as icons from '@mdi/js';
import { FAN_ANIMATION, WASHER_ANIMATION } from '../artwork/animated-icons';
import { drawGarage } from '../artwork/garage';
import { COLORS } from '../artwork/svg';
import { drawWaveform } from '../artwork/waveform';
import { DEVICE_IDS, PAGE_IDS, VARIABLE_IDS } from '../demo-ids';
import { createDeviceTile } from './device-tiles';
import { composePage, createTabs, getCell } from './page-layout';
import { ENERGY_GRAPH_PATH } from './public-files';
import { createAnimatedTile, createButton, createCameraButton, createCameraImage, createReadingTile, createStatusTile, createThermostat } from './widgets';

const LIVING_ROOM_DEVICES = ['floorLamp', 'readingLight', 'television', 'speaker'] as const;

/** Turns `activeDevices` on and the room's other devices off. */
function createScene(...activeDevices: (typeof LIVING_ROOM_DEVICES)[number][]): ServerAction[] {
  return LIVING_ROOM_DEVICES.map(device => ({ kind: activeDevices.includes(device) ? 'turnOn' : 'turnOff', deviceId: DEVICE_IDS[device] }));
}

const SCENES = [
  { name: 'Relax', icon: icons.mdiCandle, color: COLORS.amber, serverActions: createScene('floorLamp', 'speaker') },
  { name: 'Read', icon: icons.mdiBookOpenPageVariant, color: COLORS.green, serverActions: createScene('readingLight') },
  { name: 'Movie', icon: icons.mdiMovieOpen, color: COLORS.blue, serverActions: createScene('television') },
  { name: 'All off', icon: icons.mdiPower, color: COLORS.coral, serverActions: createScene() },
];

export const HALLWAY_PAGE = composePage({
  id: PAGE_IDS.hallway,
  name: 'Hallway',
  subtitle: 'Welcome home',
  glowColor: COLORS.amber,
  parts: [
    { ...createDeviceTile('ceilingLight', getCell(0, 0)), id: 'btnLight' },
    createDeviceTile('porchLight', getCell(1, 0)),
    createDeviceTile('tableLamp', getCell(0, 1)),
    createDeviceTile('doorLock', getCell(1, 1)),
    createThermostat(getCell(0, 2, { columnSpan: 2 })),
    createCameraImage('porch', { ...getCell(2, 0, { columnSpan: 2 }), height: 248 }),
    createCameraButton('porch', { ...getCell(2, 0), y: 372, height: 52 }),
    createCameraButton('driveway', { ...getCell(3, 0), y: 372, height: 52 }),
    createAnimatedTile(getCell(2, 2), { title: 'Ventilation', status: 'Running on low', image: FAN_ANIMATION }),
    createAnimatedTile(getCell(3, 2), { title: 'Washer', status: 'Rinsing', image: WASHER_ANIMATION }),
    ...createTabs(PAGE_IDS.hallway),
  ],
});

export const LIVING_ROOM_PAGE = composePage({
  id: PAGE_IDS.livingRoom,
  name: 'Living room',
  subtitle: 'Lights, media and scenes',
  glowColor: COLORS.violet,
  parts: [
    createDeviceTile('floorLamp', getCell(0, 0)),
    createDeviceTile('readingLight', getCell(1, 0)),
    createDeviceTile('blinds', getCell(0, 1)),
    createDeviceTile('television', getCell(1, 1)),
    createDeviceTile('speaker', getCell(2, 0, { columnSpan: 2 }), drawWaveform),
    ...SCENES.map(({ name, ...options }, index) => {
      const cell = getCell(2 + index % 2, 1);
      return createButton(name, { ...cell, y: cell.y + Math.floor(index / 2) * 82, height: 66 }, options);
    }),
    createThermostat(getCell(0, 2, { columnSpan: 2 })),
    createStatusTile(getCell(2, 2), { title: 'Air quality', status: 'Good · 540 ppm', icon: icons.mdiLeaf, color: COLORS.green }),
    createStatusTile(getCell(3, 2), { title: 'Windows', status: 'All closed', icon: icons.mdiWindowClosedVariant, color: COLORS.blue }),
    ...createTabs(PAGE_IDS.livingRoom),
  ],
});

export const GARAGE_PAGE = composePage({
  id: PAGE_IDS.garage,
  name: 'Garage',
  subtitle: 'Door, charger and workshop',
  glowColor: COLORS.blue,
  parts: [
    createDeviceTile('garageDoor', getCell(0, 0, { columnSpan: 2, rowSpan: 2 }), drawGarage),
    createDeviceTile('carCharger', getCell(2, 0)),
    createDeviceTile('garageLight', getCell(3, 0)),
    createStatusTile(getCell(2, 1), { title: 'Car battery', status: '72% · 310 km', icon: icons.mdiCarElectric, color: COLORS.green }),
    createStatusTile(getCell(3, 1), { title: 'Freezer', status: '−18°', icon: icons.mdiSnowflake, color: COLORS.blue }),
    createStatusTile(getCell(0, 2, { columnSpan: 2 }), { title: 'Bins', status: 'Recycling goes out on Tuesday', icon: icons.mdiRecycle, color: COLORS.green }),
    createStatusTile(getCell(2, 2), { title: 'Water heater', status: '58°', icon: icons.mdiWaterBoiler, color: COLORS.coral }),
    createStatusTile(getCell(3, 2), { title: 'Leak sensor', status: 'Dry', icon: icons.mdiWaterCheck, color: COLORS.blue }),
    ...createTabs(PAGE_IDS.garage),
  ],
});

export const FRONT_DOOR_PAGE = composePage({
  id: PAGE_IDS.frontDoor,
  name: 'Front door',
  subtitle: 'See who is there',
  glowColor: COLORS.coral,
  parts: [
    createCameraImage('porch', { ...getCell(0, 0, { columnSpan: 3 }), height: 406 }),
    createCameraButton('porch', { x: 28, y: 532, width: 353, height: 56 }),
    createCameraButton('driveway', { x: 397, y: 532, width: 353, height: 56 }),
    createDeviceTile('doorLock', getCell(3, 0)),
    createDeviceTile('porchLight', getCell(3, 1)),
    createStatusTile(getCell(3, 2), { title: 'Mailbox', status: 'Opened at 11:20', icon: icons.mdiMailboxUp, color: COLORS.blue }),
    ...createTabs(PAGE_IDS.frontDoor),
  ],
});

export const ENERGY_PAGE = composePage({
  id: PAGE_IDS.energy,
  name: 'Energy',
  subtitle: 'Use and solar production',
  glowColor: COLORS.green,
  parts: [
    { kind: 'frame', name: 'Energy graph', url: ENERGY_GRAPH_PATH, rect: getCell(0, 0, { columnSpan: 3, rowSpan: 3 }) },
    createReadingTile(getCell(3, 0), { title: 'Using now', variableId: VARIABLE_IDS.powerUsage, unit: 'kW', icon: icons.mdiHomeLightningBolt, color: COLORS.blue }),
    createReadingTile(getCell(3, 1), { title: 'Solar now', variableId: VARIABLE_IDS.solarOutput, unit: 'kW', icon: icons.mdiWhiteBalanceSunny, color: COLORS.amber }),
    createReadingTile(getCell(3, 2), { title: 'Used today', variableId: VARIABLE_IDS.energyToday, unit: 'kWh', icon: icons.mdiChartBar, color: COLORS.green }),
    ...createTabs(PAGE_IDS.energy),
  ],
});

export const PHONE_PAGE = composePage({
  id: PAGE_IDS.phone,
  name: 'Pocket',
  subtitle: 'The essentials',
  glowColor: COLORS.amber,
  size: { width: 414, height: 844 },
  parts: [
    createCameraImage('porch', { x: 28, y: 112, width: 358, height: 202 }),
    createCameraButton('porch', { x: 28, y: 326, width: 358, height: 48 }),
    { ...createDeviceTile('ceilingLight', { x: 28, y: 386, width: 173, height: 136 }), id: 'btnLight' },
    createDeviceTile('porchLight', { x: 213, y: 386, width: 173, height: 136 }),
    createDeviceTile('tableLamp', { x: 28, y: 534, width: 173, height: 136 }),
    createDeviceTile('doorLock', { x: 213, y: 534, width: 173, height: 136 }),
    createThermostat({ x: 28, y: 682, width: 358, height: 140 }),
  ],
});

export const CAMERAS_PAGE = composePage({
  id: PAGE_IDS.cameras,
  name: 'Cameras',
  subtitle: 'Porch and driveway',
  glowColor: COLORS.coral,
  parts: [
    createCameraImage('porch', { ...getCell(0, 0, { columnSpan: 2 }), height: 248 }),
    createCameraImage('driveway', { ...getCell(2, 0, { columnSpan: 2 }), height: 248 }),
    createCameraButton('porch', { ...getCell(0, 0, { columnSpan: 2 }), y: 372, height: 52 }),
    createCameraButton('driveway', { ...getCell(2, 0, { columnSpan: 2 }), y: 372, height: 52 }),
    createDeviceTile('porchLight', getCell(0, 2)),
    createDeviceTile('doorLock', getCell(1, 2)),
    createDeviceTile('garageDoor', getCell(2, 2)),
    createDeviceTile('garageLight', getCell(3, 2)),
    ...createTabs(PAGE_IDS.cameras),
  ],
});
