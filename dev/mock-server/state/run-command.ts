import type { VariableStore } from './variable-store';
import { z } from 'zod';

const updateValueSchema = z.object({
  message: z.literal('indigo.variable.updateValue'),
  objectId: z.number().int(),
  parameters: z.object({ value: z.string() }),
});

const requestIdSchema = z.object({ id: z.string() });

export type CommandError = { error: string; id: string | null; validationErrors: Record<string, string> };

export function getRequestId(message: unknown): string | null {
  return requestIdSchema.safeParse(message).data?.id ?? null;
}

/** Runs a command from the HTTP API or the variable feed. Returns null on success. */
export function runCommand(command: unknown, variables: VariableStore): CommandError | null {
  const createError = (validationErrors: Record<string, string>): CommandError =>
    ({ error: 'invalid command payload received', id: getRequestId(command), validationErrors });

  const result = updateValueSchema.safeParse(command);
  if (!result.success) {
    return createError(Object.fromEntries(result.error.issues.map(issue => [issue.path.join('.') || 'message', issue.message])));
  }
  const { objectId, parameters } = result.data;
  const variable = variables.find(objectId);
  if (!variable || variable.readOnly) {
    return createError({ objectId: `variable ${objectId} ${variable ? 'is read-only' : 'does not exist'}` });
  }
  variables.update(objectId, { value: parameters.value });
  return null;
}
