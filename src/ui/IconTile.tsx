import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

export function IconTile({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <View className="size-9 items-center justify-center rounded-icon bg-accent-tint">
      <Icon icon={icon} color="accentText" />
    </View>
  );
}
