import type { Point, Rectangle } from '@/lib/page-bridge/geometry';
import { getDistance } from '@/lib/page-bridge/geometry';
import { addWindowListener } from '../dom/window-listeners';
import { getPageElementsAt, getScreenPoint } from '../layout/screen-geometry';

type ShrinkingPress = { target: Element; box: Element; rectangle: Rectangle; point: Point };

/**
 * The browser hit-tests again when the finger lifts, by when an element has shrunk away from a touch near its edge.
 * The returned function registers a press whose mouse events are then redirected to the element. Call it at touch-down,
 * before the animation starts.
 */
export function createTapRetargeter(): (press: ShrinkingPress) => void {
  let activePress: (ShrinkingPress & { elementsBeneath: EventTarget[] }) | null = null;

  function retargetEvent(event: MouseEvent): void {
    if (!activePress || !event.isTrusted)
      return;
    const { target, rectangle, elementsBeneath } = activePress;
    const point = getScreenPoint(event);
    if (event.type === 'click')
      activePress = null;
    if (!event.target || !elementsBeneath.includes(event.target) || !target.isConnected || getDistance(point, rectangle) > 0)
      return;
    event.preventDefault();
    event.stopImmediatePropagation();
    const { type, detail, button, buttons } = event;
    const init = { bubbles: true, cancelable: true, composed: true, view: window, detail, button, buttons };
    target.dispatchEvent(new MouseEvent(type, { ...init, clientX: point.x, clientY: point.y }));
  }

  addWindowListener('pointerdown', () => {
    activePress = null;
  });
  for (const type of ['mousedown', 'mouseup', 'click'] as const)
    addWindowListener(type, retargetEvent);

  return (press) => {
    const elements = [...getPageElementsAt(press.point), document.body, document.documentElement];
    activePress = { ...press, elementsBeneath: elements.filter(element => !press.box.contains(element)) };
  };
}
