import type { Settings } from '@/stores/settings-schema';

type VariableSettings = Pick<Settings, 'variables' | 'statusVariables'>;

/** Null stands for an unbound role. */
export function listInputVariableIds({ variables }: VariableSettings): (number | null)[] {
  return [variables.pageVarId, variables.brightnessVarId, variables.soundVarId];
}

export function listVariableIds(settings: VariableSettings): (number | null)[] {
  return [...listInputVariableIds(settings), ...Object.values(settings.statusVariables)];
}
