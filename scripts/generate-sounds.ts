import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { measureLoudness, measurePeak, normalizeLoudness } from './sounds/loudness';
import { SOUND_RECIPES } from './sounds/recipes';
import { synthesizeSound } from './sounds/synthesize';
import { encodeWav } from './sounds/wav';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');

const durations: Record<string, number> = {};
for (const [name, recipe] of Object.entries(SOUND_RECIPES)) {
  const samples = normalizeLoudness(synthesizeSound(recipe));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples));
  durations[name] = recipe.durationMs;
  console.log(`${name}.wav: ${recipe.durationMs} ms, loudness ${measureLoudness(samples).toFixed(1)} dBFS, peak ${measurePeak(samples).toFixed(2)}`);
}
writeFileSync(path.join(OUTPUT_DIRECTORY, 'durations.json'), `${JSON.stringify(durations, null, 2)}\n`);
