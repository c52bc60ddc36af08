import type { SocketEvent } from '@/stores/event-log';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Text, useTextScale } from '@/components/ui';
import { useFormatTime } from '@/components/use-format-time';
import { formatShortDate, isSameDay } from '@/lib/dates';
import { describeEvent } from '../describe-event';
import { EVENT_STYLES, SEVERITY_TINTS } from '../event-styles';
import { useEventFormatters } from '../hooks/use-event-formatters';
import { AllowPageButton } from './allow-page-button';

const MIN_TITLE_WIDTH = 120;

function RepeatCount({ event: { count, at, firstAt } }: { event: SocketEvent }) {
  const { t } = useTranslation();
  const formatTime = useFormatTime();
  const date = isSameDay(firstAt, at) ? '' : `${formatShortDate(firstAt)}, `;
  return (
    <View className="mt-1 rounded-lg bg-control px-2 py-0.5">
      <Text variant="caption">{t('diagnostics.repeats', { count, time: date + formatTime(firstAt) })}</Text>
    </View>
  );
}

/** One event of the timeline. A line joins its icon to the next event's. */
export function EventRow({ event, isLast }: { event: SocketEvent; isLast: boolean }) {
  const formatTime = useFormatTime();
  const { title, description } = describeEvent(event, useEventFormatters());
  const { icon, severity } = EVENT_STYLES[event.code];
  const titleBasis = MIN_TITLE_WIDTH * useTextScale();

  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconTile name={icon} tint={SEVERITY_TINTS[severity]} />
        {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-track" />}
      </View>
      <View className={`flex-1 items-start gap-2 ${isLast ? '' : 'pb-5'}`}>
        <View accessible className="items-start self-stretch">
          <View className="flex-row flex-wrap items-baseline gap-x-3 self-stretch">
            <Text variant="row" className="shrink grow" style={{ flexBasis: titleBasis }}>{title}</Text>
            <Text variant="help" tone="muted" className="tabular-nums">{formatTime(event.at)}</Text>
          </View>
          <Text variant="help" tone="muted" className="self-stretch">{description}</Text>
          {event.count > 1 && <RepeatCount event={event} />}
        </View>
        {event.code === 'pageLinkBlocked' && event.pageId !== undefined && <AllowPageButton pageId={event.pageId} />}
      </View>
    </View>
  );
}
