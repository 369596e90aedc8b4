import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/Text';

type CardTitleRowProps = { title: string; caption: string };

export function CardTitleRow({ title, caption }: CardTitleRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text role="heading" variant="label">
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );
}
