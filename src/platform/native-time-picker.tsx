import type { TimePickerProps } from './platform-services';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { Button } from '@/components/ui';

export function uses24HourFormat(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}

/** The picker edits a date. UTC avoids daylight-saving gaps, and the time zone that Hermes caches until a restart. */
function convertToDate(time: string): Date {
  return new Date(`2024-01-10T${time}:00Z`);
}

function convertToTime(date: Date): string {
  return [date.getUTCHours(), date.getUTCMinutes()].map(part => String(part).padStart(2, '0')).join(':');
}

export function NativeTimePicker({ accessibilityLabel, value, formattedValue, onChange }: TimePickerProps) {
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: convertToDate(value),
    onValueChange: (_event: unknown, date: Date) => onChange(convertToTime(date)),
  } as const;

  if (Platform.OS === 'ios')
    return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={accessibilityLabel} />;

  return (
    <Button
      label={formattedValue}
      accessibilityLabel={`${accessibilityLabel}, ${formattedValue}`}
      variant="secondary"
      size="small"
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourFormat() })}
    />
  );
}
