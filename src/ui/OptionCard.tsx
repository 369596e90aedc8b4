import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { cx } from 'tailwind-variants';

type OptionCardProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
  className?: string;
};

/** A radio button the size of a card. */
export function OptionCard({
  label,
  isSelected,
  onPress,
  children,
  className,
}: OptionCardProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={cx(
        'rounded-option border-2 active:opacity-70',
        isSelected ? 'border-accent bg-accent-tint' : 'border-surface bg-surface',
        className,
      )}
    >
      {children}
    </Pressable>
  );
}
