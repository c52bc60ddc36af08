import type { DimmingController } from '../dimming-controller';
import { useTranslation } from 'react-i18next';
import { Group, SwitchRow } from '@/components/ui';
import { formatPercent } from '@/lib/format-percent';
import { useAppContext, useSettings } from '@/stores/app-context';
import { WAKE_DURATION_MS } from '../dimming-controller';
import { MAX_WAKEABLE_LEVEL } from '../screen-output';
import { LevelRow } from './level-row';

const WAKE_SWITCHES = ['wakeOnTouch', 'wakeOnPageChange'] as const;

export function WakeGroup({ controller }: { controller: DimmingController }) {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const schedule = useSettings(settings => settings.dimming);
  const footer = t('dimming.wake.footer', { level: formatPercent(MAX_WAKEABLE_LEVEL), seconds: WAKE_DURATION_MS / 1000 });

  return (
    <Group label={t('dimming.wake.label')} footer={footer}>
      {WAKE_SWITCHES.map(setting => (
        <SwitchRow
          key={setting}
          title={t(`dimming.wake.${setting}`)}
          description={t(`dimming.wake.${setting}Help`)}
          value={schedule[setting]}
          onChange={isEnabled => updateSettings('dimming', { [setting]: isEnabled })}
        />
      ))}
      {(schedule.wakeOnTouch || schedule.wakeOnPageChange) && <LevelRow controller={controller} setting="wakeLevel" />}
    </Group>
  );
}
