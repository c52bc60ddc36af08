import type { VariablesController } from '../variables-controller';
import { useTranslation } from 'react-i18next';
import { VARIABLE_ROLES } from '../variable-roles';
import { useBindings } from './use-bindings';

/** More roles than this do not fit on one line. */
const MAX_LISTED_ROLE_COUNT = 3;

export function useVariablesSummary(controller: VariablesController): string {
  const { t } = useTranslation();
  const bindings = useBindings(controller).filter(binding => binding.state !== 'unbound');
  const missingCount = bindings.filter(binding => binding.state === 'missing').length;
  if (missingCount > 0)
    return t('variables.summary.missing', { count: missingCount });
  if (bindings.length === 0)
    return t('variables.summary.none');
  if (bindings.length > MAX_LISTED_ROLE_COUNT)
    return t('variables.overview.linkedCount', { count: bindings.length, total: VARIABLE_ROLES.length });
  return bindings.map(({ role }, index) => t(`variables.roles.${role}.${index === 0 ? 'title' : 'noun'}`)).join(', ');
}
