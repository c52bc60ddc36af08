import type { SoundChoices } from '../sound-choices';
import type { VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import type { ElementOverride } from '@/lib/page-bridge/press-feedback';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui';
import { useAppContext, useSettings } from '@/stores/app-context';
import { AnimationPicker } from './animation-picker';
import { OverrideEditor } from './override-editor';
import { OverrideList } from './override-list';
import { SoundRow } from './sound-row';

type PressFeedbackSectionProps = {
  bridge: VisiblePageBridge;
  soundChoices: SoundChoices;
};

export function PressFeedbackSection({ bridge, soundChoices }: PressFeedbackSectionProps) {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const { defaultAnimation, defaultSoundId } = useSettings(settings => settings.pressFeedback);
  const [editor, setEditor] = useState<{ override?: ElementOverride } | null>(null);

  return (
    <>
      <Group footer={t('pressFeedback.defaults.footer')}>
        <AnimationPicker
          label={t('pressFeedback.defaults.animation')}
          value={defaultAnimation}
          onChange={animation => updateSettings('pressFeedback', { defaultAnimation: animation })}
        />
        <SoundRow
          title={t('pressFeedback.defaults.sound')}
          soundChoices={soundChoices}
          soundId={defaultSoundId}
          onChange={soundId => updateSettings('pressFeedback', { defaultSoundId: soundId })}
        />
      </Group>
      <OverrideList sounds={soundChoices.sounds} onAdd={() => setEditor({})} onEdit={override => setEditor({ override })} />
      {editor && <OverrideEditor override={editor.override} bridge={bridge} soundChoices={soundChoices} onClose={() => setEditor(null)} />}
    </>
  );
}
