import type { IndigoVariable, VariableFeedEvent } from '@/lib/indigo/variable-feed';
import type { VariableMessage } from '@/lib/indigo/wire-schemas';
import { createSignal } from '@/lib/signal';

/** Far above any command, and low enough that a value can be kept in memory and in storage. */
export const MAX_VARIABLE_VALUE_LENGTH = 10_000;

/** Holds the server's variables outside the stores, so that an unbound update causes no write and no render. */
export function createVariableCache(onOversizedValue: (variableId: number, value: string) => void) {
  const variables = new Map<number, IndigoVariable>();
  const events = createSignal<VariableFeedEvent>();

  /** An oversized value is stored as empty, and the result is then false. */
  function storeVariable(variable: IndigoVariable): boolean {
    const isOversized = variable.value.length > MAX_VARIABLE_VALUE_LENGTH;
    variables.set(variable.id, isOversized ? { ...variable, value: '' } : variable);
    if (isOversized)
      onOversizedValue(variable.id, variable.value);
    return !isOversized;
  }

  function applyChange(variableId: number, { field, text }: { field: 'name' | 'value'; text: string }): void {
    const variable = variables.get(variableId);
    if (variable && storeVariable({ ...variable, [field]: text }))
      events.emit(field === 'value' ? { type: 'update', variableId, value: text } : { type: 'rename', variableId });
  }

  function applyMessage(message: VariableMessage): void {
    switch (message.message) {
      case 'refresh':
        variables.clear();
        message.list?.forEach(storeVariable);
        return events.emit({ type: 'list' });
      case 'patch':
        return message.patch.forEach(change => applyChange(message.objectId, change));
      case 'add':
        storeVariable(message.objectDict);
        return events.emit({ type: 'add', variableId: message.objectDict.id });
      case 'delete':
        variables.delete(message.objectId);
        return events.emit({ type: 'delete', variableId: message.objectId });
    }
  }

  /** Prefers a read-only variable, which Indigo maintains itself and whose value is short. */
  function getHeartbeatVariableId(): number | undefined {
    const candidates = [...variables.values()];
    return (candidates.find(variable => variable.readOnly) ?? candidates[0])?.id;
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
