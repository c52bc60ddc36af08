import type { ReactNode } from 'react';
import type { IconName, Tint } from './icon';
import { View } from 'react-native';
import { IconTile } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

type EmptyStateProps = {
  icon: IconName;
  tint?: Tint;
  title: string;
  description: string;
  /** The button for the next step. */
  children?: ReactNode;
};

/** The empty, error or offline state of a list. */
export function EmptyState({ icon, tint = 'gray', title, description, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-6 py-8">
      <IconTile name={icon} tint={tint} isLarge />
      <View className="max-w-90 gap-1">
        <Text variant="button" className="text-center">{title}</Text>
        <Text variant="help" tone="muted" className="text-center">{description}</Text>
      </View>
      {children}
    </View>
  );
}

export function LoadingState({ label }: { label: string }) {
  return (
    <View className="items-center gap-3 px-6 py-12">
      <Spinner size="large" />
      <Text variant="help" tone="muted" className="text-center">{label}</Text>
    </View>
  );
}
