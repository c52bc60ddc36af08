import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeTimePicker } from './native-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));

function openPicker(onChange = jest.fn()) {
  render(<NativeTimePicker accessibilityLabel="Start" value="02:30" formattedValue="2:30 AM" onChange={onChange} />);
  if (Platform.OS === 'ios')
    return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'Start, 2:30 AM' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('opens on the stored time', () => {
  const { mode, timeZoneName, value } = openPicker();

  expect([mode, timeZoneName, value.getUTCHours(), value.getUTCMinutes()]).toEqual(['time', 'UTC', 2, 30]);
});

it('reports the chosen time as HH:mm', () => {
  const onChange = jest.fn();

  openPicker(onChange).onValueChange({}, new Date('2024-01-10T06:05:00Z'));

  expect(onChange).toHaveBeenCalledWith('06:05');
});

it('follows the 12 hour setting of the device, which iOS applies by itself', () => {
  expect(openPicker().is24Hour).toBe(Platform.select({ ios: undefined, android: false }));
});
