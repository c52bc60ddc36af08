import type { IconName } from './icon';
import type { Tone } from './text';
import { Pressable } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const buttonStyles = tv({
  base: 'flex-row items-center justify-center gap-2 active:opacity-70',
  variants: {
    variant: { primary: 'bg-accent', secondary: 'bg-control', danger: 'bg-danger-surface', link: '' },
    size: { large: 'min-h-14 rounded-2xl px-5 py-2', small: 'min-h-11 min-w-11 rounded-xl px-4 py-1.5' },
    isDimmed: { true: 'opacity-60' },
  },
});

const LABEL_TONES = { primary: 'onAccent', secondary: 'default', danger: 'danger', link: 'accent' } as const;

type ButtonProps = {
  label: string;
  /** Replaces `label` as the accessible name, where several buttons share a label. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
};

export function Button(props: ButtonProps) {
  const { label, accessibilityLabel, onPress, variant = 'primary', size = 'large', icon, isDisabled = false, isLoading = false, className } = props;
  const isInactive = isDisabled || isLoading;
  const tone = isInactive ? 'muted' : LABEL_TONES[variant];
  const shownVariant = isInactive && variant !== 'link' ? 'secondary' : variant;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isInactive}
      onPress={() => onPress()}
      className={buttonStyles({ variant: shownVariant, size, isDimmed: isDisabled, className })}
    >
      {isLoading ? <Spinner /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant={size === 'large' ? 'button' : 'strong'} tone={tone} className="shrink text-center">{label}</Text>
    </Pressable>
  );
}

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  hasBackground?: boolean;
};

export function IconButton({ icon, label, onPress, tone, hasBackground = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full active:opacity-60 ${hasBackground ? 'bg-control' : ''}`}
    >
      <Icon name={icon} size={22} tone={tone ?? (hasBackground ? 'default' : 'muted')} />
    </Pressable>
  );
}
