import type { ReactNode } from 'react';
import type { SoundAsset } from '../sound-library';
import type { SoundsController } from '../sounds-controller';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconTile, showToast, Text } from '@/components/ui';
import { formatDuration } from '../format-duration';
import { useIsPreviewing } from '../hooks/use-is-previewing';

type SoundRowProps = {
  controller: SoundsController;
  sound: SoundAsset;
  /** Buttons at the end of the row. */
  children?: ReactNode;
};

/** A row that plays and stops its sound when pressed. */
export function SoundRow({ controller, sound, children }: SoundRowProps) {
  const { t } = useTranslation();
  const isPlaying = useIsPreviewing(controller, sound.id);
  const details = t('sounds.row.details', { id: sound.id, duration: formatDuration(sound.durationMs) });
  const startPreview = () => controller.previewSound(sound.id, () => showToast(t('sounds.row.playFailed'), 'error'));

  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={t(isPlaying ? 'sounds.row.stop' : 'sounds.row.play', { name: sound.name })}
        accessibilityHint={details}
        onPress={isPlaying ? controller.stopPreview : startPreview}
        className={`min-h-15 flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-60 ${children ? '' : 'pr-4'}`}
      >
        <IconTile name={isPlaying ? 'stop' : 'play'} tint={isPlaying ? 'accent' : 'orange'} />
        <View className="flex-1">
          <Text variant="row" tone={isPlaying ? 'accent' : 'default'}>{sound.name}</Text>
          <Text variant="help" tone="muted">{details}</Text>
        </View>
      </Pressable>
      {children}
    </View>
  );
}
