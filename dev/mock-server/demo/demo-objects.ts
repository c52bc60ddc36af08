import type { Device } from '../state/device-store';
import type { VariableInput } from '../state/variable-store';
import { DEVICE_IDS, VARIABLE_IDS } from '../demo-ids';

export const DEMO_VARIABLES: VariableInput[] = [
  { id: VARIABLE_IDS.page, name: 'panel_page' },
  { id: VARIABLE_IDS.brightness, name: 'panel_brightness' },
  { id: VARIABLE_IDS.sound, name: 'panel_sound' },
  { id: VARIABLE_IDS.battery, name: 'panel_battery' },
  { id: VARIABLE_IDS.currentPage, name: 'panel_current_page' },
  { id: VARIABLE_IDS.houseStatus, name: 'house_status', value: 'home' },
  { id: VARIABLE_IDS.outdoorTemperature, name: 'outdoor_temperature', value: '12' },
  { id: VARIABLE_IDS.isDaylight, name: 'isDaylight', value: 'false', readOnly: true },
  { id: VARIABLE_IDS.powerUsage, name: 'power_usage_kw', value: '2.6' },
  { id: VARIABLE_IDS.solarOutput, name: 'solar_output_kw', value: '0.2' },
  { id: VARIABLE_IDS.energyToday, name: 'energy_today_kwh', value: '21.5' },
];

export const DEMO_DEVICES: Device[] = [
  { id: DEVICE_IDS.ceilingLight, name: 'Ceiling light', isOn: true },
  { id: DEVICE_IDS.porchLight, name: 'Porch light', isOn: false },
  { id: DEVICE_IDS.tableLamp, name: 'Table lamp', isOn: false },
  { id: DEVICE_IDS.doorLock, name: 'Door lock', isOn: true },
  { id: DEVICE_IDS.thermostat, name: 'Thermostat', isOn: true, level: 21 },
  { id: DEVICE_IDS.floorLamp, name: 'Floor lamp', isOn: true },
  { id: DEVICE_IDS.readingLight, name: 'Reading light', isOn: false },
  { id: DEVICE_IDS.television, name: 'Television', isOn: false },
  { id: DEVICE_IDS.blinds, name: 'Blinds', isOn: false },
  { id: DEVICE_IDS.garageDoor, name: 'Garage door', isOn: false },
  { id: DEVICE_IDS.garageLight, name: 'Workbench light', isOn: false },
  { id: DEVICE_IDS.carCharger, name: 'Car charger', isOn: true },
  { id: DEVICE_IDS.speaker, name: 'Speaker', isOn: true },
];
