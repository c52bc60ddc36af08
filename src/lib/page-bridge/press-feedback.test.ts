import type { PressFeedback } from './press-feedback';
import { PRESS_KEYFRAMES, resolvePressFeedback } from './press-feedback';

const FEEDBACK: PressFeedback = {
  defaultAnimation: 'pulse',
  defaultSoundId: 1,
  overrides: [{ elementId: 'btnLight', animation: 'ripple', soundId: 3 }, { elementId: 'btnQuiet', animation: 'none', soundId: null }],
};

describe('resolvePressFeedback', () => {
  it.each([
    ['the override of an element', 'btnLight', { animation: 'ripple', soundId: 3 }],
    ['an override that turns feedback off', 'btnQuiet', { animation: 'none', soundId: null }],
    ['the defaults for any other element', 'btnFan', { animation: 'pulse', soundId: 1 }],
  ])('returns %s', (_name, elementId, expected) => {
    expect(resolvePressFeedback(FEEDBACK, elementId)).toMatchObject(expected);
  });
});

it.each(Object.entries(PRESS_KEYFRAMES))('%s has a scale and an opacity for each offset', (_name, { offsets, scales, opacities }) => {
  expect([scales.length, opacities.length]).toEqual([offsets.length, offsets.length]);
});
