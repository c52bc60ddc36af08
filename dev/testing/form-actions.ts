import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, runAndSettle } from './render-app';

/** TanStack Form and Query each pass their results on through zero-delay timers. */
export async function settleRequests(): Promise<void> {
  await advanceTime(10);
  await advanceTime(10);
}

/** A radio button shares the secret field's label. */
export function getField(label: string) {
  return screen.getAllByLabelText(label).find(element => 'onChangeText' in element.props) ?? screen.getByLabelText(label);
}

export function getFieldValue(label: string): string {
  return getField(label).props.value;
}

export async function setField(label: string, text: string): Promise<void> {
  await runAndSettle(() => fireEvent.changeText(getField(label), text));
}

export async function submitField(label: string, text: string, eventName: 'submitEditing' | 'blur' = 'submitEditing'): Promise<void> {
  await setField(label, text);
  await runAndSettle(() => fireEvent(getField(label), eventName));
}

export async function toggleSwitch(name: string): Promise<void> {
  await runAndSettle(() => fireEvent.press(screen.getByRole('switch', { name })));
}

export async function runConnectionTest(): Promise<void> {
  await pressButton('Test connection');
  await settleRequests();
}
