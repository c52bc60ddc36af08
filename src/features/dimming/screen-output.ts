import type { BrightnessState } from './resolve-brightness';
import type { DimSchedule } from '@/stores/settings-schema';

/** No platform reports its minimum, and on Android 0 may switch the backlight off. */
const MIN_DEVICE_LEVEL = 0.05;
export const MAX_WAKEABLE_LEVEL = 0.2;
const MIN_READABLE_LEVEL = 0.5;

export type ScreenOutput = {
  deviceLevel: number;
  overlayOpacity: number;
  /** The next touch only wakes the screen. */
  blocksTouches: boolean;
};

export type ScreenConditions = {
  brightness: Pick<BrightnessState, 'source' | 'value'>;
  schedule: DimSchedule;
  isAwake: boolean;
  /** The PIN prompt or Settings is open. */
  isOverlayOpen: boolean;
  /** The value of the slider that is being dragged. */
  previewLevel: number | null;
};

export function isWakeable({ source, value }: ScreenConditions['brightness']): boolean {
  return source !== 'default' && value <= MAX_WAKEABLE_LEVEL;
}

export function resolveScreenOutput({ brightness, schedule, isAwake, isOverlayOpen, previewLevel }: ScreenConditions): ScreenOutput {
  if (isOverlayOpen) {
    const level = previewLevel ?? Math.max(brightness.value, MIN_READABLE_LEVEL);
    return { deviceLevel: Math.max(level, MIN_DEVICE_LEVEL), overlayOpacity: 0, blocksTouches: false };
  }
  const level = isAwake ? Math.max(brightness.value, schedule.wakeLevel) : brightness.value;
  return {
    deviceLevel: Math.max(level, MIN_DEVICE_LEVEL),
    overlayOpacity: level < MIN_DEVICE_LEVEL ? 1 - level : 0,
    blocksTouches: schedule.wakeOnTouch && isWakeable(brightness) && !isAwake,
  };
}
