export const PAGE_IDS = {
  hallway: 101,
  livingRoom: 102,
  garage: 103,
  frontDoor: 104,
  energy: 105,
  phone: 106,
  cameras: 107,
  links: 108,
} as const;

export const VARIABLE_IDS = {
  page: 1001,
  brightness: 1002,
  sound: 1003,
  battery: 1004,
  currentPage: 1005,
  houseStatus: 345633244,
  outdoorTemperature: 1208734561,
  isDaylight: 872210934,
  powerUsage: 1730045128,
  solarOutput: 460918273,
  energyToday: 1954402716,
} as const;

export const DEVICE_IDS = {
  ceilingLight: 201,
  porchLight: 202,
  tableLamp: 203,
  doorLock: 204,
  thermostat: 205,
  floorLamp: 206,
  readingLight: 207,
  television: 208,
  blinds: 209,
  garageDoor: 210,
  garageLight: 211,
  carCharger: 212,
  speaker: 213,
} as const;
