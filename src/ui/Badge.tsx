import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';

import { Text } from './Text';

type BadgeProps = {
  label: string;
  /** Ignores the system text size, which leaves room for the text beside the badge. */
  isFixedSize?: boolean;
};

export function Badge({ label, isFixedSize = false }: BadgeProps): ReactNode {
  return (
    <View
      className={cx(
        'bg-accent-tint px-2.5 py-1',
        isFixedSize ? 'rounded-full' : 'shrink rounded-tile',
      )}
    >
      <Text variant={isFixedSize ? 'figure' : 'captionStrong'} color="accentText">
        {label}
      </Text>
    </View>
  );
}
