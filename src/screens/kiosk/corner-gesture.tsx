import type { ReactNode } from 'react';
import type { Point } from '@/lib/page-bridge/geometry';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TouchObserver } from '@/components/touch-observer';

const CORNER_SIZE = 64;
const REQUIRED_TAP_COUNT = 5;
const GESTURE_WINDOW_MS = 3000;
const TAP_BLOCK_DURATION_MS = 1000;

type CornerGestureProps = {
  /** Keep its identity stable. */
  onComplete: () => void;
  children: ReactNode;
};

/** Detects five taps in the top-right corner. The first tap reaches `children`, and an overlay blocks those that follow it. */
export function CornerGesture({ onComplete, children }: CornerGestureProps) {
  const { width } = useWindowDimensions();
  const tapTimesRef = useRef<number[]>([]);
  const [blockedAt, setBlockedAt] = useState<number | null>(null);

  const handleTouch = useCallback(({ x, y }: Point) => {
    if (x < width - CORNER_SIZE || y > CORNER_SIZE)
      return;
    const now = Date.now();
    setBlockedAt(now);
    tapTimesRef.current = [...tapTimesRef.current, now].filter(time => Math.abs(now - time) <= GESTURE_WINDOW_MS);
    if (tapTimesRef.current.length >= REQUIRED_TAP_COUNT) {
      tapTimesRef.current = [];
      onComplete();
    }
  }, [width, onComplete]);

  useEffect(() => {
    if (blockedAt === null)
      return;
    const timer = setTimeout(setBlockedAt, TAP_BLOCK_DURATION_MS, null);
    return () => clearTimeout(timer);
  }, [blockedAt]);

  return (
    <TouchObserver testID="kiosk-touches" onTouch={handleTouch}>
      {children}
      {blockedAt !== null && (
        <View testID="corner-tap-blocker" collapsable={false} className="absolute top-0 right-0" style={{ width: CORNER_SIZE, height: CORNER_SIZE }} />
      )}
    </TouchObserver>
  );
}
