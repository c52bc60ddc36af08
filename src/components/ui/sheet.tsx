import type { BottomSheetBackdropProps, BottomSheetBackgroundProps, BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';
import { useBackButton } from './use-back-button';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input';

const MAX_SHEET_WIDTH = 560;
const TOP_MARGIN = 24;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

function Backdrop({ pressBehavior, ...props }: BottomSheetBackdropProps & { pressBehavior: 'close' | 0 }) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={pressBehavior}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.dismiss')}
    />
  );
}

const ClosingBackdrop = (props: BottomSheetBackdropProps) => <Backdrop {...props} pressBehavior="close" />;
// With the behaviour "none" the library lets touches through, so the sheet snaps to its present index instead.
const InertBackdrop = (props: BottomSheetBackdropProps) => <Backdrop {...props} pressBehavior={0} />;

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, { pointerEvents: 'none' }]} className="rounded-t-3xl border border-b-0 border-border bg-sheet" />;
}

function Handle() {
  return <View className="items-center pt-2.5 pb-1.5"><View className="h-1 w-10 rounded-full bg-track" /></View>;
}

type SheetProps = {
  title: string;
  subtitle?: string;
  /** Called when the user dismisses the sheet. The parent must then stop rendering it. */
  onClose: () => void;
  /** Fills the screen's height and leaves scrolling to `children`, for a virtualized list. */
  isFullHeight?: boolean;
  /** Turns off dismissal by the backdrop and by swiping, so that a draft is not lost by accident. */
  hasDraft?: boolean;
  children: ReactNode;
};

/** A bottom sheet that is open while it is rendered. It needs a `SheetHost` above it. */
export function Sheet({ title, subtitle, onClose, isFullHeight = false, hasDraft = false, children }: SheetProps) {
  const { t } = useTranslation();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(state => state.height);
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + 16;

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  useBackButton(onClose);
  useScrollToFocusedInput(scrollRef, contentRef);

  const content = (
    <View ref={contentRef} role="dialog" aria-label={title} aria-modal className={`gap-4 px-4 ${isFullHeight ? 'flex-1' : ''}`} style={{ paddingBottom }}>
      <View className="flex-row items-center gap-3 pl-1">
        <View className="flex-1">
          <Text role="heading" variant="heading">{title}</Text>
          {subtitle !== undefined && <Text variant="help" tone="muted">{subtitle}</Text>}
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} hasBackground />
      </View>
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableContentPanningGesture={false}
      enablePanDownToClose={!hasDraft}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      backdropComponent={hasDraft ? InertBackdrop : ClosingBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // The library also reports the exit animation that follows an unmount.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      {isFullHeight ? content : <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>}
    </BottomSheetModal>
  );
}
