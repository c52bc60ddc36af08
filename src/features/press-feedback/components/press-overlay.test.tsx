import type { PressEffect } from '../press-effect';
import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { PRESS_KEYFRAMES } from '@/lib/page-bridge/press-feedback';
import { createSignal } from '@/lib/signal';
import { createPressEffect } from '../press-effect';
import { PressOverlay } from './press-overlay';

const FRAME_DURATION_MS = 17;

const getStyles = (testId: string) => screen.getAllByTestId(testId, { includeHiddenElements: true }).map(view => getAnimatedStyle(view));

function renderOverlay() {
  const effects = createSignal<PressEffect>();
  const onRender = jest.fn();
  render(<Profiler id="overlay" onRender={onRender}><PressOverlay controller={{ start: () => () => {}, onPressEffect: effects.subscribe }} /></Profiler>);
  onRender.mockClear();

  function playRipple(x = 100): void {
    const effect = createPressEffect('ripple', { rectangle: { x, y: 200, width: 80, height: 40 }, cornerRadius: 8, point: { x, y: 200 } });
    if (effect)
      effects.emit(effect);
    jest.advanceTimersByTime(2 * FRAME_DURATION_MS);
  }

  return { onRender, playRipple };
}

describe('press overlay', () => {
  it('clips the effect to the pressed element', () => {
    renderOverlay().playRipple();

    expect(getStyles('press-effect-clip')[0]).toMatchObject({ overflow: 'hidden', left: 100, top: 200, width: 80, height: 40, borderRadius: 8 });
  });

  it('shows the effect only for its duration', () => {
    renderOverlay().playRipple();
    expect(getStyles('press-effect')[0]?.opacity).toBeGreaterThan(0.4);

    jest.advanceTimersByTime(PRESS_KEYFRAMES.ripple.durationMs);
    expect(getStyles('press-effect')[0]?.opacity).toBe(0);
  });

  it('replaces the oldest of three effects on a fourth press', () => {
    const { playRipple } = renderOverlay();

    [100, 200, 300, 400].forEach(x => playRipple(x));

    expect(getStyles('press-effect-clip').map(style => style.left)).toEqual([400, 200, 300]);
  });

  it('causes no React commit', () => {
    const { onRender, playRipple } = renderOverlay();

    playRipple();

    expect(onRender).not.toHaveBeenCalled();
  });

  it('takes no touches', () => {
    renderOverlay();

    expect(screen.getByTestId('press-overlay', { includeHiddenElements: true })).toHaveProp('pointerEvents', 'none');
  });
});
