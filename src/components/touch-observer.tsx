import type { ReactNode } from 'react';
import type { Point } from '@/lib/page-bridge/geometry';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppContext } from '@/stores/app-context';

type TouchObserverProps = {
  testID: string;
  /** Receives each touch-down in this view's coordinates. Keep its identity stable. */
  onTouch?: (point: Point) => void;
  children: ReactNode;
};

function createObserverGesture(onTouchDown: (point: Point) => void) {
  return Gesture.Manual().onTouchesDown((event, stateManager) => {
    'worklet';
    const touch = event.changedTouches[0];
    if (touch)
      scheduleOnRN(onTouchDown, { x: touch.x, y: touch.y });
    // A gesture that fails at once never cancels the touch in the views beneath it.
    stateManager.fail();
  });
}

/** Records `lastTouchAt` for every touch-down on its descendants, without taking the touch from them. */
export function TouchObserver({ testID, onTouch, children }: TouchObserverProps) {
  const { session } = useAppContext().stores;

  const recordTouch = useCallback((point: Point) => {
    session.setState({ lastTouchAt: Date.now() });
    onTouch?.(point);
  }, [session, onTouch]);
  const gesture = useMemo(() => createObserverGesture(recordTouch).withTestId(testID), [recordTouch, testID]);

  return (
    <GestureDetector gesture={gesture} touchAction="auto">
      <View collapsable={false} className="flex-1">{children}</View>
    </GestureDetector>
  );
}
