import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cx } from 'tailwind-variants';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'accentForeground' },
  secondary: { className: 'bg-inset', color: 'foreground' },
  ghost: { className: '', color: 'foreground' },
  danger: { className: 'bg-danger', color: 'dangerForeground' },
} as const;

const SIZES = {
  compact: { className: 'min-h-12 rounded-sheet', textVariant: 'label', iconSize: 'medium' },
  regular: { className: 'min-h-14 rounded-sheet', textVariant: 'heading', iconSize: 'medium' },
  large: { className: 'min-h-24 rounded-sheet', textVariant: 'title', iconSize: 'large' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  spokenLabel,
  className,
}: ButtonProps): ReactNode {
  const { className: variantClassName, color } = VARIANTS[variant];
  const { className: sizeClassName, textVariant, iconSize } = SIZES[size];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cx(
        'flex-row items-center justify-center gap-2 px-3.5 py-2',
        variantClassName,
        sizeClassName,
        isDisabled ? 'opacity-40' : 'active:opacity-70',
        className,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={iconSize} />}
      <Text variant={textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** Lays `RowButton`s side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

type RowButtonProps = Omit<ButtonProps, 'variant' | 'size' | 'className'>;

export function RowButton(props: RowButtonProps): ReactNode {
  return (
    <Button {...props} variant="secondary" size="compact" className="min-w-[46%] shrink grow" />
  );
}
