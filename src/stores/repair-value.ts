import { z } from 'zod';

export type RepairResult<Value> = {
  value: Value;
  /** Dotted paths of the stored values that were invalid. */
  invalidPaths: string[];
};

const recordSchema = z.record(z.string(), z.unknown());

/** Keeps every valid part of `stored`. An invalid field takes its default, and an invalid array item is dropped. */
export function repairValue<Value>(schema: z.ZodType<Value>, stored: unknown, defaults: Value): RepairResult<Value> {
  const invalidPaths: string[] = [];

  function repairField(fieldSchema: z.ZodType, field: { stored: unknown; fallback: unknown; path: string[] }): unknown {
    if (field.stored === undefined)
      return field.fallback;

    const parsed = fieldSchema.safeParse(field.stored);
    if (parsed.success)
      return parsed.data;

    const storedFields = recordSchema.safeParse(field.stored).data;
    if (fieldSchema instanceof z.ZodObject && storedFields) {
      const fallbackFields = recordSchema.parse(field.fallback);
      return Object.fromEntries(Object.entries<z.ZodType>(fieldSchema.shape).map(([key, childSchema]) => [
        key,
        repairField(childSchema, { stored: storedFields[key], fallback: fallbackFields[key], path: [...field.path, key] }),
      ]));
    }

    invalidPaths.push(field.path.join('.'));
    if (fieldSchema instanceof z.ZodArray && Array.isArray(field.stored))
      return field.stored.filter(item => z.safeParse(fieldSchema.element, item).success);
    return field.fallback;
  }

  return { value: schema.parse(repairField(schema, { stored, fallback: defaults, path: [] })), invalidPaths };
}
