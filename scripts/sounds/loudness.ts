import { SAMPLE_RATE } from './wav';

export const TARGET_LOUDNESS_DB = -19;
/** About the ear's integration time, so that a click and a chime of equal value sound equally loud. */
const WINDOW_LENGTH = Math.round(0.1 * SAMPLE_RATE);
const HIGH_PASS_FREQUENCY = 300;

/** Discounts the low frequencies that a tablet's speaker barely reproduces. */
function applyHighPass(samples: number[]): number[] {
  const coefficient = 1 / (1 + 2 * Math.PI * HIGH_PASS_FREQUENCY / SAMPLE_RATE);
  let output = 0;
  return samples.map((sample, index) => {
    output = coefficient * (output + sample - (samples[index - 1] ?? 0));
    return output;
  });
}

/** Returns the RMS level of the loudest 100 ms of the high-passed signal, in dB relative to full scale. */
export function measureLoudness(samples: number[]): number {
  const energies = applyHighPass(samples).map(sample => sample ** 2);
  let windowEnergy = 0;
  let maxWindowEnergy = 0;
  energies.forEach((energy, index) => {
    windowEnergy += energy - (energies[index - WINDOW_LENGTH] ?? 0);
    maxWindowEnergy = Math.max(maxWindowEnergy, windowEnergy);
  });
  return 10 * Math.log10(maxWindowEnergy / WINDOW_LENGTH);
}

export function measurePeak(samples: number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function normalizeLoudness(samples: number[]): number[] {
  const gain = 10 ** ((TARGET_LOUDNESS_DB - measureLoudness(samples)) / 20);
  return samples.map(sample => sample * gain);
}
