import { COLORS } from './svg';

const DOOR = { x: 174, y: 138, width: 216, slatHeight: 28, slatCount: 5 };

const CAR = `<path d="M236 222l12-30a10 10 0 0 1 9-6h50a10 10 0 0 1 9 6l12 30z" fill="#d8dee9"/>
<path d="M246 218l9-24h54l9 24z" fill="#2a313d"/>
<rect x="230" y="252" width="18" height="26" rx="5" fill="#05070a"/><rect x="316" y="252" width="18" height="26" rx="5" fill="#05070a"/>
<rect x="224" y="218" width="116" height="46" rx="14" fill="#d8dee9"/>
<rect x="233" y="230" width="24" height="9" rx="4.5" fill="${COLORS.amber}"/><rect x="307" y="230" width="24" height="9" rx="4.5" fill="${COLORS.amber}"/>
<rect x="262" y="247" width="40" height="7" rx="3.5" fill="#2a313d"/>`;

function drawDoorSlats(count: number): string {
  return Array.from({ length: count }, (_, index) =>
    `<rect x="${DOOR.x}" y="${DOOR.y + index * DOOR.slatHeight}" width="${DOOR.width}" height="${DOOR.slatHeight - 2}" rx="2" fill="#6b7689"/>`).join('');
}

/** A garage seen from the driveway, for a tile of 476×312. */
export function drawGarage(isOpen: boolean): string {
  const doorWindows = [0, 1, 2, 3].map(index =>
    `<rect x="${DOOR.x + 12 + index * 50}" y="${DOOR.y + 7}" width="42" height="12" rx="3" fill="${COLORS.blue}" opacity=".75"/>`);
  return [
    '<g transform="translate(16 -10)">',
    '<path d="M146 278V116L282 52l136 64v162z" fill="#2f3744"/>',
    '<path d="M132 120L282 50l150 70" fill="none" stroke="#4a5466" stroke-width="12" stroke-linecap="round" stroke-linejoin="round"/>',
    `<circle cx="282" cy="106" r="18" fill="${COLORS.amber}" opacity=".15"/><circle cx="282" cy="106" r="7" fill="${COLORS.amber}"/>`,
    `<rect x="${DOOR.x - 4}" y="${DOOR.y - 4}" width="${DOOR.width + 8}" height="${DOOR.slatCount * DOOR.slatHeight + 4}" fill="${COLORS.ink}"/>`,
    isOpen ? CAR : '',
    drawDoorSlats(isOpen ? 1 : DOOR.slatCount),
    ...doorWindows,
    '<rect x="140" y="277" width="284" height="6" rx="3" fill="#4a5466"/>',
    '</g>',
  ].join('');
}
