import type { ReactNode } from 'react';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColor } from './use-theme-color';

type ScreenProps = {
  /** Omits the background and the insets, for a screen inside another one. Changing it keeps the state of `children`. */
  isTransparent?: boolean;
  children: ReactNode;
};

/** An opaque screen with the glow at its top. It keeps `children` clear of notches and system bars. */
export function Screen({ isTransparent = false, children }: ScreenProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const colors = [useThemeColor('glow-start'), useThemeColor('glow-middle'), useThemeColor('background')] as const;
  const padding = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View className="flex-1">
      {!isTransparent && (
        <LinearGradient colors={colors} locations={[0, 0.26, 0.6]} start={{ x: 0.41, y: 0 }} end={{ x: 0.59, y: 1 }} style={StyleSheet.absoluteFill} />
      )}
      <View className="flex-1" style={!isTransparent && padding}>{children}</View>
    </View>
  );
}
