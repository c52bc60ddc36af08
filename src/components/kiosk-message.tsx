import type { ReactNode } from 'react';
import type { IconName } from './ui';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, Screen, Text, useTextScale } from './ui';

/** A window lower than this, such as a phone in landscape, gets a smaller emblem. */
const COMPACT_HEIGHT = 600;
const MAX_DESCRIPTION_WIDTH = 304;

type EmblemProps = { icon: IconName; tone: 'accent' | 'warning' };

function Emblem({ icon, tone }: EmblemProps) {
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const ringClassName = `rounded-full ${isCompact ? 'p-3' : 'p-6.5'} ${tone === 'warning' ? 'bg-tint-amber/7' : 'bg-accent/7'}`;
  return (
    <View className={ringClassName}>
      <View className={ringClassName}>
        <View className={ringClassName}>
          <Icon name={icon} size={40} tone={tone} />
        </View>
      </View>
    </View>
  );
}

type KioskMessageProps = EmblemProps & { title: string; description: string; children?: ReactNode };

/** A full-screen message that replaces the control page. */
export function KioskMessage({ icon, tone, title, description, children }: KioskMessageProps) {
  const maxWidth = MAX_DESCRIPTION_WIDTH * useTextScale();
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow items-center justify-center gap-5 p-5">
        <Emblem icon={icon} tone={tone} />
        <View role="status" className="w-full items-center gap-2">
          <Text role="heading" variant="title" className="text-center">{title}</Text>
          <Text tone="muted" className="w-full text-center" style={{ maxWidth }}>{description}</Text>
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}
