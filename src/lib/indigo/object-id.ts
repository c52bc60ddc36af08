import { z } from 'zod';
import { trimInput } from './trim-input';

export const MAX_OBJECT_ID = 9_999_999_999;

/** The ID of an Indigo control page or variable. */
export const objectIdSchema = z.int().min(1).max(MAX_OBJECT_ID);

/** Parses an ID as typed, such as `102`, ` 102 ` or `102.0`. Returns null for any other text. */
export function parseObjectId(text: string): number | null {
  const digits = /^(\d+)(?:\.0+)?$/.exec(trimInput(text))?.[1];
  return objectIdSchema.safeParse(Number(digits)).data ?? null;
}
