import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export type Stat = { value: string | number; label: string };

export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {stats.map(({ value, label }) => (
        <View key={label} accessible className="min-w-[28%] grow">
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
