import { SETTING_RANGES } from '@/stores/settings-schema';

const SLIDER_CENTER = 0.5;
/** Every slider position within this distance of the centre means a scale of exactly 1. */
const DETENT_RADIUS = 0.04;
const SLIDER_TRAVEL = SLIDER_CENTER - DETENT_RADIUS;
const MAX_SCALE = SETTING_RANGES.scale.max;

export function formatScale(scale: number): string {
  return scale.toFixed(2);
}

export function roundScale(scale: number): number {
  return Number(formatScale(scale));
}

/** Maps `position` (0 to 1) logarithmically, so that halving and doubling take the same distance. */
export function getScaleAtSliderPosition(position: number): number {
  const distance = position - SLIDER_CENTER;
  const exponent = Math.sign(distance) * Math.max(0, Math.abs(distance) - DETENT_RADIUS) / SLIDER_TRAVEL;
  return roundScale(MAX_SCALE ** exponent);
}

export function getSliderPosition(scale: number): number {
  const exponent = Math.log(scale) / Math.log(MAX_SCALE);
  return SLIDER_CENTER + Math.sign(exponent) * DETENT_RADIUS + exponent * SLIDER_TRAVEL;
}
