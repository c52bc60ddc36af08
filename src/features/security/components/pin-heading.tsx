import type { ReactNode } from 'react';
import type { IconName, Tint } from '@/components/ui';
import { View } from 'react-native';
import { Card, IconTile, Text } from '@/components/ui';

type PinHeadingProps = { icon: IconName; tint: Tint; title: string; children: ReactNode };

/** The icon and title of a PIN screen, above the message in `children`. */
export function PinHeading({ icon, tint, title, children }: PinHeadingProps) {
  return (
    <View className="items-center gap-1">
      {/* The card keeps the screen's glow from mixing with the translucent tint. */}
      <Card><IconTile name={icon} tint={tint} isLarge /></Card>
      <Text role="heading" variant="heading" className="mt-2 text-center">{title}</Text>
      {children}
    </View>
  );
}
