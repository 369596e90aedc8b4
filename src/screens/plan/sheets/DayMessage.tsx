import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/Text';

type DayMessageProps = { title: string; body: string };

export function DayMessage({ title, body }: DayMessageProps): ReactNode {
  return (
    <View accessible className="gap-0.5 rounded-input bg-background p-4">
      <Text variant="label">{title}</Text>
      <Text color="muted">{body}</Text>
    </View>
  );
}
