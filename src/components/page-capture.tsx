import type { ReactNode } from 'react';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '@/stores/app-context';

type PageCapture = {
  /** Hides Settings without unmounting it, and shows `layer` over the live page. */
  openCaptureLayer: (layer: ReactNode) => void;
  closeCaptureLayer: () => void;
};

const PageCaptureContext = createContext<PageCapture | null>(null);

export function usePageCapture(): PageCapture {
  const pageCapture = use(PageCaptureContext);
  if (!pageCapture)
    throw new Error('usePageCapture requires a PageCaptureHost.');
  return pageCapture;
}

export function PageCaptureHost({ children }: { children: ReactNode }) {
  const { session } = useAppContext().stores;
  const [layer, setLayer] = useState<ReactNode>(null);
  const pageCapture = useMemo(() => ({ openCaptureLayer: setLayer, closeCaptureLayer: () => setLayer(null) }), []);
  const isCapturing = layer !== null;

  useEffect(() => {
    if (!isCapturing)
      return;
    session.setState({ isCapturingPage: true });
    return () => session.setState({ isCapturingPage: false });
  }, [session, isCapturing]);

  return (
    <PageCaptureContext value={pageCapture}>
      <View collapsable={false} aria-hidden={isCapturing} className={isCapturing ? 'flex-1 opacity-0' : 'flex-1'}>{children}</View>
      {isCapturing && <View collapsable={false} style={StyleSheet.absoluteFill}>{layer}</View>}
    </PageCaptureContext>
  );
}
