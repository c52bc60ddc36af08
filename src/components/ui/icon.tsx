import type { ComponentProps } from 'react';
import type { Tone } from './text';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useThemeColor } from './use-theme-color';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

const TINT_BACKGROUNDS = {
  green: 'bg-tint-green/15',
  blue: 'bg-tint-blue/15',
  violet: 'bg-tint-violet/15',
  sky: 'bg-tint-sky/15',
  amber: 'bg-tint-amber/15',
  pink: 'bg-tint-pink/15',
  orange: 'bg-tint-orange/15',
  red: 'bg-tint-red/15',
  teal: 'bg-tint-teal/15',
  gray: 'bg-tint-gray/15',
  accent: 'bg-selected',
};

export type Tint = keyof typeof TINT_BACKGROUNDS;

const TONE_TOKENS: Record<Tone, string> = {
  default: 'foreground',
  muted: 'muted',
  accent: 'accent-text',
  onAccent: 'on-accent',
  danger: 'danger',
  warning: 'warning',
};

function Glyph({ name, size, colorToken }: { name: IconName; size: number; colorToken: string }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useThemeColor(colorToken)} />;
}

export function Icon({ name, size = 20, tone = 'default' }: { name: IconName; size?: number; tone?: Tone }) {
  return <Glyph name={name} size={size} colorToken={TONE_TOKENS[tone]} />;
}

export function IconTile({ name, tint, isLarge = false }: { name: IconName; tint: Tint; isLarge?: boolean }) {
  return (
    <View className={`items-center justify-center ${isLarge ? 'size-14 rounded-2xl' : 'size-9 rounded-xl'} ${TINT_BACKGROUNDS[tint]}`}>
      <Glyph name={name} size={isLarge ? 28 : 20} colorToken={tint === 'accent' ? 'accent-text' : `tint-${tint}`} />
    </View>
  );
}
