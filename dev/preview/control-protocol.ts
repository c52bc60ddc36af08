import { z } from 'zod';

/** The control panel's endpoint: GET returns `ServerStatus`, and POST runs a `ServerCommand` first. */
export const CONTROL_PATH = '/preview/control';

export const serverCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setVariable'), variableId: z.int(), value: z.string() }),
  z.object({ type: z.literal('stop') }),
  z.object({ type: z.literal('restart') }),
]);

export type ServerCommand = z.infer<typeof serverCommandSchema>;

export type MockStatus = {
  isRunning: boolean;
  /** Values by variable ID. */
  variableValues: Record<number, string>;
};

export type ServerStatus = {
  proxyPort: number;
  upstreamHost: string;
  /** Null when the proxy forwards to a real server. */
  mock: MockStatus | null;
};
