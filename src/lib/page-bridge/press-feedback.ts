export const PRESS_ANIMATIONS = ['none', 'pulse', 'shrink', 'flash', 'ripple'] as const;
export type PressAnimation = (typeof PRESS_ANIMATIONS)[number];

export type ElementFeedback = { animation: PressAnimation; soundId: number | null };
export type ElementOverride = ElementFeedback & { elementId: string };

export type PressFeedback = {
  defaultAnimation: PressAnimation;
  defaultSoundId: number | null;
  overrides: ElementOverride[];
};

export type PressKeyframes = {
  /** `element` animations transform the pressed element in the page. `overlay` animations are drawn above the page by the app. */
  target: 'element' | 'overlay';
  durationMs: number;
  /** Keyframe positions from 0 to 1. `scales` and `opacities` have one value for each. */
  offsets: number[];
  scales: number[];
  opacities: number[];
};

export const PRESS_KEYFRAMES: Record<Exclude<PressAnimation, 'none'>, PressKeyframes> = {
  pulse: { target: 'element', durationMs: 260, offsets: [0, 0.35, 1], scales: [1.02, 1.1, 1], opacities: [1, 1, 1] },
  shrink: { target: 'element', durationMs: 220, offsets: [0, 0.35, 1], scales: [0.97, 0.9, 1], opacities: [1, 1, 1] },
  flash: { target: 'overlay', durationMs: 280, offsets: [0, 0.2, 1], scales: [1, 1, 1], opacities: [0.45, 0.6, 0] },
  ripple: { target: 'overlay', durationMs: 450, offsets: [0, 0.5, 1], scales: [0.15, 0.75, 1], opacities: [0.5, 0.35, 0] },
};

export function resolvePressFeedback(feedback: PressFeedback, elementId: string): ElementFeedback {
  const override = feedback.overrides.find(candidate => candidate.elementId === elementId);
  return override ?? { animation: feedback.defaultAnimation, soundId: feedback.defaultSoundId };
}
