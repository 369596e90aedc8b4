import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { cx } from 'tailwind-variants';

import { Icon } from './Icon';

const VARIANTS = {
  surface: 'size-touch border border-border bg-surface',
  inset: 'size-14 bg-inset',
  ghost: 'size-touch',
};

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** When set, the button is a switch in this state. */
  isChecked?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
  isChecked,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cx(
        'items-center justify-center rounded-full',
        isChecked ? 'size-touch bg-accent' : VARIANTS[variant],
        isDisabled ? 'opacity-30' : 'active:opacity-60',
      )}
    >
      <Icon icon={icon} color={isChecked ? 'accentForeground' : 'foreground'} />
    </Pressable>
  );
}
