import type { VariableRole } from '../variable-roles';
import type { SearchItem } from '@/components/ui';
import type { IndigoVariable } from '@/lib/indigo/variable-feed';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LoadingState, SearchList, Sheet } from '@/components/ui';
import { useFailureText } from '@/components/use-failure-text';
import { fetchVariables } from '@/lib/indigo/http-client';
import { getFailureReason, IndigoError } from '@/lib/indigo/indigo-error';
import { useAppContext, useServerAccess, useSettings } from '@/stores/app-context';
import { useCreateExcerpt } from '../hooks/use-create-excerpt';
import { findRole, getVariableId } from '../variable-roles';

/** Avoids `localeCompare`, which on Hermes makes a platform call for each of tens of thousands of comparisons. */
function compareTitles(first: SearchItem, second: SearchItem): number {
  return first.title.toLowerCase() < second.title.toLowerCase() ? -1 : 1;
}

function useVariablesQuery() {
  const { platform } = useAppContext();
  const access = useServerAccess();
  return useQuery({
    queryKey: ['variables', access?.origin],
    queryFn: ({ signal }) => access ? fetchVariables(platform, access, signal) : Promise.reject(new IndigoError('authRefused')),
  });
}

function useSearchItems(variables: IndigoVariable[] | undefined): SearchItem[] {
  const { t } = useTranslation();
  const settings = useSettings(state => state);
  const createExcerpt = useCreateExcerpt();

  return useMemo(() => {
    // Translated once, since the list can hold thousands of variables.
    const idLabel = t('variables.picker.id');
    const emptyLabel = t('variables.state.empty');

    function describeVariable({ id, readOnly }: IndigoVariable): string {
      const role = findRole(settings, id);
      if (role)
        return `${idLabel} ${id} · ${t('variables.picker.linked', { role: t(`variables.roles.${role}.noun`) })}`;
      return readOnly ? `${idLabel} ${id} · ${t('variables.picker.readOnly')}` : `${idLabel} ${id}`;
    }

    return (variables ?? [])
      .map(variable => ({
        id: variable.id,
        title: createExcerpt(variable.name),
        description: describeVariable(variable),
        value: createExcerpt(variable.value) || emptyLabel,
      }))
      .sort(compareTitles);
  }, [variables, settings, createExcerpt, t]);
}

type VariablePickerProps = { role: VariableRole; onSelect: (variableId: number) => void; onClose: () => void };

export function VariablePicker({ role, onSelect, onClose }: VariablePickerProps) {
  const { t } = useTranslation();
  const selectedId = useSettings(settings => getVariableId(settings, role));
  const query = useVariablesQuery();
  const items = useSearchItems(query.data);
  const failureText = useFailureText(getFailureReason(query.error));

  function renderPlaceholder() {
    if (items.length > 0)
      return null;
    if (query.isFetching)
      return <LoadingState label={t('variables.picker.loading')} />;
    const retryButton = <Button label={t('common.retry')} variant="secondary" size="small" onPress={query.refetch} />;
    if (query.isError)
      return <EmptyState icon="lan-disconnect" tint="red" {...failureText}>{retryButton}</EmptyState>;
    return <EmptyState icon="variable" title={t('variables.picker.empty.title')} description={t('variables.picker.empty.description')}>{retryButton}</EmptyState>;
  }

  return (
    <Sheet title={t('variables.picker.title', { role: t(`variables.roles.${role}.title`) })} onClose={onClose} isFullHeight>
      <SearchList items={items} selectedIds={selectedId === null ? [] : [selectedId]} onSelect={onSelect} placeholder={renderPlaceholder()} />
    </Sheet>
  );
}
