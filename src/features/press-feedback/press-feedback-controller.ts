import type { PressEffect } from './press-effect';
import type { VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import type { Signal } from '@/lib/signal';
import type { Controller, ControllerContext } from '@/stores/controller';
import { resolvePressFeedback } from '@/lib/page-bridge/press-feedback';
import { createSignal } from '@/lib/signal';
import { createPressEffect } from './press-effect';

export type PressFeedbackController = Controller & {
  /** Fires for each press whose animation the overlay draws. The page script plays the other animations. */
  onPressEffect: Signal<PressEffect>['subscribe'];
};

type PressFeedbackDependencies = {
  bridge: VisiblePageBridge;
  playSound: (soundId: number) => void;
};

export function createPressFeedbackController({ stores }: ControllerContext, { bridge, playSound }: PressFeedbackDependencies): PressFeedbackController {
  const pressEffects = createSignal<PressEffect>();
  return {
    onPressEffect: pressEffects.subscribe,
    start: () => bridge.onMessage((message) => {
      if (message.type !== 'press')
        return;
      const { animation, soundId } = resolvePressFeedback(stores.settings.getState().pressFeedback, message.elementId);
      if (soundId !== null)
        playSound(soundId);
      const effect = createPressEffect(animation, message);
      if (effect)
        pressEffects.emit(effect);
    }),
  };
}
