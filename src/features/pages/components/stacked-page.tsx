import type { PagesController } from '../pages-controller';
import type { PageView } from '../views/reduce-page-views';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageWebView } from './page-web-view';

// A hidden view stays laid out and painted beneath the opaque visible one, so that revealing it needs no new frame from it.
const styles = StyleSheet.create({
  visible: { zIndex: 1, pointerEvents: 'auto' },
  hidden: { zIndex: 0, pointerEvents: 'none' },
});

export function StackedPage({ controller, view: { key, load, status } }: { controller: PagesController; view: PageView }) {
  const isVisible = status === 'visible';
  const isRetained = status === 'retained';
  const wasRetainedRef = useRef(false);

  // This follows the commit, so that the page loses its camera image only after it is covered.
  useEffect(() => {
    if (isRetained !== wasRetainedRef.current)
      controller.pageViews.sendCommand(key, { type: 'setRetained', isRetained });
    wasRetainedRef.current = isRetained;
  }, [controller, key, isRetained]);

  return (
    <View
      testID={isVisible ? 'visible-page-view' : 'hidden-page-view'}
      aria-hidden={!isVisible}
      collapsable={false}
      className="absolute inset-0 bg-black"
      style={isVisible ? styles.visible : styles.hidden}
    >
      <PageWebView controller={controller} load={load} />
    </View>
  );
}
