import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input';

it.each([[500, 404], [40, 0]])('scrolls an input at y=%d to the offset %d when the keyboard opens', (inputY, expectedOffset) => {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout: (_content, onMeasure) => onMeasure(0, inputY) });
  const scrollTo = jest.fn();
  renderHook(() => useScrollToFocusedInput({ current: { scrollTo } }, { current: {} }));

  const [eventName, handleKeyboardShow] = addListener.mock.lastCall;
  handleKeyboardShow();

  expect(eventName).toBe('keyboardDidShow');
  expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
});
