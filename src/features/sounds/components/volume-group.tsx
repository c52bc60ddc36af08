import type { SoundsController } from '../sounds-controller';
import { useTranslation } from 'react-i18next';
import { Group, SliderRow } from '@/components/ui';
import { formatPercent } from '@/lib/format-percent';
import { useAppContext, useSettings } from '@/stores/app-context';
import { SETTING_RANGES } from '@/stores/settings-schema';

const SOFT_CLICK_SOUND_ID = 1;
const CHIME_SOUND_ID = 9;
const SLIDER_PROPS = { range: SETTING_RANGES.level, step: 0.05, formatValue: formatPercent };

/** Each slider plays a sample at its new volume. */
export function VolumeGroup({ controller }: { controller: SoundsController }) {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const { pressVolume, announcementVolume } = useSettings(settings => settings.sounds);
  const pressSoundId = useSettings(settings => settings.pressFeedback.defaultSoundId);

  function changePressVolume(volume: number): void {
    updateSettings('sounds', { pressVolume: volume });
    controller.playPressSound(pressSoundId ?? SOFT_CLICK_SOUND_ID);
  }

  function changeAnnouncementVolume(volume: number): void {
    updateSettings('sounds', { announcementVolume: volume });
    controller.previewSound(CHIME_SOUND_ID);
  }

  return (
    <Group footer={t('sounds.volume.footer')}>
      <SliderRow
        {...SLIDER_PROPS}
        title={t('sounds.volume.press')}
        description={t('sounds.volume.pressHelp')}
        value={pressVolume}
        onCommit={changePressVolume}
      />
      <SliderRow
        {...SLIDER_PROPS}
        title={t('sounds.volume.announcement')}
        description={t('sounds.volume.announcementHelp')}
        value={announcementVolume}
        onCommit={changeAnnouncementVolume}
      />
    </Group>
  );
}
