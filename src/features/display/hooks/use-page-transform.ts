import type { PageLayout, PageTransform } from '@/lib/page-bridge/page-transform';
import { useWindowDimensions } from 'react-native';
import { computePageTransform } from '@/lib/page-bridge/page-transform';
import { useSession } from '@/stores/app-context';

/** Returns where `layout` puts the visible page on this screen, or null without a live page. */
export function usePageTransform(layout: PageLayout): PageTransform | null {
  const screenSize = useWindowDimensions();
  const detectedSize = useSession(session => session.visiblePage?.detectedSize);
  return detectedSize ? computePageTransform(layout, detectedSize, screenSize) : null;
}
