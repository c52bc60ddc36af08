import type { SoundsController } from '../sounds-controller';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui';
import { useSoundLibrary } from '../hooks/use-sound-library';
import { ImportedSoundsGroup } from './imported-sounds-group';
import { SoundRow } from './sound-row';
import { SpeechGroup } from './speech-group';
import { VolumeGroup } from './volume-group';

export function SoundsSection({ controller }: { controller: SoundsController }) {
  const { t } = useTranslation();
  const sounds = useSoundLibrary();

  useEffect(() => controller.stopPreview, [controller]);

  return (
    <>
      <VolumeGroup controller={controller} />
      <ImportedSoundsGroup controller={controller} sounds={sounds.filter(sound => !sound.builtIn)} />
      <Group label={t('sounds.builtIn.label')} footer={t('sounds.builtIn.footer')} hasIconInset>
        {sounds.filter(sound => sound.builtIn).map(sound => <SoundRow key={sound.id} controller={controller} sound={sound} />)}
      </Group>
      <SpeechGroup controller={controller} />
    </>
  );
}
