import type { IndigoVariable } from './variable-feed';
import { z } from 'zod';
import { parseJson } from '@/lib/parse-json';
import { objectIdSchema } from './object-id';

export const VARIABLE_OBJECT_TYPE = 'indigo.Variable';
export const PAGE_OBJECT_TYPE = 'indigo.ControlPage';

/** An invalid item is dropped, so that one unusual object does not hide the others. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z.array(z.unknown()).transform(items => items.flatMap(item => itemSchema.safeParse(item).data ?? []));
}

const variableSchema: z.ZodType<IndigoVariable> = z.object({
  id: objectIdSchema,
  name: z.string(),
  value: z.string(),
  readOnly: z.boolean().default(false),
});

export const variableListSchema = createListSchema(variableSchema);

const dimensionSchema = z.number().positive().optional().catch(undefined);

const pageSchema = z
  .object({ id: objectIdSchema, name: z.string(), width: dimensionSchema, height: dimensionSchema })
  .transform(({ id, name, width, height }) => ({ id, name, size: width && height ? { width, height } : null }));

export type IndigoPage = z.infer<typeof pageSchema>;

export const pageListMessageSchema = z.object({ message: z.literal('refresh'), list: createListSchema(pageSchema) });

const patchedFieldSchema = z.enum(['name', 'value']);

const changeOperationSchema = z
  .tuple([z.literal('change'), z.union([patchedFieldSchema, z.tuple([patchedFieldSchema])]), z.tuple([z.unknown(), z.string()])])
  .transform(([, path, [, text]]) => ({ field: typeof path === 'string' ? path : path[0], text }));

const objectTypeSchema = z.literal(VARIABLE_OBJECT_TYPE).optional();

const variableMessageSchema = z.discriminatedUnion('message', [
  z.object({ message: z.literal('refresh'), objectType: objectTypeSchema, list: variableListSchema.optional() }),
  z.object({ message: z.literal('patch'), objectType: objectTypeSchema, objectId: objectIdSchema, patch: createListSchema(changeOperationSchema) }),
  z.object({ message: z.literal('add'), objectType: objectTypeSchema, objectDict: variableSchema }),
  z.object({ message: z.literal('delete'), objectType: objectTypeSchema, objectId: objectIdSchema }),
]);

export type VariableMessage = z.infer<typeof variableMessageSchema>;

type DecodedMessage
  = | VariableMessage
    /** `description` is the server's error text, or the undecodable message itself. */
    | { message: 'invalid'; description: string; requestId?: unknown };

const errorMessageSchema = z.object({ error: z.string(), id: z.unknown().optional() });

/** Decodes one frame of the variable feed. It never throws. */
export function decodeVariableMessage(data: unknown): DecodedMessage {
  if (typeof data !== 'string')
    return { message: 'invalid', description: '(binary)' };

  const json = parseJson(data);
  // A message with an `error` key is an error, whatever its `message` field says.
  if (typeof json === 'object' && json !== null && 'error' in json) {
    const reply = errorMessageSchema.safeParse(json).data;
    return { message: 'invalid', description: reply?.error ?? data, requestId: reply?.id };
  }
  return variableMessageSchema.safeParse(json).data ?? { message: 'invalid', description: data };
}
