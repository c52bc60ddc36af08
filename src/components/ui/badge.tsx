import { View } from 'react-native';
import { Text } from './text';

const BADGE_STYLES = {
  success: { surface: 'bg-selected', dot: 'bg-online', tone: 'accent' },
  error: { surface: 'bg-danger-surface', dot: 'bg-offline', tone: 'danger' },
  warning: { surface: 'bg-warning-surface', dot: 'bg-tint-amber', tone: 'warning' },
  neutral: { surface: 'bg-control', dot: 'bg-tint-gray', tone: 'muted' },
} as const;

export type BadgeKind = keyof typeof BADGE_STYLES;

export function Badge({ label, kind = 'neutral', hasDot = false }: { label: string; kind?: BadgeKind; hasDot?: boolean }) {
  const styles = BADGE_STYLES[kind];
  return (
    <View className={`flex-row items-center gap-1.5 rounded-full px-3 py-1.5 ${styles.surface}`}>
      {hasDot && <View className={`size-2 rounded-full ${styles.dot}`} />}
      <Text variant="caption" tone={styles.tone} className="shrink">{label}</Text>
    </View>
  );
}
