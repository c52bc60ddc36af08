import type { PageElement, PageImage, Rect } from '../pages/page-types';
import * as icons from '@mdi/js';
import { COLORS } from '../artwork/svg';
import { renderDeviceTile } from '../artwork/tiles';
import { DEVICE_IDS } from '../demo-ids';

type TileStyle = { title: string; accent: string; icon: string; offIcon?: string; onStatus?: string; offStatus?: string };

type DrawIllustration = (isOn: boolean) => string;

const TILE_STYLES = {
  ceilingLight: { title: 'Ceiling light', accent: COLORS.amber, icon: icons.mdiCeilingLight },
  porchLight: { title: 'Porch light', accent: COLORS.amber, icon: icons.mdiCoachLamp },
  tableLamp: { title: 'Table lamp', accent: COLORS.amber, icon: icons.mdiLamp },
  floorLamp: { title: 'Floor lamp', accent: COLORS.amber, icon: icons.mdiFloorLamp },
  readingLight: { title: 'Reading light', accent: COLORS.amber, icon: icons.mdiDeskLamp },
  garageLight: { title: 'Workbench light', accent: COLORS.amber, icon: icons.mdiLightbulbFluorescentTube },
  television: { title: 'Television', accent: COLORS.blue, icon: icons.mdiTelevision },
  speaker: { title: 'Speaker', accent: COLORS.violet, icon: icons.mdiSpeaker, onStatus: 'Playing', offStatus: 'Paused' },
  carCharger: { title: 'Car charger', accent: COLORS.green, icon: icons.mdiEvStation, onStatus: 'Charging' },
  doorLock: { title: 'Door lock', accent: COLORS.green, icon: icons.mdiLock, offIcon: icons.mdiLockOpenVariant, onStatus: 'Locked', offStatus: 'Unlocked' },
  blinds: { title: 'Blinds', accent: COLORS.blue, icon: icons.mdiBlindsOpen, offIcon: icons.mdiBlinds, onStatus: 'Open', offStatus: 'Closed' },
  garageDoor: { title: 'Garage door', accent: COLORS.coral, icon: icons.mdiGarageOpenVariant, offIcon: icons.mdiGarageVariant, onStatus: 'Open', offStatus: 'Closed' },
} satisfies Partial<Record<keyof typeof DEVICE_IDS, TileStyle>>;

/** A tile that shows a device's state and toggles it. */
export function createDeviceTile(device: keyof typeof TILE_STYLES, rect: Rect, drawIllustration?: DrawIllustration): PageElement {
  const { title, accent, icon, offIcon = icon, onStatus = 'On', offStatus = 'Off' }: TileStyle = TILE_STYLES[device];
  const baseName = `${title} ${rect.width}x${rect.height}`;
  const onImage: PageImage = {
    name: `${baseName}+on.svg`,
    render: () => renderDeviceTile(rect, { title, icon, status: onStatus, illustration: drawIllustration?.(true) }, accent),
  };
  const offImage: PageImage = {
    name: `${baseName}+off.svg`,
    render: () => renderDeviceTile(rect, { title, icon: offIcon, status: offStatus, illustration: drawIllustration?.(false) }),
  };
  const deviceId = DEVICE_IDS[device];
  return { kind: 'deviceState', name: title, rect, deviceId, onImage, offImage, serverActions: [{ kind: 'toggle', deviceId }] };
}
