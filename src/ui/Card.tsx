import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';
import { ScopedTheme } from 'uniwind';

type CardProps = { children: ReactNode; className?: string };

/** The border shows only in the dark theme, where a surface is close to the background. */
export const SURFACE_CLASS_NAME = 'border border-surface bg-surface dark:border-border';

export function Card({ children, className }: CardProps): ReactNode {
  return (
    <View className={cx('rounded-card p-card', SURFACE_CLASS_NAME, className)}>{children}</View>
  );
}

/** The charcoal card for the main content of a screen. Its children use the dark theme. */
export function FeatureCard({ children, className }: CardProps): ReactNode {
  return (
    <View
      className={cx(
        'rounded-card border border-border bg-feature p-card shadow-feature',
        className,
      )}
    >
      <ScopedTheme theme="dark">{children}</ScopedTheme>
    </View>
  );
}
