import type { PagesController } from '../pages-controller';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { findViewByStatus } from '../views/reduce-page-views';
import { PageFallback } from './page-fallback';
import { StackedPage } from './stacked-page';

/** Kiosk layer: the web views, the snapshot and the waiting states. */
export function PageLayer({ controller }: { controller: PagesController }) {
  const views = useStore(controller.pageViews.store, state => state.views);
  useEffect(() => controller.loader.enableLoading(), [controller]);

  return (
    <>
      {views.map(view => <StackedPage key={view.key} controller={controller} view={view} />)}
      {!findViewByStatus(views, 'visible') && (
        <View collapsable={false} className="absolute inset-0 z-10 bg-black">
          <PageFallback loader={controller.loader} />
        </View>
      )}
    </>
  );
}
