import type { MountedFrame } from './mount-frame';
import type { PlatformWebViewProps } from '@/platform/platform-services';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { mountFrame } from './mount-frame';

// The defaults of react-native-webview, including its white background.
const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  webView: { flex: 1, backgroundColor: 'white' },
});

/** Stands in for react-native-webview. A `uri` source must be on the proxy, which inserts the bridge. */
export function BrowserWebView({ ref, ...props }: PlatformWebViewProps) {
  const { source, style, containerStyle, testID } = props;
  const hostRef = useRef<HTMLDivElement>(null);
  const frameRef = useRef<MountedFrame>(null);
  const propsRef = useRef(props);
  // As in the native view, a new source object with the same content loads nothing.
  const sourceContent = source && ('uri' in source ? source.uri : source.html);

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useLayoutEffect(() => {
    if (!hostRef.current)
      return;
    const frame = mountFrame(hostRef.current, () => propsRef.current);
    frameRef.current = frame;
    return frame.unmount;
  }, [sourceContent]);

  useImperativeHandle(ref, () => ({
    injectJavaScript: script => frameRef.current?.sendCommand({ type: 'runScript', script }),
  }), []);

  return (
    <View style={[styles.container, containerStyle]}>
      <View style={[styles.webView, style]} testID={testID}>
        <div ref={hostRef} />
      </View>
    </View>
  );
}
