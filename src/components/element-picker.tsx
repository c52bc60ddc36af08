import type { Rectangle } from '@/lib/page-bridge/geometry';
import type { PageCommand } from '@/lib/page-bridge/page-commands';
import type { PageMessage, VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { subtractRectangle } from '@/lib/page-bridge/geometry';
import { CapturePanel } from './capture-panel';
import { usePageCapture } from './page-capture';
import { getRectangleStyle } from './rectangle-style';

type PickReply = Extract<PageMessage, { type: 'elementPicked' }>;
type PickedElement = NonNullable<PickReply['element']>;

type ElementPickerProps = {
  bridge: VisiblePageBridge;
  purpose: Extract<PageCommand, { type: 'pickElement' }>['purpose'];
  texts: { title: string; instruction: string; notFound: string; confirm: string };
  describeElement: (element: PickedElement) => string;
  onPick: (element: PickedElement) => void;
};

function Highlight({ rectangle }: { rectangle: Rectangle }) {
  const { width, height } = useWindowDimensions();
  const surroundings = subtractRectangle({ x: 0, y: 0, width, height }, rectangle);
  return (
    <>
      {surroundings.map(part => <View key={`${part.x},${part.y}`} style={getRectangleStyle(part)} className="bg-black/55" />)}
      <View testID="picked-element" style={getRectangleStyle(rectangle)}>
        <View className="absolute -inset-1 rounded-lg border-4 border-accent" />
      </View>
    </>
  );
}

/** A capture layer that selects an element of the visible page. The page receives only the coordinates of a tap, so no action runs. */
export function ElementPicker({ bridge, purpose, texts, describeElement, onPick }: ElementPickerProps) {
  const { closeCaptureLayer } = usePageCapture();
  const [reply, setReply] = useState<PickReply | null>(null);
  const element = reply?.element;
  const isNotFound = element === null;
  const prompt = isNotFound ? texts.notFound : texts.instruction;

  useEffect(() => bridge.onMessage((message) => {
    if (message.type === 'elementPicked')
      setReply(message);
  }), [bridge]);

  const tapGesture = useMemo(() => Gesture.Tap()
    .withTestId('pick-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => bridge.sendCommand({ type: 'pickElement', purpose, point: { x, y } })), [bridge, purpose]);

  function confirmElement(): void {
    if (element)
      onPick(element);
    closeCaptureLayer();
  }

  return (
    <>
      <GestureDetector gesture={tapGesture}>
        {/* A rotation moves the page's elements, which invalidates the highlight. */}
        <View collapsable={false} onLayout={() => setReply(null)} className="flex-1 overflow-hidden">
          {element && <Highlight rectangle={element.screenRectangle} />}
        </View>
      </GestureDetector>
      <CapturePanel
        title={texts.title}
        status={element ? describeElement(element) : prompt}
        isError={isNotFound}
        confirmLabel={texts.confirm}
        isConfirmDisabled={!element}
        onConfirm={confirmElement}
        onCancel={closeCaptureLayer}
      />
    </>
  );
}
