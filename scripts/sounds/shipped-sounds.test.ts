import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import durations from '../../assets/sounds/durations.json';
import { measureLoudness, measurePeak, normalizeLoudness, TARGET_LOUDNESS_DB } from './loudness';
import { SOUND_RECIPES } from './recipes';
import { synthesizeSound } from './synthesize';
import { decodeWav, SAMPLE_RATE } from './wav';

const SOUNDS_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const readSamples = (name: string) => decodeWav(readFileSync(path.join(SOUNDS_DIRECTORY, `${name}.wav`)));

it('measures a full-scale 2 kHz sine at about -3 dBFS', () => {
  const samples = Array.from({ length: SAMPLE_RATE }, (_, index) => Math.sin(2 * Math.PI * 2000 * index / SAMPLE_RATE));
  expect(measureLoudness(samples)).toBeCloseTo(-3.4, 0);
});

it('ships at least 12 different files', () => {
  const fileNames = readdirSync(SOUNDS_DIRECTORY).filter(fileName => fileName.endsWith('.wav'));
  const contents = new Set(fileNames.map(fileName => readFileSync(path.join(SOUNDS_DIRECTORY, fileName), 'base64')));
  expect(contents.size).toBe(fileNames.length);
  expect(contents.size).toBeGreaterThanOrEqual(12);
});

describe.each(Object.entries(SOUND_RECIPES))('%s.wav', (name, recipe) => {
  const samples = readSamples(name);

  it('is within 0.5 dB of the common loudness', () => {
    expect(Math.abs(measureLoudness(samples) - TARGET_LOUDNESS_DB)).toBeLessThan(0.5);
  });

  it('does not clip', () => {
    expect(measurePeak(samples)).toBeLessThan(0.9);
  });

  it('starts and ends in silence', () => {
    expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  });

  it('has the duration that the app shows', () => {
    expect(durations).toHaveProperty(name, Math.round(samples.length / SAMPLE_RATE * 1000));
  });

  it('matches its recipe', () => {
    const differences = normalizeLoudness(synthesizeSound(recipe)).map((sample, index) => sample - (samples[index] ?? 1));
    expect(measurePeak(differences)).toBeLessThan(0.001);
  });
});
