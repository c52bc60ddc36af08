import type { Note, Overtone, SoundRecipe } from './synthesize';

const FUNDAMENTAL: Overtone = { ratio: 1, gain: 1, decayRatio: 1 };
const SINE = [FUNDAMENTAL];
const WOOD = [FUNDAMENTAL, { ratio: 2.57, gain: 0.35, decayRatio: 0.4 }];
const MARIMBA = [FUNDAMENTAL, { ratio: 4, gain: 0.25, decayRatio: 0.25 }];
const PLUCK = [FUNDAMENTAL, { ratio: 2, gain: 0.4, decayRatio: 0.6 }, { ratio: 3, gain: 0.15, decayRatio: 0.35 }];
const REED = [FUNDAMENTAL, { ratio: 3, gain: 0.3, decayRatio: 1 }, { ratio: 5, gain: 0.1, decayRatio: 0.8 }];
// The slightly detuned second component makes the tone beat like a struck metal bar.
const BELL = [
  FUNDAMENTAL,
  { ratio: 1.003, gain: 0.25, decayRatio: 1.1 },
  { ratio: 2.76, gain: 0.25, decayRatio: 0.4 },
  { ratio: 5.4, gain: 0.08, decayRatio: 0.15 },
];

/** Frequencies in hertz. */
const PITCHES = { E4: 329.63, G4: 392, C5: 523.25, D5: 587.33, E5: 659.25, G5: 783.99, A5: 880, C6: 1046.5, D6: 1174.66, E6: 1318.51, A6: 1760 };

/** Plays `pitches` one after another. Null is a rest. */
function createMelody(pitches: (keyof typeof PITCHES | null)[], stepSeconds: number, voice: Pick<Note, 'timbre' | 'decaySeconds'>): Note[] {
  return pitches.flatMap((pitch, index) => pitch === null ? [] : [{ ...voice, frequency: PITCHES[pitch], startSeconds: index * stepSeconds }]);
}

/** Recipes by file name. */
export const SOUND_RECIPES: Record<string, SoundRecipe> = {
  'soft-click': { durationMs: 70, notes: [{ timbre: SINE, frequency: 1100, decaySeconds: 0.008, glideRate: -6 }] },
  'wood-tap': { durationMs: 110, notes: [{ timbre: WOOD, frequency: 720, decaySeconds: 0.018 }] },
  'bubble': { durationMs: 120, notes: [{ timbre: SINE, frequency: 420, decaySeconds: 0.028, glideRate: 28 }] },
  'glass-tick': { durationMs: 140, notes: [{ timbre: WOOD, frequency: 2350, decaySeconds: 0.022 }] },
  'switch-on': { durationMs: 240, notes: createMelody(['D5', 'A5'], 0.07, { timbre: MARIMBA, decaySeconds: 0.035 }) },
  'switch-off': { durationMs: 240, notes: createMelody(['A5', 'D5'], 0.07, { timbre: MARIMBA, decaySeconds: 0.035 }) },
  'success': { durationMs: 700, notes: createMelody(['C5', 'E5', 'G5', 'C6'], 0.075, { timbre: PLUCK, decaySeconds: 0.11 }) },
  'error': { durationMs: 500, notes: createMelody(['G4', 'E4'], 0.16, { timbre: REED, decaySeconds: 0.08 }) },
  'chime': { durationMs: 1400, notes: [{ timbre: BELL, frequency: PITCHES.C6, decaySeconds: 0.33 }] },
  'marimba': { durationMs: 1000, notes: createMelody(['G5', 'D5', 'A5', 'D6'], 0.14, { timbre: MARIMBA, decaySeconds: 0.13 }) },
  'doorbell': { durationMs: 2400, notes: createMelody(['E5', 'C5'], 0.55, { timbre: BELL, decaySeconds: 0.5 }) },
  'alarm': {
    durationMs: 2600,
    notes: createMelody(['A5', 'D6', 'A5', 'D6', 'A5', 'D6', null, 'A5', 'D6', 'A5', 'D6', 'A5', 'D6'], 0.18, { timbre: REED, decaySeconds: 0.12 }),
  },
  'clock-tower': { durationMs: 3000, notes: createMelody(['E5', 'C5', 'D5', 'G4'], 0.45, { timbre: BELL, decaySeconds: 0.45 }) },
  'timer': { durationMs: 1300, notes: createMelody(['A6', 'A6', 'E6', null, null, 'A6', 'A6', 'E6'], 0.14, { timbre: PLUCK, decaySeconds: 0.05 }) },
};
