import { clamp } from '@/lib/clamp';
import { parseObjectId } from '@/lib/indigo/object-id';
import { truncateText } from './truncate-text';

export const MAX_SPEECH_LENGTH = 500;
/** A longer value is not a command in any role. */
export const MAX_VALUE_LENGTH = 10_000;

const BRIGHTNESS_PATTERN = /^([+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+))\s*(%?)$/;
const SPEECH_PREFIX_PATTERN = /^\s*speech\s*:/i;

type SoundCommand = { type: 'sound'; soundId: number } | { type: 'speech'; text: string };

export function isEmptyValue(value: string): boolean {
  return value.trim() === '';
}

export function parsePageId(value: string): number | null {
  return value.length > MAX_VALUE_LENGTH ? null : parseObjectId(value);
}

/** Parses a fraction or a percentage, with a decimal point or comma, to a level from 0 to 1. */
export function parseBrightness(value: string): number | null {
  const match = value.length > MAX_VALUE_LENGTH ? null : BRIGHTNESS_PATTERN.exec(value.trim());
  if (!match)
    return null;
  const [, numberText = '', percentSign] = match;
  return clamp(Number(numberText.replace(',', '.')) / (percentSign ? 100 : 1), 0, 1);
}

export function parseSoundCommand(value: string): SoundCommand | null {
  if (value.length > MAX_VALUE_LENGTH)
    return null;
  if (SPEECH_PREFIX_PATTERN.test(value)) {
    const text = truncateText(value.replace(SPEECH_PREFIX_PATTERN, '').trim(), MAX_SPEECH_LENGTH);
    return text ? { type: 'speech', text } : null;
  }
  const soundId = parseObjectId(value);
  return soundId === null ? null : { type: 'sound', soundId };
}
