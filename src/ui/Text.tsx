import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cx } from 'tailwind-variants';

export const MAX_FONT_SCALE = 2;

/** Display text is large already; beyond this scale, one word no longer fits a small phone. */
const MAX_DISPLAY_FONT_SCALE = 1.5;

const SCALING_VARIANTS = {
  display: 'font-extrabold text-display tracking-display',
  title: 'font-extrabold text-title',
  heading: 'font-bold text-heading',
  label: 'font-bold text-body',
  body: 'font-medium text-body',
  caption: 'font-medium text-caption',
  captionStrong: 'font-bold text-caption',
  overline: 'font-extrabold text-overline tracking-overline uppercase',
};

// These sit in charts, tiles and rings of fixed geometry, each of which has a spoken label.
const FIXED_VARIANTS = {
  numeral: 'font-extrabold text-numeral tracking-numeral',
  figureTitle: 'font-extrabold text-figure-title',
  figureLarge: 'font-extrabold text-figure-large',
  figure: 'font-bold text-figure',
  figureLight: 'font-medium text-figure',
  figureSmall: 'font-extrabold text-figure-small',
  figureSmallLight: 'font-medium text-figure-small',
  shareNumeral: 'font-extrabold text-share-numeral tracking-share-numeral -my-4',
  shareTitle: 'font-extrabold text-share-title',
  shareCaption: 'font-medium text-share-caption',
  shareOverline: 'font-extrabold text-figure tracking-overline uppercase',
};

const VARIANTS = { ...SCALING_VARIANTS, ...FIXED_VARIANTS };

const COLORS = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  accentText: 'text-accent-text',
  accentForeground: 'text-accent-foreground',
  highlight: 'text-highlight',
  highlightForeground: 'text-highlight-foreground',
  danger: 'text-danger',
  dangerForeground: 'text-danger-foreground',
};

export type TextVariant = keyof typeof VARIANTS;
export type TextColor = keyof typeof COLORS;

type TextProps = NativeTextProps & { variant?: TextVariant; color?: TextColor };

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={cx(VARIANTS[variant], COLORS[color], className)}
      allowFontScaling={!(variant in FIXED_VARIANTS)}
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
    />
  );
}
