import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

type EmptyStateProps = { icon: LucideIcon; title: string; body: string; action?: ReactNode };

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 size-16 items-center justify-center rounded-option bg-accent-tint">
        <Icon icon={icon} color="accentText" size="display" />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {body}
      </Text>
      {action && <View className="mt-3 self-stretch">{action}</View>}
    </View>
  );
}
