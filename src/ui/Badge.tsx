import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Badge({ label }: { label: string }): ReactNode {
  return (
    <View className="shrink rounded-tile bg-accent-tint px-2.5 py-1">
      <Text variant="captionStrong" color="accentText">
        {label}
      </Text>
    </View>
  );
}
