import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type ScreenTitleProps = { title: string; subtitle?: string; action?: ReactNode };

export function ScreenTitle({ title, subtitle, action }: ScreenTitleProps): ReactNode {
  return (
    <View className="min-h-touch flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant="display">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
