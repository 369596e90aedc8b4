import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type NavigationBarProps = {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  trailing?: ReactNode;
};

export function NavigationBar({
  title,
  subtitle,
  leading,
  trailing,
}: NavigationBarProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={subtitle === undefined ? 2 : 1}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="w-touch">{trailing}</View>
    </View>
  );
}
