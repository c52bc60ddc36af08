import type { DimmingController } from '../dimming-controller';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui';
import { BrightnessCard } from './brightness-card';
import { LevelRow } from './level-row';
import { ScheduleGroup } from './schedule-group';
import { WakeGroup } from './wake-group';

export function DimmingSection({ controller }: { controller: DimmingController }) {
  const { t } = useTranslation();
  return (
    <>
      <BrightnessCard />
      <Group label={t('dimming.brightness.label')} footer={t('dimming.brightness.footer')}>
        <LevelRow controller={controller} setting="defaultBrightness" />
      </Group>
      <ScheduleGroup controller={controller} />
      <WakeGroup controller={controller} />
    </>
  );
}
