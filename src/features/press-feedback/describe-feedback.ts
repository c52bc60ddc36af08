import type { SoundOption } from './sound-choices';
import type { ElementFeedback } from '@/lib/page-bridge/press-feedback';
import { i18n } from '@/lib/i18n';
import { getSoundName } from './sound-choices';

/** Returns a text such as "Ripple · Chime". */
export function describeFeedback({ animation, soundId }: ElementFeedback, sounds: SoundOption[]): string {
  const animationName = i18n.t(animation === 'none' ? 'pressFeedback.noAnimation' : `pressFeedback.animations.${animation}`);
  return `${animationName} · ${getSoundName(sounds, soundId)}`;
}
