import { z } from 'zod';
import { objectIdSchema } from '@/lib/indigo/object-id';
import { sizeSchema } from '@/lib/page-bridge/page-messages';

const serverStateSchema = z.object({
  /** The page to resume after a relaunch. Null means the default page. */
  currentPageId: objectIdSchema.nullable(),
  /** The pushed page while it is displayed, which permits it although it is not on the allowlist. */
  lastServerPageId: objectIdSchema.nullable(),
  /** A pushed page that has not loaded yet. */
  pendingServerPageId: objectIdSchema.nullable(),
  /** The pushed page was left, and the page variable still holds its ID. */
  isPageClearPending: z.boolean(),
  /** The last value seen of each bound variable, by variable ID. */
  lastVariableValues: z.record(z.string(), z.string()),
  /** The brightness variable's last valid value and the time at which it changed. */
  serverBrightness: z.object({ value: z.number().min(0).max(1), updatedAt: z.number() }).nullable(),
  /** Page metadata by page ID, kept so that names appear offline. */
  knownPages: z.record(z.string(), z.object({ name: z.string(), size: sizeSchema.nullable() })),
  /** Names by variable ID, kept so that they appear offline. */
  variableNames: z.record(z.string(), z.string()),
});

export const runtimeSchema = z.object({
  ...serverStateSchema.shape,
  configured: z.boolean(),
  lastSplashVersion: z.string(),
  hasPin: z.boolean(),
  failedAttempts: z.int().min(0),
  lockedUntil: z.number().nullable(),
});

/** State that the app persists for itself. It is not part of a backup. Times are epoch milliseconds. */
export type RuntimeState = z.infer<typeof runtimeSchema>;

/** The part of the runtime state that is reset when the server changes. */
export const DEFAULT_SERVER_STATE: z.infer<typeof serverStateSchema> = {
  currentPageId: null,
  lastServerPageId: null,
  pendingServerPageId: null,
  isPageClearPending: false,
  lastVariableValues: {},
  serverBrightness: null,
  knownPages: {},
  variableNames: {},
};

export const DEFAULT_RUNTIME_STATE: RuntimeState = {
  ...DEFAULT_SERVER_STATE,
  configured: false,
  lastSplashVersion: '',
  hasPin: false,
  failedAttempts: 0,
  lockedUntil: null,
};
