import { createPressEffect } from './press-effect';

const PRESS = { rectangle: { x: 100, y: 200, width: 50, height: 40 }, cornerRadius: 8, point: { x: 110, y: 230 } };

describe('createPressEffect', () => {
  it.each(['none', 'pulse', 'shrink'] as const)('draws nothing for %s', (animation) => {
    expect(createPressEffect(animation, PRESS)).toBeNull();
  });

  it.each(['flash', 'ripple'] as const)('clips a %s to the element', (animation) => {
    expect(createPressEffect(animation, PRESS)?.clip).toEqual({ rectangle: PRESS.rectangle, cornerRadius: 8 });
  });

  it('covers the element with a flash', () => {
    expect(createPressEffect('flash', PRESS)?.shape).toEqual({ rectangle: { x: 0, y: 0, width: 50, height: 40 }, cornerRadius: 8 });
  });

  it('spreads a ripple from the touch to the farthest corner', () => {
    expect(createPressEffect('ripple', PRESS)?.shape).toEqual({ rectangle: { x: -40, y: -20, width: 100, height: 100 }, cornerRadius: 50 });
  });
});
