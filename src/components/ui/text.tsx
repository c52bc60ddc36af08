import type { TextProps as NativeTextProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants/lite';
import { Text as NativeText } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { MAX_TEXT_SCALE } from './use-text-scale';

/** As in the systems' own apps, titles grow less than body text, so that a word still fits a line. */
const MAX_TITLE_SCALE = 1.4;

const textStyles = tv({
  variants: {
    variant: {
      headline: 'font-inter-bold text-[38px] leading-[44px] tracking-[-1px]',
      title: 'font-inter-bold text-[28px] leading-[34px] tracking-[-0.6px]',
      heading: 'font-inter-bold text-[22px] leading-[28px] tracking-[-0.4px]',
      key: 'font-inter-medium text-[28px] leading-[34px]',
      button: 'font-inter-semibold text-[16px] leading-[22px]',
      body: 'font-inter text-[15px] leading-[22px]',
      row: 'font-inter-medium text-[15px] leading-[20px]',
      strong: 'font-inter-semibold text-[15px] leading-[20px]',
      help: 'font-inter text-[13px] leading-[18px]',
      caption: 'font-inter-semibold text-[12px] leading-[16px]',
      group: 'font-inter-semibold text-[12px] leading-[16px] tracking-[0.8px] uppercase',
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted',
      accent: 'text-accent-text',
      onAccent: 'text-on-accent',
      danger: 'text-danger',
      warning: 'text-warning',
    },
  },
  defaultVariants: { variant: 'body', tone: 'default' },
});

export type Tone = NonNullable<VariantProps<typeof textStyles>['tone']>;

/** Set size and colour through `variant` and `tone`. `className` is for layout. */
export function Text({ variant, tone, className, ...props }: NativeTextProps & VariantProps<typeof textStyles>) {
  const isTitle = variant === 'headline' || variant === 'title' || variant === 'heading';
  return <NativeText maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : MAX_TEXT_SCALE} className={textStyles({ variant, tone, className })} {...props} />;
}
