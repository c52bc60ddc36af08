import type { TestPage } from './test-web-view';
import type { Rectangle } from '@/lib/page-bridge/geometry';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { runAndSettle } from './render-app';

export const PICK_POINT = { x: 60, y: 320 };

/** Taps the element picker at `PICK_POINT`, and lets `page` reply with `element`. */
export async function tapElement(page: TestPage | undefined, element: { elementId: string; designRectangle: Rectangle } | null): Promise<void> {
  await runAndSettle(() => fireGestureHandler(getByGestureTestId('pick-tap'), [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, ...PICK_POINT }))));
  const screenRectangle = { x: 10, y: 300, width: 90, height: 60 };
  await runAndSettle(() => page?.postMessage({ type: 'elementPicked', element: element && { ...element, screenRectangle } }));
}
