import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Group, Text } from '@/components/ui';
import { useNow } from '@/components/use-now';
import { MAX_EVENT_COUNT } from '@/stores/event-log';
import { getRelativeDay, groupEventsByDay } from '../event-history';
import { useEvents } from '../hooks/use-events';
import { EventRow } from './event-row';

/** The event log, with one card for each day. */
export function EventTimeline() {
  const { t } = useTranslation();
  const days = groupEventsByDay(useEvents());
  const now = useNow(60_000);

  function formatDay(time: number): string {
    const relativeDay = getRelativeDay(time, now);
    return relativeDay ? t(`diagnostics.days.${relativeDay}`) : new Date(time).toLocaleDateString('en', { weekday: 'long', month: 'long', day: 'numeric' });
  }

  if (days.length === 0) {
    return (
      <Group label={t('diagnostics.empty.label')}>
        <EmptyState icon="timeline-clock-outline" tint="teal" title={t('diagnostics.empty.title')} description={t('diagnostics.empty.description')} />
      </Group>
    );
  }

  return (
    <>
      {days.map(({ at, events }, dayIndex) => (
        <Group key={dayIndex} label={formatDay(at)}>
          <View className="p-4">
            {events.map((event, index) => (
              <EventRow key={[event.firstAt, event.code, event.pageId, event.variableId, event.value].join()} event={event} isLast={index === events.length - 1} />
            ))}
          </View>
        </Group>
      ))}
      <Text variant="help" tone="muted" className="-mt-4 px-4">{t('diagnostics.footer', { eventCount: MAX_EVENT_COUNT })}</Text>
    </>
  );
}
