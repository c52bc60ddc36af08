import type { PageMessage } from '@/lib/page-bridge/page-messages';
import type { PressFeedback } from '@/lib/page-bridge/press-feedback';
import { PRESS_KEYFRAMES } from '@/lib/page-bridge/press-feedback';
import { createSignal } from '@/lib/signal';
import { createTestContext } from '../../../dev/testing/test-context';
import { createPressFeedbackController } from './press-feedback-controller';

async function startController(pressFeedback: Partial<PressFeedback>) {
  const context = await createTestContext({ settings: { pressFeedback } });
  const messages = createSignal<PageMessage>();
  const playSound = jest.fn();
  const onEffect = jest.fn();
  const controller = createPressFeedbackController(context, { bridge: { sendCommand: () => {}, onMessage: messages.subscribe }, playSound });
  controller.onPressEffect(onEffect);
  const stop = controller.start();

  function pressElement(elementId: string): void {
    messages.emit({ type: 'press', elementId, rectangle: { x: 0, y: 0, width: 80, height: 40 }, cornerRadius: 0, point: { x: 5, y: 5 } });
  }

  return { playSound, onEffect, pressElement, stop };
}

describe('press feedback controller', () => {
  it('plays the default sound synchronously', async () => {
    const { playSound, pressElement } = await startController({ defaultSoundId: 4 });

    pressElement('btnLight');

    expect(playSound.mock.calls).toEqual([[4]]);
  });

  it('emits the effect of an overlay animation synchronously', async () => {
    const { onEffect, pressElement } = await startController({ defaultAnimation: 'flash' });

    pressElement('btnLight');

    expect(onEffect.mock.calls).toMatchObject([[{ keyframes: PRESS_KEYFRAMES.flash }]]);
  });

  it('lets an override without feedback replace both defaults', async () => {
    const overrides = [{ elementId: 'btnLight', animation: 'none', soundId: null } as const];
    const { playSound, onEffect, pressElement } = await startController({ defaultAnimation: 'flash', defaultSoundId: 4, overrides });

    pressElement('btnLight');

    expect(playSound).not.toHaveBeenCalled();
    expect(onEffect).not.toHaveBeenCalled();
  });

  it('ignores presses after it stops', async () => {
    const { playSound, pressElement, stop } = await startController({ defaultSoundId: 4 });

    stop();
    pressElement('btnLight');

    expect(playSound).not.toHaveBeenCalled();
  });
});
