import type { ScreenConditions } from './screen-output';
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { resolveScreenOutput } from './screen-output';

function resolveOutput(value: number, conditions?: Partial<ScreenConditions>) {
  const brightness = { source: 'server', value } as const;
  return resolveScreenOutput({ brightness, schedule: DEFAULT_SETTINGS.dimming, isAwake: false, isOverlayOpen: false, previewLevel: null, ...conditions });
}

it.each([[1, 1, 0], [0.05, 0.05, 0], [0.04, 0.05, 0.96], [0, 0.05, 1]])('shows %d as device level %d with overlay opacity %d', (value, deviceLevel, overlayOpacity) => {
  expect(resolveOutput(value)).toMatchObject({ deviceLevel, overlayOpacity });
});

it('emits more light for a higher value', () => {
  const getLight = (permille: number) => {
    const { deviceLevel, overlayOpacity } = resolveOutput(permille / 1000);
    return deviceLevel * (1 - overlayOpacity);
  };
  fc.assert(fc.property(fc.oneof(fc.nat(60), fc.nat(999)), permille => getLight(permille) < getLight(permille + 1)), { seed: 5, numRuns: 500 });
});

it.each([[0.2, true], [0.21, false]])('at %d, blocking touches is %s', (value, blocksTouches) => {
  expect(resolveOutput(value).blocksTouches).toBe(blocksTouches);
});

it('does not block touches at a low default brightness', () => {
  expect(resolveOutput(0.1, { brightness: { source: 'default', value: 0.1 } }).blocksTouches).toBe(false);
});

it('does not darken the screen with a wake level below the dim level', () => {
  expect(resolveOutput(0.2, { isAwake: true, schedule: { ...DEFAULT_SETTINGS.dimming, wakeLevel: 0.1 } }).deviceLevel).toBe(0.2);
});

it('keeps Settings readable and uncovered at 0', () => {
  expect(resolveOutput(0, { isOverlayOpen: true })).toEqual({ deviceLevel: 0.5, overlayOpacity: 0, blocksTouches: false });
});

it('ignores a preview level on the kiosk', () => {
  expect(resolveOutput(0.8, { previewLevel: 0.3 }).deviceLevel).toBe(0.8);
});
