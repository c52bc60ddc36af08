import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/stores/app-context';

/** Returns a function that gives a bound variable's last known name, or "Variable 1001" when it has none. */
export function useGetVariableName(): (variableId: number) => string {
  const { t } = useTranslation();
  const variableNames = useRuntime(runtime => runtime.variableNames);
  return variableId => variableNames[variableId] ?? t('common.variableById', { id: variableId });
}
