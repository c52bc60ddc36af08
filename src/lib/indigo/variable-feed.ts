import type { Unsubscribe } from '@/lib/signal';

export type IndigoVariable = { id: number; name: string; value: string; readOnly: boolean };

export type VariableFeedEvent
  /** Every variable was read, which happens once on each connect. */
  = | { type: 'list' }
  /** A live change of the variable's value. */
    | { type: 'update'; variableId: number; value: string }
    | { type: 'add' | 'rename' | 'delete'; variableId: number };

/** The server's variables, across reconnects. */
export type VariableFeed = {
  /** Fires for every variable on the server, after `getVariable` reflects the event. */
  onEvent: (listener: (event: VariableFeedEvent) => void) => Unsubscribe;
  /** Returns the last known state, or undefined when the server has not listed the variable. */
  getVariable: (variableId: number) => IndigoVariable | undefined;
  /** Sends the value on the socket. Returns false when there is no connection. */
  writeVariable: (variableId: number, value: string) => boolean;
};
