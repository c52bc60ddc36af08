import type { DimmingController } from '../dimming-controller';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row, SwitchRow } from '@/components/ui';
import { useFormatTimeOfDay } from '@/components/use-format-time';
import { useAppContext, useSettings } from '@/stores/app-context';
import { LevelRow } from './level-row';

const TIME_FIELDS = ['startTime', 'endTime'] as const;
type TimeField = (typeof TIME_FIELDS)[number];

export function ScheduleGroup({ controller }: { controller: DimmingController }) {
  const { t } = useTranslation();
  const { stores, platform: { TimePicker } } = useAppContext();
  const formatTimeOfDay = useFormatTimeOfDay();
  const schedule = useSettings(settings => settings.dimming);
  const [refusedField, setRefusedField] = useState<TimeField | null>(null);
  const endsNextDay = schedule.endTime < schedule.startTime;

  function changeTime(field: TimeField, time: string): void {
    const equalsOtherTime = time === schedule[field === 'startTime' ? 'endTime' : 'startTime'];
    setRefusedField(equalsOtherTime ? field : null);
    if (!equalsOtherTime)
      stores.updateSettings('dimming', { [field]: time });
  }

  return (
    <Group label={t('dimming.schedule.label')} footer={schedule.enabled ? t('dimming.schedule.footer') : undefined}>
      <SwitchRow
        title={t('dimming.schedule.enabled')}
        description={t('dimming.schedule.enabledHelp')}
        value={schedule.enabled}
        onChange={enabled => stores.updateSettings('dimming', { enabled })}
      />
      {schedule.enabled && TIME_FIELDS.map(field => (
        <Row
          key={field}
          title={t(`dimming.schedule.${field}`)}
          description={field === 'endTime' && endsNextDay ? t('dimming.schedule.nextDay') : undefined}
          error={refusedField === field ? t('dimming.schedule.equalTimes') : undefined}
        >
          <TimePicker
            accessibilityLabel={t(`dimming.schedule.${field}Label`)}
            value={schedule[field]}
            formattedValue={formatTimeOfDay(schedule[field])}
            onChange={time => changeTime(field, time)}
          />
        </Row>
      ))}
      {schedule.enabled && <LevelRow controller={controller} setting="dimLevel" />}
    </Group>
  );
}
