import type { DimmingController } from '../dimming-controller';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SliderRow } from '@/components/ui';
import { formatPercent } from '@/lib/format-percent';
import { useAppContext, useSettings } from '@/stores/app-context';
import { SETTING_RANGES } from '@/stores/settings-schema';

type LevelRowProps = {
  controller: DimmingController;
  setting: 'defaultBrightness' | 'dimLevel' | 'wakeLevel';
};

/** A brightness slider that previews its level while it is dragged. */
export function LevelRow({ controller, setting }: LevelRowProps) {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const value = useSettings(settings => settings.dimming[setting]);

  // A slider that unmounts during a drag reports no release.
  useEffect(() => () => controller.setPreviewLevel(null), [controller]);

  function commitLevel(level: number): void {
    updateSettings('dimming', { [setting]: level });
    controller.setPreviewLevel(null);
  }

  return (
    <SliderRow
      title={t(`dimming.levels.${setting}`)}
      value={value}
      range={SETTING_RANGES.level}
      step={0.01}
      formatValue={formatPercent}
      onDrag={controller.setPreviewLevel}
      onCommit={commitLevel}
    />
  );
}
