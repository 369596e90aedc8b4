import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/Text';

type LargeAmountProps = { value: number; label: string };

export function LargeAmount({ value, label }: LargeAmountProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="numeral" className="dark:text-highlight">
        {value}
      </Text>
      <Text variant="heading" color="muted">
        {label}
      </Text>
    </View>
  );
}
