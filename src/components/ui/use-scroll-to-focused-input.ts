import type { RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** Keeps the field's label and the row above it in view. */
const TOP_CLEARANCE = 96;

/** Scrolls the focused input towards the top once the keyboard has opened. Content that fits above the keyboard does not move. */
export function useScrollToFocusedInput(scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>, contentRef: RefObject<View | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current)
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_CLEARANCE) }));
    });
    return () => subscription.remove();
  }, [scrollRef, contentRef]);
}
