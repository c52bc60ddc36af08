import type { IconName } from './icon';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

const BANNER_SURFACES = { danger: 'bg-danger-surface', warning: 'bg-warning-surface' };

type BannerProps = {
  tone: keyof typeof BANNER_SURFACES;
  icon: IconName;
  title: string;
  description?: string;
  onPress: () => void;
};

/** A tinted button that leads to the section in which a problem is fixed. */
export function Banner({ tone, icon, title, description, onPress }: BannerProps) {
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-2xl px-4 py-2.5 active:opacity-70 ${BANNER_SURFACES[tone]}`}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="row" tone={tone}>{title}</Text>
        {description !== undefined && <Text variant="help">{description}</Text>}
      </View>
      <Icon name="chevron-right" tone={tone} />
    </Pressable>
  );
}
