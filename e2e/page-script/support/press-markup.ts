import type { PageConfiguration } from '@/lib/page-bridge/page-commands';
import type { ElementOverride, PressAnimation } from '@/lib/page-bridge/press-feedback';
import { BOX_STYLE } from './markup';

export const BUTTON = `<div style="${BOX_STYLE}" onclick="window.clickCount = (window.clickCount ?? 0) + 1"></div>`;

/** Pauses each animation at its second keyframe, so that a test does not race it. */
export const PAUSE_ANIMATIONS_SCRIPT = `<script>
  document.addEventListener('pointerdown', () => document.getAnimations().forEach((animation) => {
    animation.pause();
    animation.currentTime = animation.effect.getTiming().duration * animation.effect.getKeyframes()[1].offset;
  }));
</script>`;

export function createFeedback(defaultAnimation: PressAnimation, overrides: ElementOverride[] = []): Pick<PageConfiguration, 'pressFeedback'> {
  return { pressFeedback: { defaultAnimation, defaultSoundId: null, overrides } };
}
