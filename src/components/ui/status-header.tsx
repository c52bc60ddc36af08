import type { ReactNode } from 'react';
import type { IconName, Tint } from './icon';
import { View } from 'react-native';
import { IconTile } from './icon';
import { Text } from './text';
import { useTextScale } from './use-text-scale';

const MIN_STATUS_WIDTH = 256;

type StatusHeaderProps = {
  icon: IconName;
  tint: Tint;
  title: string;
  description: string;
  /** A small button. It moves below the text, at full width, when the card is narrow. */
  children?: ReactNode;
};

/** The current state at the top of a section. Render it in a `Card` or a `Group`. */
export function StatusHeader({ icon, tint, title, description, children }: StatusHeaderProps) {
  const flexBasis = MIN_STATUS_WIDTH * useTextScale();
  return (
    <View className="flex-row flex-wrap items-center gap-4 p-4">
      <View role="status" aria-live="polite" className="shrink grow-[100] flex-row items-center gap-4" style={{ flexBasis }}>
        <IconTile name={icon} tint={tint} isLarge />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{title}</Text>
          <Text variant="help" tone="muted">{description}</Text>
        </View>
      </View>
      {children ? <View className="shrink grow">{children}</View> : null}
    </View>
  );
}
