import type { VariablesController } from '../variables-controller';
import { useTranslation } from 'react-i18next';
import { useBindings } from './use-bindings';

export function useVariablesSummary(controller: VariablesController): string {
  const { t } = useTranslation();
  const bindings = useBindings(controller).filter(binding => binding.state !== 'unbound');
  const missingCount = bindings.filter(binding => binding.state === 'missing').length;
  if (missingCount > 0)
    return t('variables.summary.missing', { count: missingCount });
  if (bindings.length === 0)
    return t('variables.summary.none');
  return bindings.map(({ role }, index) => t(`variables.roles.${role}.${index === 0 ? 'title' : 'noun'}`)).join(', ');
}
