import type { Placement } from '../placement';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CapturePanel } from '@/components/capture-panel';
import { usePageCapture } from '@/components/page-capture';
import { getRectangleStyle } from '@/components/rectangle-style';
import { IconButton } from '@/components/ui';
import { useAppContext, useSettings } from '@/stores/app-context';
import { usePageTransform } from '../hooks/use-page-transform';
import { getPageRectangle } from '../page-coverage';
import { CENTERED_PLACEMENT, movePlacement, roundPlacement, scalePlacement } from '../placement';
import { formatScale } from '../scale';

type PlacementUpdate = (placement: Placement) => Placement;

const OFFSET_STEP = 5;
const SCALE_STEP = 0.01;

function createMoveStep(x: number, y: number): PlacementUpdate {
  return placement => movePlacement(placement, { x, y });
}

/** Scales about the center of the page, so that the offsets stay. */
function createScaleStep(step: number): PlacementUpdate {
  return placement => scalePlacement(placement, placement.scale + step, { x: placement.offsetX, y: placement.offsetY });
}

const BUTTON_GROUPS = [
  [
    { name: 'moveLeft', icon: 'arrow-left', update: createMoveStep(-OFFSET_STEP, 0) },
    { name: 'moveUp', icon: 'arrow-up', update: createMoveStep(0, -OFFSET_STEP) },
    { name: 'moveDown', icon: 'arrow-down', update: createMoveStep(0, OFFSET_STEP) },
    { name: 'moveRight', icon: 'arrow-right', update: createMoveStep(OFFSET_STEP, 0) },
  ],
  [
    { name: 'zoomOut', icon: 'minus', update: createScaleStep(-SCALE_STEP) },
    { name: 'reset', icon: 'image-filter-center-focus', update: () => CENTERED_PLACEMENT },
    { name: 'zoomIn', icon: 'plus', update: createScaleStep(SCALE_STEP) },
  ],
] as const;

/** The callbacks run on the JS thread, which has to send each change to the page. */
function useAdjustGesture(updatePlacement: (update: PlacementUpdate) => void) {
  const { width, height } = useWindowDimensions();
  return useMemo(() => Gesture.Simultaneous(
    Gesture.Pan().withTestId('adjust-pan').runOnJS(true).averageTouches(true).minDistance(1).onChange(({ changeX, changeY }) => {
      updatePlacement(createMoveStep(changeX, changeY));
    }),
    Gesture.Pinch().withTestId('adjust-pinch').runOnJS(true).onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX - width / 2, y: focalY - height / 2 };
      updatePlacement(placement => scalePlacement(placement, placement.scale * scaleChange, focalPoint));
    }),
  ), [updatePlacement, width, height]);
}

/** A capture layer that moves and scales the real page through `layoutDraft`. Unmounting it drops the draft. */
export function AdjustLayer() {
  const { t } = useTranslation();
  const { settings, session, updateSettings } = useAppContext().stores;
  const { closeCaptureLayer } = usePageCapture();
  const display = useSettings(state => state.display);
  // It stays null until the first change, because a text field that loses focus commits after this layer has opened.
  const [placement, setPlacement] = useState<Placement | null>(null);
  const layout = useMemo(() => ({ ...display, ...roundPlacement(placement ?? display) }), [display, placement]);
  const transform = usePageTransform(layout);

  const updatePlacement = useCallback((update: PlacementUpdate) => {
    setPlacement(previous => update(previous ?? settings.getState().display));
  }, [settings]);
  const gesture = useAdjustGesture(updatePlacement);

  useEffect(() => void session.setState({ layoutDraft: layout }), [session, layout]);
  useEffect(() => () => session.setState({ layoutDraft: null }), [session]);

  function saveLayout(): void {
    updateSettings('display', layout);
    closeCaptureLayer();
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 overflow-hidden">
          {transform && <View style={getRectangleStyle(getPageRectangle(transform))} className="border-2 border-accent" />}
        </View>
      </GestureDetector>
      <CapturePanel
        title={t('display.adjust.title')}
        status={t('display.adjust.values', { scale: formatScale(layout.scale), x: layout.offsetX, y: layout.offsetY })}
        confirmLabel={t('common.save')}
        onConfirm={saveLayout}
        onCancel={closeCaptureLayer}
      >
        <View className="flex-row flex-wrap gap-2">
          {BUTTON_GROUPS.map(buttons => (
            <View key={buttons[0].name} className="grow flex-row justify-evenly rounded-2xl bg-control">
              {buttons.map(({ name, icon, update }) => (
                <IconButton key={name} icon={icon} tone="default" label={t(`display.adjust.${name}`)} onPress={() => updatePlacement(update)} />
              ))}
            </View>
          ))}
        </View>
      </CapturePanel>
    </>
  );
}
