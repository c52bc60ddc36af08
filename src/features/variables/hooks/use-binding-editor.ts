import type { Binding } from '../binding-state';
import type { VariablesController } from '../variables-controller';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useDraftText } from '@/components/ui';
import { parseObjectId } from '@/lib/indigo/object-id';
import { useAppContext } from '@/stores/app-context';
import { checkBinding } from '../check-binding';
import { saveVariableId } from '../variable-roles';
import { useCreateExcerpt } from './use-create-excerpt';

type EditorSheet
  = | { type: 'picker' | 'unbind' }
    | { type: 'confirmation'; variableId: number; title: string; description: string };

/** Holds the typed ID and the open sheet of one binding, and saves what the owner enters or picks. */
export function useBindingEditor(controller: VariablesController, { role, variableId: savedId }: Binding) {
  const { t } = useTranslation();
  const { stores } = useAppContext();
  const createExcerpt = useCreateExcerpt();
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  // A ref, because the typed ID is also committed during unmount, when state no longer updates.
  const isUnconfirmedRef = useRef(false);
  const draft = useDraftText(savedId === null ? '' : String(savedId), commitText);

  function showSheet(nextSheet: EditorSheet | null): void {
    isUnconfirmedRef.current = nextSheet?.type === 'confirmation';
    setSheet(nextSheet);
  }

  function saveBinding(variableId: number | null): void {
    draft.discard();
    saveVariableId(stores, role, variableId);
  }

  /** Saves the binding or asks for confirmation. Returns an error message when the variable is refused. */
  function requestBinding(variableId: number): string | undefined {
    const lookup = controller.findVariable(variableId);
    const check = checkBinding(stores.settings.getState(), { role, variableId, lookup });
    if (check.result === 'otherRole')
      return t('variables.errors.otherRole', { role: t(`variables.roles.${check.role}.noun`) });
    if (check.result === 'readOnly')
      return t('variables.errors.readOnly');
    if (check.result === 'accepted')
      return void saveBinding(variableId);
    const { name, value } = lookup.status === 'found' ? lookup.variable : { name: t('common.variableById', { id: variableId }), value: '' };
    showSheet({
      type: 'confirmation',
      variableId,
      title: t('variables.confirm.title', { name: createExcerpt(name) }),
      description: t(`variables.confirm.${check.risk}`, { value: createExcerpt(value) }),
    });
  }

  function commitText(text: string): string | undefined {
    if (text.trim() === '')
      return void saveBinding(null);
    const variableId = parseObjectId(text);
    return variableId === null ? t('common.invalidId') : requestBinding(variableId);
  }

  function pickVariable(variableId: number): void {
    const error = requestBinding(variableId);
    if (error)
      showToast(error, 'error');
    else if (!isUnconfirmedRef.current)
      showSheet(null);
  }

  const reportUnconfirmed = useEffectEvent(() => {
    if (isUnconfirmedRef.current)
      showToast(t('variables.errors.unconfirmed', { role: t(`variables.roles.${role}.noun`) }), 'error');
  });
  useEffect(() => () => reportUnconfirmed(), []);

  return { draft, sheet, showSheet, saveBinding, pickVariable };
}
