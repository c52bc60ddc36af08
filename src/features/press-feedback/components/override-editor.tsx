import type { SoundChoices } from '../sound-choices';
import type { VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import type { ElementOverride } from '@/lib/page-bridge/press-feedback';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmSheet, Group, Sheet, showToast } from '@/components/ui';
import { useAppContext, useSettings } from '@/stores/app-context';
import { useGetElementName } from '../hooks/use-get-element-name';
import { createElementIdSchema, saveOverride } from '../overrides';
import { AnimationPicker } from './animation-picker';
import { ElementIdField } from './element-id-field';
import { SoundRow } from './sound-row';

type OverrideEditorProps = {
  /** Absent for a new override. */
  override?: ElementOverride;
  bridge: VisiblePageBridge;
  soundChoices: SoundChoices;
  onClose: () => void;
};

export function OverrideEditor({ override, bridge, soundChoices, onClose }: OverrideEditorProps) {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const getElementName = useGetElementName();
  const { defaultAnimation, defaultSoundId, overrides } = useSettings(settings => settings.pressFeedback);
  const [pendingAction, setPendingAction] = useState<'discard' | 'delete' | null>(null);
  const otherOverrides = overrides.filter(candidate => candidate.elementId !== override?.elementId);
  const elementIdSchema = createElementIdSchema(otherOverrides);

  function storeAndClose(nextOverrides: ElementOverride[]): void {
    updateSettings('pressFeedback', { overrides: nextOverrides });
    onClose();
  }

  const form = useForm({
    defaultValues: override ?? { elementId: '', animation: defaultAnimation, soundId: defaultSoundId },
    onSubmit: ({ value }) => storeAndClose(saveOverride(overrides, { ...value, elementId: elementIdSchema.parse(value.elementId) }, override?.elementId)),
    // On a small screen, the field and its error can be scrolled out of view.
    onSubmitInvalid: () => showToast(t('pressFeedback.editor.notSaved'), 'error'),
  });
  const hasChanges = useStore(form.store, state => !state.isDefaultValue);

  return (
    <>
      <Sheet
        title={t(override ? 'pressFeedback.editor.editTitle' : 'pressFeedback.editor.addTitle')}
        hasDraft={hasChanges}
        onClose={hasChanges ? () => setPendingAction('discard') : onClose}
      >
        <form.Field name="elementId" validators={{ onChange: elementIdSchema }}>
          {field => <ElementIdField bridge={bridge} value={field.state.value} error={field.state.meta.errors[0]?.message} onChange={field.handleChange} />}
        </form.Field>
        <Group>
          <form.Field name="animation">
            {field => <AnimationPicker label={t('pressFeedback.editor.animation')} value={field.state.value} onChange={field.handleChange} />}
          </form.Field>
          <form.Field name="soundId">
            {field => <SoundRow title={t('pressFeedback.editor.sound')} soundChoices={soundChoices} soundId={field.state.value} onChange={field.handleChange} />}
          </form.Field>
        </Group>
        <View className="gap-3">
          <Button label={t('common.save')} onPress={form.handleSubmit} />
          {override && <Button label={t('pressFeedback.editor.delete')} variant="danger" onPress={() => setPendingAction('delete')} />}
        </View>
      </Sheet>
      {pendingAction === 'discard' && (
        <ConfirmSheet
          title={t('settings.discard.title')}
          description={t('settings.discard.description')}
          confirmLabel={t('settings.discard.confirm')}
          onConfirm={onClose}
          onClose={() => setPendingAction(null)}
        />
      )}
      {pendingAction === 'delete' && override && (
        <ConfirmSheet
          title={t('pressFeedback.editor.deleteTitle')}
          description={t('pressFeedback.editor.deleteDescription', { name: getElementName(override.elementId) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => storeAndClose(otherOverrides)}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}
