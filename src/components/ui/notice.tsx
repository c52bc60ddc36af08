import type { ReactNode } from 'react';
import type { IconName } from './icon';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

const NOTICE_STYLES = {
  success: { surface: 'bg-selected', icon: 'check-circle', tone: 'accent' },
  error: { surface: 'bg-danger-surface', icon: 'alert-circle', tone: 'danger' },
  warning: { surface: 'bg-warning-surface', icon: 'alert', tone: 'warning' },
  info: { surface: 'bg-card', icon: 'information', tone: 'default' },
} as const;

type NoticeProps = {
  kind: keyof typeof NOTICE_STYLES;
  title: string;
  description?: string;
  icon?: IconName;
  /** Further text or small buttons. */
  children?: ReactNode;
};

export function Notice({ kind, title, description, icon, children }: NoticeProps) {
  const styles = NOTICE_STYLES[kind];
  return (
    <View role={kind === 'error' ? 'alert' : 'status'} aria-live="polite" className={`flex-row gap-3 rounded-2xl p-4 ${styles.surface}`}>
      <Icon name={icon ?? styles.icon} size={24} tone={styles.tone} />
      <View className="flex-1 gap-0.5 pt-0.5">
        <Text variant="strong" tone={styles.tone}>{title}</Text>
        {description !== undefined && <Text variant="help">{description}</Text>}
        {children ? <View className="mt-2 items-start gap-2">{children}</View> : null}
      </View>
    </View>
  );
}
