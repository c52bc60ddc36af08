import { SAMPLE_RATE } from './wav';

const ATTACK_SECONDS = 0.0015;
const FADE_OUT_FRACTION = 0.2;

/** A sine component of a note. `ratio` multiplies the note's frequency, and `decayRatio` its decay time. */
export type Overtone = { ratio: number; gain: number; decayRatio: number };

export type Note = {
  timbre: Overtone[];
  frequency: number;
  /** The time in which the amplitude falls to 1/e. */
  decaySeconds: number;
  startSeconds?: number;
  /** Glides the pitch linearly, as a fraction of `frequency` per second. */
  glideRate?: number;
};

export type SoundRecipe = { durationMs: number; notes: Note[] };

function getNoteSample({ timbre, frequency, decaySeconds, startSeconds = 0, glideRate = 0 }: Note, seconds: number): number {
  const elapsed = seconds - startSeconds;
  if (elapsed < 0)
    return 0;
  const phase = 2 * Math.PI * frequency * (elapsed + glideRate * elapsed ** 2 / 2);
  const attackGain = Math.min(1, elapsed / ATTACK_SECONDS);
  return timbre.reduce(
    (sum, { ratio, gain, decayRatio }) => sum + attackGain * gain * Math.exp(-elapsed / (decaySeconds * decayRatio)) * Math.sin(phase * ratio),
    0,
  );
}

/** Sums the decaying sines of `notes`, and fades the end to silence. */
export function synthesizeSound({ durationMs, notes }: SoundRecipe): number[] {
  const sampleCount = Math.round(durationMs / 1000 * SAMPLE_RATE);
  return Array.from({ length: sampleCount }, (_, index) => {
    const fadeGain = Math.min(1, (sampleCount - 1 - index) / (sampleCount * FADE_OUT_FRACTION));
    return fadeGain * notes.reduce((sum, note) => sum + getNoteSample(note, index / SAMPLE_RATE), 0);
  });
}
