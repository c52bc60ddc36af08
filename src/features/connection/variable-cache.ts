import type { IndigoVariable, VariableFeedEvent } from '@/lib/indigo/variable-feed';
import type { VariableMessage } from '@/lib/indigo/wire-schemas';
import { createSignal } from '@/lib/signal';

/** Holds the server's variables outside the stores, so that an unbound update causes no write and no render. */
export function createVariableCache() {
  const variables = new Map<number, IndigoVariable>();
  const events = createSignal<VariableFeedEvent>();

  function applyChange(variableId: number, { field, text }: { field: 'name' | 'value'; text: string }): void {
    const variable = variables.get(variableId);
    if (!variable)
      return;
    variables.set(variableId, { ...variable, [field]: text });
    events.emit(field === 'value' ? { type: 'update', variableId, value: text } : { type: 'rename', variableId });
  }

  function applyMessage(message: VariableMessage): void {
    switch (message.message) {
      case 'refresh':
        variables.clear();
        message.list?.forEach(variable => variables.set(variable.id, variable));
        return events.emit({ type: 'list' });
      case 'patch':
        return message.patch.forEach(change => applyChange(message.objectId, change));
      case 'add':
        variables.set(message.objectDict.id, message.objectDict);
        return events.emit({ type: 'add', variableId: message.objectDict.id });
      case 'delete':
        variables.delete(message.objectId);
        return events.emit({ type: 'delete', variableId: message.objectId });
    }
  }

  /** Selects the shortest value, since the reply to every heartbeat carries it. */
  function getHeartbeatVariableId(): number | undefined {
    let shortestVariable: IndigoVariable | undefined;
    for (const variable of variables.values()) {
      if (!shortestVariable || variable.value.length < shortestVariable.value.length)
        shortestVariable = variable;
    }
    return shortestVariable?.id;
  }

  return {
    applyMessage,
    getHeartbeatVariableId,
    clear: () => variables.clear(),
    getVariable: (variableId: number) => variables.get(variableId),
    onEvent: events.subscribe,
  };
}

export type VariableCache = ReturnType<typeof createVariableCache>;
