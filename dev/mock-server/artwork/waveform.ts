import { COLORS } from './svg';

const BAR_COUNT = 22;

/** An audio waveform, for a tile of 476×148. It is flat while nothing plays. */
export function drawWaveform(isPlaying: boolean): string {
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const envelope = Math.sin(Math.PI * (index + 0.5) / BAR_COUNT);
    const height = isPlaying ? Math.round(8 + envelope * (46 + 30 * Math.sin(index * 1.9))) : 6;
    return `<rect x="${186 + index * 12}" y="${74 - height / 2}" width="6" height="${height}" rx="3" fill="${isPlaying ? COLORS.ink : COLORS.mutedText}" opacity=".7"/>`;
  }).join('');
}
