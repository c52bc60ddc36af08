import type { Binding } from '../binding-state';
import type { VariablesController } from '../variables-controller';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmSheet, Group, IconButton, IconTile, IdRow, Row, SwitchRow } from '@/components/ui';
import { useAppContext, useRuntime, useSettings } from '@/stores/app-context';
import { isProblemState } from '../binding-state';
import { useBindingEditor } from '../hooks/use-binding-editor';
import { useCreateExcerpt } from '../hooks/use-create-excerpt';
import { isClearedAfterUse } from '../variable-roles';
import { ROLE_ICONS } from './role-icons';
import { VariablePicker } from './variable-picker';

function ClearAfterUseRow({ role }: { role: 'page' | 'sound' }) {
  const { t } = useTranslation();
  const { stores } = useAppContext();
  const isOn = useSettings(settings => isClearedAfterUse(settings, role));
  return (
    <SwitchRow
      title={t('variables.clearAfterUse')}
      accessibilityLabel={t('variables.clearAfterUseLabel', { role: t(`variables.roles.${role}.noun`) })}
      description={t(`variables.roles.${role}.clear`)}
      value={isOn}
      onChange={value => stores.updateSettings('variables', role === 'page' ? { clearPageAfterUse: value } : { clearSoundAfterUse: value })}
    />
  );
}

/** The card of one role: its variable's name and value, and the controls that change the binding. */
export function BindingGroup({ controller, binding }: { controller: VariablesController; binding: Binding }) {
  const { t } = useTranslation();
  const { role, variableId, state, rawValue } = binding;
  const createExcerpt = useCreateExcerpt();
  const { draft, sheet, showSheet, saveBinding, pickVariable } = useBindingEditor(controller, binding);
  const savedName = useRuntime(runtime => variableId === null ? undefined : runtime.variableNames[variableId]);
  const name = savedName ?? t('common.variableById', { id: variableId });
  const roleTitle = t(`variables.roles.${role}.title`);
  const roleNoun = t(`variables.roles.${role}.noun`);
  const closeSheet = () => showSheet(null);

  return (
    <View>
      <Group label={roleTitle} footer={t(`variables.roles.${role}.help`)}>
        {state === 'unbound'
          ? <Row leading={<IconTile name={ROLE_ICONS[role].name} tint="gray" />} title={t('variables.state.unbound')} description={t(`variables.roles.${role}.purpose`)} />
          : (
              <Row
                leading={<IconTile {...ROLE_ICONS[role]} />}
                title={name}
                description={t(`variables.state.${state}`, { value: createExcerpt(rawValue) })}
                descriptionTone={isProblemState(state) ? 'danger' : 'muted'}
              >
                <IconButton icon="link-variant-off" label={t('variables.unbind.label', { role: roleNoun })} onPress={() => showSheet({ type: 'unbind' })} />
              </Row>
            )}
        <IdRow title={t('variables.idTitle')} inputLabel={t('variables.idLabel', { role: roleTitle })} draft={draft}>
          <Button
            label={t('common.choose')}
            accessibilityLabel={t('variables.chooseLabel', { role: roleNoun })}
            variant="secondary"
            size="small"
            onPress={() => showSheet({ type: 'picker' })}
          />
        </IdRow>
        {(role === 'page' || role === 'sound') && <ClearAfterUseRow role={role} />}
      </Group>
      {sheet?.type === 'picker' && <VariablePicker role={role} onSelect={pickVariable} onClose={closeSheet} />}
      {sheet?.type === 'confirmation' && (
        <ConfirmSheet
          title={sheet.title}
          description={sheet.description}
          confirmLabel={t('variables.confirm.button')}
          isDestructive={false}
          onConfirm={() => saveBinding(sheet.variableId)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'unbind' && (
        <ConfirmSheet
          title={t('variables.unbind.title', { name })}
          description={t('variables.unbind.description')}
          confirmLabel={t('variables.unbind.button')}
          onConfirm={() => saveBinding(null)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
